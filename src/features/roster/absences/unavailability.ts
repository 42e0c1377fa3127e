import type { UnavailablePeriod } from '@/api/generated';
import { i18n } from '@/i18n';
import { formatLocalTimeRange } from '@/lib/dateFormat';
import { addDays, getWeekday, type LocalDate, toInstant } from '@/lib/dates';

import { hasOverlap, type Interval } from '../shiftRules';

export const ALL_DAY = { startTime: '00:00', endTime: '00:00' };

export function isAllDay({ startTime, endTime }: UnavailablePeriod): boolean {
  return startTime === ALL_DAY.startTime && endTime === ALL_DAY.endTime;
}

export function describeUnavailability(period: UnavailablePeriod): string {
  if (isAllDay(period)) return i18n.t('roster:availability.allDay');
  const times = formatLocalTimeRange(period.startTime, period.endTime);
  return i18n.t('roster:availability.between', { times });
}

/** Returns the weekly period that overlaps `interval`, which starts on `date`. */
export function findUnavailabilityConflict(
  periods: readonly UnavailablePeriod[],
  date: LocalDate,
  interval: Interval,
  timezone: string,
) {
  if (periods.length === 0) return undefined;
  // Both the period and the interval can run past midnight.
  const nearbyDates = [-1, 0, 1].map((dayCount) => addDays(date, dayCount));
  return periods.find(({ weekday, startTime, endTime }) => {
    const startDate = nearbyDates.find((nearbyDate) => getWeekday(nearbyDate) === weekday);
    if (!startDate) return false;
    const endDate = endTime <= startTime ? addDays(startDate, 1) : startDate;
    const start = toInstant(startDate, startTime, timezone);
    return hasOverlap(interval, { start, end: toInstant(endDate, endTime, timezone) });
  });
}
