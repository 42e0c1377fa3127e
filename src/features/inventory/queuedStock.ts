import type { CountCreate, CountLineCreate, ItemRead, MovementCreate } from '@/api/generated';
import { groupBy } from '@/lib/collections';
import { getMinutesBetween } from '@/lib/dates';
import type { StockChange } from '@/offline/queueEntry';

import { needsWasteApproval, setOnHand } from './stockRules';

export type StockWrite = MovementCreate | CountCreate | StockChange;
type ItemWrite = MovementCreate | CountLineCreate | StockChange;

/** Returns 0 for waste that waits for a manager. */
function getSignedQty(item: ItemRead, movement: MovementCreate): number {
  if (movement.kind !== 'waste') return movement.qty;
  return needsWasteApproval(item, movement) ? 0 : -movement.qty;
}

function applyItemWrites(storedItem: ItemRead, writes: ItemWrite[]): ItemRead {
  const appliedMovements: { deviceAt: string; qty: number }[] = [];
  let item = storedItem;
  for (const write of writes) {
    if ('kind' in write) {
      const qty = getSignedQty(item, write);
      appliedMovements.push({ deviceAt: write.deviceAt, qty });
      item = setOnHand(item, item.onHand + qty);
    } else if ('qty' in write) {
      item = setOnHand(item, item.onHand + write.qty);
    } else if (typeof write.counted === 'number') {
      // A line is the stock when it was typed, which can be long before its count was queued.
      const onHand = appliedMovements
        .filter(({ deviceAt }) => getMinutesBetween(write.deviceAt, deviceAt) > 0)
        .reduce((total, { qty }) => total + qty, write.counted);
      item = setOnHand(item, onHand);
    }
  }
  return item;
}

/** Returns `items` with the stock that the server computes once it has received `writes` in order. */
export function applyStockWrites(items: ItemRead[], writes: StockWrite[]): ItemRead[] {
  const writesByItemId = groupBy(
    writes.flatMap<ItemWrite>((write) => ('lines' in write ? write.lines : write)),
    ({ itemId }) => itemId,
  );
  return items.map((item) => applyItemWrites(item, writesByItemId.get(item.id) ?? []));
}
