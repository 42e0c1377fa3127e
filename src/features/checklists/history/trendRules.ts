import type { ChecklistReading } from '@/api/generated';
import { roundDecimal } from '@/lib/numbers';

const AVERAGE_FRACTION_DIGITS = [1, 2];
const MAX_FRACTION_DIGITS = 3;

/** Returns the readings that can share an axis with `unit`. A blank unit matches any. */
export function filterByUnit<Reading extends Pick<ChecklistReading, 'unit'>>(
  readings: Reading[],
  unit: string,
): Reading[] {
  const chartUnit = unit || readings.findLast((reading) => reading.unit)?.unit;
  return readings.filter((reading) => reading.unit === '' || reading.unit === chartUnit);
}

/** Rounds to one decimal, or to as many as the most precise of `values` has. */
export function getAverage(values: number[]): number {
  const fractionDigits = AVERAGE_FRACTION_DIGITS.find((digits) =>
    values.every((value) => roundDecimal(value, digits) === value),
  );
  const sum = values.reduce((total, value) => total + value, 0);
  return roundDecimal(sum / values.length, fractionDigits ?? MAX_FRACTION_DIGITS);
}
