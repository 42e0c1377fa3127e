import { z } from 'zod';

import type { ItemRead, Unit } from '@/api/generated';
import { i18n } from '@/i18n';
import { decimalSchema, optionalDecimalSchema } from '@/lib/fieldSchemas';
import { formatNumber, formatMeasure, NUMBER_LIMIT, roundDecimal } from '@/lib/numbers';

export const UNITS = ['kg', 'g', 'l', 'ml', 'each', 'case'] as const satisfies Unit[];
export const QUANTITY_DIGITS = 3;
const UNIT_COST_DIGITS = 6;

export function getUnitLabel(unit: Unit, qty = 2): string {
  return i18n.t(`inventory:units.${unit}`, { count: Math.abs(qty) });
}

/** Returns "6.25 kg", "3 cases", or "18" for an item that is counted singly. */
export function formatStock(qty: number, unit: Unit): string {
  return unit === 'each' ? formatNumber(qty) : formatMeasure(qty, getUnitLabel(unit, qty));
}

/** `formatStock` with a no-break space, for a caption that may wrap. */
export function formatUnbrokenStock(qty: number, unit: Unit): string {
  return formatStock(qty, unit).replace(' ', '\u00a0');
}

export function formatStockChange(qty: number, unit: Unit): string {
  return `${qty > 0 ? '+' : ''}${formatStock(qty, unit)}`;
}

export function formatOnHand({ onHand, unit }: ItemRead): string {
  return i18n.t('inventory:onHand', { quantity: formatStock(onHand, unit) });
}

/** Returns "£4.00/kg" or "£0.22 each" for a formatted `cost`. */
export function formatUnitCost(cost: string, unit: Unit): string {
  return unit === 'each'
    ? i18n.t('inventory:costEach', { cost })
    : i18n.t('inventory:costPerUnit', { cost, unit: getUnitLabel(unit, 1) });
}

function createAmountSchema(fractionDigits: number) {
  return z
    .number()
    .min(0, i18n.t('inventory:validation.negative'))
    .lt(NUMBER_LIMIT, i18n.t('inventory:validation.tooLarge'))
    .refine(
      (value) => roundDecimal(value, fractionDigits) === value,
      i18n.t('inventory:validation.tooPrecise', { count: fractionDigits }),
    );
}

export const stockLevelSchema = createAmountSchema(QUANTITY_DIGITS);
export const unitCostSchema = createAmountSchema(UNIT_COST_DIGITS);

/** A typed quantity that is 0 when blank. */
export const optionalStockLevelSchema = optionalDecimalSchema
  .transform((qty) => qty ?? 0)
  .pipe(stockLevelSchema);

/** The typed quantity of a delivery line or a waste entry. */
export const movementQtySchema = decimalSchema
  .pipe(z.number().positive(i18n.t('inventory:validation.notPositive')))
  .pipe(stockLevelSchema);
