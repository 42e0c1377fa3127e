import type { DayTotal } from '@/api/generated';
import { type DateRange, getWeekStart, type LocalDate } from '@/lib/dates';

const MAX_DAILY_DAY_COUNT = 31;
const MAX_WEEKLY_DAY_COUNT = 140;

type BarPeriod = 'day' | 'week' | 'month';

interface ChartBar extends DateRange {
  cost: number;
}

export function getBarPeriod(dayCount: number): BarPeriod {
  if (dayCount <= MAX_DAILY_DAY_COUNT) return 'day';
  return dayCount <= MAX_WEEKLY_DAY_COUNT ? 'week' : 'month';
}

/** Adds up consecutive `days` by day, week or month, so that any range has at most 31 bars. */
export function buildChartBars(days: readonly DayTotal[], weekStartDay: number): ChartBar[] {
  const getKey = {
    day: (date: LocalDate) => date,
    week: (date: LocalDate) => getWeekStart(date, weekStartDay),
    month: (date: LocalDate) => date.slice(0, 'YYYY-MM'.length),
  }[getBarPeriod(days.length)];

  const barsByKey = new Map<string, ChartBar>();
  for (const { date, cost } of days) {
    const key = getKey(date);
    const bar = barsByKey.get(key) ?? { startDate: date, cost: 0 };
    barsByKey.set(key, { startDate: bar.startDate, endDate: date, cost: bar.cost + cost });
  }
  return [...barsByKey.values()];
}
