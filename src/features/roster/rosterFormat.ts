import { formatDate, formatDateRange, formatLocalTime, formatTimeRange } from '@/lib/dateFormat';
import { type DateRange, type LocalTime, toLocalDate } from '@/lib/dates';
import { getLocale } from '@/lib/locale';

import type { Interval } from './shiftRules';

/** Leaves out the years of a week that spans New Year, which would not fit the title. */
export function formatWeekTitle(range: DateRange): string {
  const { startDate, endDate } = range;
  if (startDate.slice(0, 4) === endDate.slice(0, 4)) return formatDateRange(range);
  return `${formatDate(startDate, 'short')} – ${formatDate(endDate, 'short')}`;
}

/** Returns "Tue 12 Jan, 09:00 – 17:00". */
export function formatShiftTime({ start, end }: Interval, timezone: string): string {
  const date = formatDate(toLocalDate(start, timezone));
  return `${date}, ${formatTimeRange(start, end, timezone)}`;
}

/** Fits a grid cell: "15:30" on a 24-hour clock, and "3:30p" or "3p" on a 12-hour one. */
export function formatCompactTime(time: LocalTime, locale = getLocale()): string {
  const [, hour, minute, period] =
    /^(\d+):(\d+)\s*([ap])/i.exec(formatLocalTime(time, locale)) ?? [];
  if (!period) return time;
  return `${hour}${minute === '00' ? '' : `:${minute}`}${period.toLowerCase()}`;
}
