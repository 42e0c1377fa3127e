import { i18n } from '@/i18n';

import {
  addDays,
  type DateRange,
  getDaysBetween,
  type Instant,
  type LocalDate,
  type LocalTime,
  parseWallClock,
  toLocalTime,
} from './dates';
import { joinDate, joinRange } from './lineBreaks';
import { getLocale } from './locale';
import { memoizeFunction } from './memoizeFunction';

const REFERENCE_MONDAY = '2024-01-01';
const RELATIVE_DAY_KEYS: Record<number, 'yesterday' | 'today' | 'tomorrow'> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};

const DATE_STYLES = {
  /** 12 Jan */
  short: { day: 'numeric', month: 'short' },
  /** Tue 12 Jan */
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Tuesday 12 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 12 Jan 2027 */
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Tue */
  weekdayShort: { weekday: 'short' },
  /** Tuesday */
  weekday: { weekday: 'long' },
  /** 12 */
  day: { day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

// Values are converted to wall-clock time first, so Intl only receives the UTC zone.
const getFormatter = memoizeFunction(
  (locale: string, options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' }),
);

/** As `formatDate` without no-break spaces, for text that is shared with another app. */
export function formatPlainDate(
  date: LocalDate,
  style: DateStyle = 'medium',
  locale = getLocale(),
): string {
  return getFormatter(locale, DATE_STYLES[style]).format(parseWallClock(date));
}

/** The result contains no-break spaces, so it is only for display. */
export function formatDate(
  date: LocalDate,
  style: DateStyle = 'medium',
  locale = getLocale(),
): string {
  const text = formatPlainDate(date, style, locale);
  const { day, month }: Intl.DateTimeFormatOptions = DATE_STYLES[style];
  if (!month) return text;
  return joinDate(text, getFormatter(locale, { day, month }).format(parseWallClock(date)));
}

/** `weekday` is 0 for Monday to 6 for Sunday. */
export function formatWeekday(
  weekday: number,
  style: 'weekday' | 'weekdayShort' = 'weekdayShort',
  locale = getLocale(),
): string {
  return formatDate(addDays(REFERENCE_MONDAY, weekday), style, locale);
}

/** Returns "11 – 17 Jan", naming a shared month once. */
export function formatDateRange({ startDate, endDate }: DateRange, locale = getLocale()): string {
  const style = startDate.slice(0, 4) === endDate.slice(0, 4) ? 'short' : 'withYear';
  const start = formatDate(startDate, style, locale);
  const end = formatDate(endDate, style, locale);
  if (startDate === endDate) return start;
  if (startDate.slice(0, 7) !== endDate.slice(0, 7)) return joinRange(start, end);

  const startDay = formatDate(startDate, 'day', locale);
  return start.startsWith(startDay)
    ? joinRange(startDay, end)
    : joinRange(start, formatDate(endDate, 'day', locale));
}

/** Returns "Today", "Tomorrow", "Yesterday" or the date. */
export function formatRelativeDay(date: LocalDate, today: LocalDate, locale = getLocale()): string {
  const dayOffset = getDaysBetween(today, date);
  const dayKey = RELATIVE_DAY_KEYS[dayOffset];
  if (dayKey) return i18n.t(`dates.${dayKey}`);
  return formatDate(date, Math.abs(dayOffset) > 180 ? 'withYear' : 'medium', locale);
}

/** As `formatRelativeDay`, for the middle of a sentence: "due yesterday". */
export function formatInlineDay(date: LocalDate, today: LocalDate): string {
  const dayKey = RELATIVE_DAY_KEYS[getDaysBetween(today, date)];
  return dayKey ? i18n.t(`dates.inline.${dayKey}`) : formatRelativeDay(date, today);
}

export function formatLocalTime(time: LocalTime, locale = getLocale()): string {
  return getFormatter(locale, { timeStyle: 'short' }).format(
    parseWallClock(REFERENCE_MONDAY, time),
  );
}

export function formatTime(instant: Instant, timezone: string, locale = getLocale()): string {
  return formatLocalTime(toLocalTime(instant, timezone), locale);
}

/** Returns "09:00 – 17:00". */
export function formatLocalTimeRange(
  startTime: LocalTime,
  endTime: LocalTime,
  locale = getLocale(),
): string {
  return joinRange(formatLocalTime(startTime, locale), formatLocalTime(endTime, locale));
}

export function formatTimeRange(start: Instant, end: Instant, timezone: string): string {
  return formatLocalTimeRange(toLocalTime(start, timezone), toLocalTime(end, timezone));
}

/** Returns "45 min", "3h" or "3h 22m". */
export function formatMinutes(totalMinutes: number): string {
  const wholeMinutes = Math.max(0, Math.floor(totalMinutes));
  const hours = Math.floor(wholeMinutes / 60);
  const minutes = wholeMinutes % 60;
  if (hours === 0) return i18n.t('dates.durationMinutes', { minutes });
  if (minutes === 0) return i18n.t('dates.durationHours', { hours });
  return i18n.t('dates.durationHoursMinutes', { hours, minutes });
}

/** Returns "4:42:18". */
export function formatTimer(totalSeconds: number): string {
  const seconds = Math.max(0, Math.floor(totalSeconds));
  const padPart = (part: number) => String(part).padStart(2, '0');
  return `${Math.floor(seconds / 3600)}:${padPart(Math.floor(seconds / 60) % 60)}:${padPart(seconds % 60)}`;
}
