import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { UpcomingShifts } from '@/features/team/UpcomingShifts';
import { useActiveVenue } from '@/store/activeVenue';

/** A member without an account has no other view of their roster. */
export function KioskShiftsScreen() {
  const { t } = useTranslation('kiosk');
  const { member } = useActiveVenue();

  return (
    <Screen title={t('actions.shifts')}>
      <UpcomingShifts memberId={member.id} dayCount={14} />
    </Screen>
  );
}
