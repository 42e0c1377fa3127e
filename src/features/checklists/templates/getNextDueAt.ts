import {
  addDays,
  getMinutesBetween,
  getWeekday,
  type Instant,
  isLocalTime,
  listDates,
  toInstant,
  toLocalDate,
} from '@/lib/dates';

import type { TemplateFields } from './templateForm';

type Timing = Pick<TemplateFields, 'kind' | 'days' | 'date' | 'dueTimes'>;

/** Returns the first due time after `now`: the server creates no run whose due time has passed. */
export function getNextDueAt(timing: Timing, now: Instant, timezone: string): string | undefined {
  const { kind, days, date, dueTimes } = timing;
  const today = toLocalDate(now, timezone);
  const upcomingDates = listDates({ startDate: today, endDate: addDays(today, 7) });
  const datesByKind = {
    daily: upcomingDates,
    weekly: upcomingDates.filter((upcomingDate) => days.includes(getWeekday(upcomingDate))),
    once: [date],
    on_demand: [],
  };
  const times = dueTimes.map(({ time }) => time).filter(isLocalTime);
  return datesByKind[kind]
    .flatMap((dueDate) => times.map((time) => toInstant(dueDate, time, timezone)))
    .sort()
    .find((dueAt) => getMinutesBetween(now, dueAt) > 0);
}
