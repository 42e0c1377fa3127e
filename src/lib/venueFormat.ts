import { formatRelativeDay, formatTime } from './dateFormat';
import {
  type Instant,
  type LocalDate,
  type LocalTime,
  toInstant,
  toLocalDate,
  toLocalTime,
} from './dates';
import { formatMoney, type MoneyPrecision } from './numbers';

interface VenueSettings {
  timezone: string;
  currency: string;
  weekStartDay: number;
}

export type VenueFormat = ReturnType<typeof createVenueFormat>;

export function createVenueFormat(
  { timezone, currency, weekStartDay }: VenueSettings,
  today: LocalDate,
) {
  const formatDateTime = (instant: Instant) =>
    `${formatRelativeDay(toLocalDate(instant, timezone), today)}, ${formatTime(instant, timezone)}`;

  return {
    today,
    timezone,
    currency,
    weekStartDay,
    toLocalDate: (instant: Instant) => toLocalDate(instant, timezone),
    toLocalTime: (instant: Instant) => toLocalTime(instant, timezone),
    toInstant: (date: LocalDate, time: LocalTime) => toInstant(date, time, timezone),
    /** "Today", "Tomorrow", "Yesterday" or "Tue 12 Jan". */
    formatDay: (date: LocalDate) => formatRelativeDay(date, today),
    formatTime: (instant: Instant) => formatTime(instant, timezone),
    formatTimeRange: (start: Instant, end: Instant) =>
      `${formatTime(start, timezone)} – ${formatTime(end, timezone)}`,
    /** "Today, 09:12". */
    formatDateTime,
    /** "09:12" today, and "Yesterday, 09:12" on another day. */
    formatTimeOrDateTime: (instant: Instant) =>
      toLocalDate(instant, timezone) === today
        ? formatTime(instant, timezone)
        : formatDateTime(instant),
    formatMoney: (amount: number, precision?: MoneyPrecision) =>
      formatMoney(amount, currency, precision),
  };
}
