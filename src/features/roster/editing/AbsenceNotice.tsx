import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { listTimeOffOptions } from '@/api/generated/@tanstack/react-query.gen';
import { Banner } from '@/components/Banner';
import { formatDate, formatWeekday } from '@/lib/dateFormat';
import { addDays, getWeekday, getWeekRange, type LocalDate, toInstant } from '@/lib/dates';
import { useActiveVenue } from '@/store/activeVenue';

import { describeUnavailability, findUnavailabilityConflict } from '../absences/unavailability';
import { type Interval, isOnTimeOff } from '../shiftRules';
import { useRosterWeek } from '../useRosterWeek';

interface AbsenceNoticeProps {
  memberId: string;
  date: LocalDate;
  /** The shift's times, or undefined while they are invalid. */
  interval: Interval | undefined;
}

/** Warns of an absence during the shift, and mentions one at another time of that day. */
export function AbsenceNotice({ memberId, date, interval }: AbsenceNoticeProps) {
  const { t } = useTranslation('roster');
  const { weekStartDay, timezone } = useActiveVenue().venue;
  const { data: week } = useRosterWeek(getWeekRange(date, weekStartDay));
  const nextDate = addDays(date, 1);
  const midnight = toInstant(nextDate, '00:00', timezone);
  const isOvernight = interval && Date.parse(interval.end) > Date.parse(midnight);
  const lastDate = isOvernight ? nextDate : date;
  // `lastDate` can be in the next week.
  const { data: lastDateTimeOff = [] } = useQuery(
    listTimeOffOptions({ query: getWeekRange(lastDate, weekStartDay) }),
  );
  if (!week) return null;

  const timeOff = [...week.timeOff, ...lastDateTimeOff].find(
    (period) =>
      period.memberId === memberId && (isOnTimeOff(period, date) || isOnTimeOff(period, lastDate)),
  );
  if (timeOff) {
    const text = t(timeOff.reviewStatus === 'pending' ? 'form.timeOffRequested' : 'form.onTimeOff');
    const dateText = formatDate(isOnTimeOff(timeOff, date) ? date : lastDate);
    return <Banner isInline icon="warning-outline" message={`${dateText}: ${text}`} />;
  }

  const periods = week.unavailability.filter((period) => period.memberId === memberId);
  const conflict = interval && findUnavailabilityConflict(periods, date, interval, timezone);
  const period = conflict ?? periods.find(({ weekday }) => weekday === getWeekday(date));
  if (!period) return null;
  const day = t('availability.sheetTitle', { weekday: formatWeekday(period.weekday, 'weekday') });
  return (
    <Banner
      isInline
      tone={conflict ? 'warning' : 'neutral'}
      icon={conflict ? 'warning-outline' : 'time-outline'}
      message={`${day}: ${describeUnavailability(period)}`}
    />
  );
}
