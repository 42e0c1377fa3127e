import type { LocalDate } from '@/lib/dates';
import { formatNumber } from '@/lib/numbers';

/** SVG text cannot be measured before it is drawn, so the axis reserves this for each character. */
const CHARACTER_WIDTH = 8;

interface DateLabel {
  date: LocalDate;
  x: number;
  anchor: 'start' | 'middle' | 'end';
}

export function getTickLabelWidth(ticks: number[]): number {
  return Math.max(...ticks.map((tick) => formatNumber(tick).length)) * CHARACTER_WIDTH;
}

/** Returns a label at each end of the axis, or one in its middle if both dates are the same. */
export function listDateLabels(
  [firstDate, lastDate]: [LocalDate, LocalDate],
  [left, right]: [number, number],
): DateLabel[] {
  if (firstDate === lastDate) return [{ date: firstDate, x: (left + right) / 2, anchor: 'middle' }];
  return [
    { date: firstDate, x: left, anchor: 'start' },
    { date: lastDate, x: right, anchor: 'end' },
  ];
}
