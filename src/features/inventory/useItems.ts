import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { CountCreate, ItemRead, MovementCreate } from '@/api/generated';
import { listItemsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/api/queryClient';
import type { StockChange } from '@/offline/queueEntry';
import { usePendingWrites } from '@/offline/usePendingWrites';

import { needsWasteApproval, setOnHand } from './stockRules';

type StockWrite = MovementCreate | CountCreate | StockChange;

export function prefetchItems(): Promise<void> {
  return queryClient.prefetchQuery(listItemsOptions());
}

function applyWrite(item: ItemRead, write: StockWrite): ItemRead {
  if ('lines' in write) {
    const counted = write.lines.find(({ itemId }) => itemId === item.id)?.counted;
    return typeof counted === 'number' ? setOnHand(item, counted) : item;
  }
  if (write.itemId !== item.id) return item;
  if (!('kind' in write) || write.kind !== 'waste') return setOnHand(item, item.onHand + write.qty);
  return needsWasteApproval(item, write) ? item : setOnHand(item, item.onHand - write.qty);
}

/** Returns the queued stock writes that data fetched at `dataUpdatedAt` lacks, in order. */
function usePendingStockWrites(dataUpdatedAt: number): StockWrite[] {
  const movements = usePendingWrites('createMovement', dataUpdatedAt);
  const reversals = usePendingWrites('reverseMovement', dataUpdatedAt);
  const counts = usePendingWrites('createStockCount', dataUpdatedAt);
  return useMemo(() => {
    const reversedIds = new Set(reversals.map(({ path }) => path.movement_id));
    const queuedIds = new Set(movements.map(({ body }) => body.id));
    const reversalChanges = reversals
      .filter(({ path }) => !queuedIds.has(path.movement_id))
      .flatMap(({ stockChange }) => stockChange ?? []);
    const writes = [...movements, ...counts]
      .filter(({ body }) => !reversedIds.has(body.id))
      .sort((left, right) => left.sequence - right.sequence)
      .map(({ body }) => body);
    // A reversal takes its original's date, so a queued count overrides it.
    return [...reversalChanges, ...writes];
  }, [movements, reversals, counts]);
}

/** The venue's active items in name order, with the write queue applied to their stock. */
export function useItems() {
  const { data, dataUpdatedAt, error, fetchStatus, refetch } = useQuery(listItemsOptions());
  const writes = usePendingStockWrites(dataUpdatedAt);
  const items = useMemo(
    () => (writes.length > 0 ? data?.map((item) => writes.reduce(applyWrite, item)) : data),
    [data, writes],
  );
  return { data: items, error, fetchStatus, refetch };
}
