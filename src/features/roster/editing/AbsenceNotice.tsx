import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { formatDate } from '@/lib/dateFormat';
import { getWeekday, getWeekRange, type LocalDate } from '@/lib/dates';
import { useActiveVenue } from '@/store/activeVenue';

import { describeUnavailability } from '../absences/unavailability';
import { isOnTimeOff } from '../shiftRules';
import { useRosterWeek } from '../useRosterWeek';

/** Says so when the member is away on `date`. It never blocks saving. */
export function AbsenceNotice({ memberId, date }: { memberId: string; date: LocalDate }) {
  const { t } = useTranslation('roster');
  const { weekStartDay } = useActiveVenue().venue;
  const { data: week } = useRosterWeek(getWeekRange(date, weekStartDay));
  const timeOff = week?.timeOff.find(
    (period) => period.memberId === memberId && isOnTimeOff(period, date),
  );
  const unavailability = week?.unavailability.find(
    (period) => period.memberId === memberId && period.weekday === getWeekday(date),
  );

  const timeOffText = t(timeOff?.reviewStatus === 'pending' ? 'form.askedOff' : 'form.onTimeOff');
  const text = timeOff ? timeOffText : unavailability && describeUnavailability(unavailability);
  return (
    text && <Banner isInline icon="warning-outline" message={`${formatDate(date)}: ${text}`} />
  );
}
