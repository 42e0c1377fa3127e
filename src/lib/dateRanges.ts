import { addDays, type DateRange, getWeekRange, type LocalDate } from './dates';

export const MAX_RANGE_DAY_COUNT = 366;

export type RangePresetName =
  'today' | 'thisWeek' | 'lastWeek' | 'lastMonth' | 'last7Days' | 'last30Days';

/** A preset follows the current date, and a custom range is fixed. */
export type RangeSelection = RangePresetName | DateRange;

function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

export function resolveRangePreset(
  preset: RangePresetName,
  today: LocalDate,
  weekStartDay: number,
): DateRange {
  switch (preset) {
    case 'today':
      return { startDate: today, endDate: today };
    case 'thisWeek':
      return getWeekRange(today, weekStartDay);
    case 'lastWeek':
      return getWeekRange(addDays(today, -7), weekStartDay);
    case 'lastMonth': {
      const endDate = addDays(getMonthStart(today), -1);
      return { startDate: getMonthStart(endDate), endDate };
    }
    case 'last7Days':
      return { startDate: addDays(today, -6), endDate: today };
    case 'last30Days':
      return { startDate: addDays(today, -29), endDate: today };
  }
}

export function resolveRange(
  selection: RangeSelection,
  today: LocalDate,
  weekStartDay: number,
): DateRange {
  return typeof selection === 'string'
    ? resolveRangePreset(selection, today, weekStartDay)
    : selection;
}
