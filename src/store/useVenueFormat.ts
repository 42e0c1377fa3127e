import { formatRelativeDay, formatTime } from '@/lib/dateFormat';
import {
  type Instant,
  type LocalDate,
  type LocalTime,
  toInstant,
  toLocalDate,
  toLocalTime,
} from '@/lib/dates';
import { formatMoney, type MoneyPrecision } from '@/lib/numbers';
import { useNow } from '@/lib/useNow';

import { useActiveVenue } from './activeVenue';

/** Returns the date, time and money functions bound to the active venue's zone and currency. */
export function useVenueFormat() {
  const { timezone, currency, weekStartDay } = useActiveVenue().venue;
  const today = toLocalDate(useNow(), timezone);

  return {
    today,
    timezone,
    weekStartDay,
    formatTime: (instant: Instant) => formatTime(instant, timezone),
    formatTimeRange: (start: Instant, end: Instant) =>
      `${formatTime(start, timezone)} – ${formatTime(end, timezone)}`,
    formatDateTime: (instant: Instant) =>
      `${formatRelativeDay(toLocalDate(instant, timezone), today)}, ${formatTime(instant, timezone)}`,
    formatDay: (date: LocalDate) => formatRelativeDay(date, today),
    formatMoney: (amount: number, precision?: MoneyPrecision) =>
      formatMoney(amount, currency, precision),
    toLocalDate: (instant: Instant) => toLocalDate(instant, timezone),
    toLocalTime: (instant: Instant) => toLocalTime(instant, timezone),
    toInstant: (date: LocalDate, time: LocalTime) => toInstant(date, time, timezone),
  };
}
