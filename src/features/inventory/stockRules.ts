import type { ItemRead, MovementCreate } from '@/api/generated';
import { groupBy } from '@/lib/collections';
import { roundDecimal } from '@/lib/numbers';

import { QUANTITY_DIGITS } from './units';

const STOCK_TOLERANCE = 0.001;

export function exceedsStock(item: ItemRead, wastedQty: number): boolean {
  return roundDecimal(wastedQty - item.onHand, QUANTITY_DIGITS) > STOCK_TOLERANCE;
}

export function needsWasteApproval(
  item: ItemRead,
  { qty, isConfirmed }: Pick<MovementCreate, 'qty' | 'isConfirmed'>,
): boolean {
  return exceedsStock(item, qty) && !isConfirmed;
}

export function setOnHand(item: ItemRead, qty: number): ItemRead {
  const onHand = roundDecimal(qty, QUANTITY_DIGITS);
  return { ...item, onHand, isLowStock: onHand < item.par };
}

export function getStockValue(items: readonly ItemRead[]): number {
  return items.reduce((total, item) => total + Math.max(0, item.onHand) * item.costPerUnit, 0);
}

/** Par minus on hand, rounded up for units that cannot be split. */
export function getOrderQty({ par, onHand, unit }: ItemRead): number {
  const shortfall = roundDecimal(par - onHand, QUANTITY_DIGITS);
  return unit === 'each' || unit === 'case' ? Math.ceil(shortfall) : shortfall;
}

interface ItemGroup {
  /** Empty for the items that have no area, or no supplier. */
  name: string;
  items: ItemRead[];
}

/** Returns groups in name order, with the unnamed group last. */
export function groupItems(items: readonly ItemRead[], field: 'area' | 'supplier'): ItemGroup[] {
  return [...groupBy(items, (item) => item[field])]
    .map(([name, group]) => ({ name, items: group }))
    .sort(
      (left, right) =>
        Number(!left.name) - Number(!right.name) || left.name.localeCompare(right.name),
    );
}
