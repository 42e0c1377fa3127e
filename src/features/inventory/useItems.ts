import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { listItemsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/api/queryClient';
import { usePendingWrites } from '@/offline/usePendingWrites';

import { applyStockWrites, type StockWrite } from './queuedStock';

export function prefetchItems(): Promise<void> {
  return queryClient.prefetchQuery(listItemsOptions());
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
    () => (data && writes.length > 0 ? applyStockWrites(data, writes) : data),
    [data, writes],
  );
  return { data: items, error, fetchStatus, refetch };
}
