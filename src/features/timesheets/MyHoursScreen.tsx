import { useTranslation } from 'react-i18next';

import { useActiveVenue } from '@/store/activeVenue';

import { MemberWeekScreen } from './MemberWeekScreen';

export function MyHoursScreen() {
  const { t } = useTranslation('timesheets');
  return <MemberWeekScreen memberId={useActiveVenue().member.id} title={t('myHoursTitle')} />;
}
