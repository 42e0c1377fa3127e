import { groupBy } from './collections';
import { formatRelativeDay } from './dateFormat';
import type { LocalDate } from './dates';

/** Returns the sections of a history, titled "Today", "Yesterday" or "Tue 12 Jan". */
export function buildDaySections<Item>(
  items: readonly Item[],
  getDate: (item: Item) => LocalDate,
  today: LocalDate,
) {
  return [...groupBy(items, getDate)].map(([date, dayItems]) => ({
    title: formatRelativeDay(date, today),
    items: dayItems,
  }));
}
