import { i18n } from '@/i18n';

import { formatInlineDay, formatRelativeDay, formatTime, formatTimeRange } from './dateFormat';
import {
  type Instant,
  type LocalDate,
  type LocalTime,
  toInstant,
  toLocalDate,
  toLocalTime,
} from './dates';
import { formatCurrency, getCurrencySymbol, type MoneyPrecision } from './numbers';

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
  return {
    today,
    timezone,
    currency,
    currencySymbol: getCurrencySymbol(currency),
    weekStartDay,
    toLocalDate: (instant: Instant) => toLocalDate(instant, timezone),
    toLocalTime: (instant: Instant) => toLocalTime(instant, timezone),
    toInstant: (date: LocalDate, time: LocalTime) => toInstant(date, time, timezone),
    /** "Today", "Tomorrow", "Yesterday" or "Tue 12 Jan". */
    formatDay: (date: LocalDate) => formatRelativeDay(date, today),
    formatTime: (instant: Instant) => formatTime(instant, timezone),
    formatTimeRange: (start: Instant, end: Instant) => formatTimeRange(start, end, timezone),
    /** "Today, 09:12". */
    formatDateTime: (instant: Instant) =>
      `${formatRelativeDay(toLocalDate(instant, timezone), today)}, ${formatTime(instant, timezone)}`,
    /** For the middle of a sentence: "09:12" on `contextDate`, otherwise "yesterday, 09:12". */
    formatTimeOrDateTime: (instant: Instant, contextDate: LocalDate = today) => {
      const date = toLocalDate(instant, timezone);
      const time = formatTime(instant, timezone);
      return date === contextDate ? time : `${formatInlineDay(date, today)}, ${time}`;
    },
    /** To follow a verb: "at 09:12" today, otherwise "yesterday at 09:12". */
    formatTimePhrase: (instant: Instant) => {
      const date = toLocalDate(instant, timezone);
      const time = formatTime(instant, timezone);
      return date === today
        ? i18n.t('dates.atTime', { time })
        : i18n.t('dates.dayAtTime', { day: formatInlineDay(date, today), time });
    },
    formatCurrency: (amount: number, precision?: MoneyPrecision) =>
      formatCurrency(amount, currency, precision),
  };
}
