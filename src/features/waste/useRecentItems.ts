import { useQuery } from '@tanstack/react-query';

import type { ItemRead } from '@/api/generated';
import { listRecentWasteItemsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/api/queryClient';
import { usePendingWrites } from '@/offline/usePendingWrites';

export function prefetchRecentWasteItems(): Promise<void> {
  return queryClient.prefetchQuery(listRecentWasteItemsOptions());
}

/** Returns `items` with the most recently wasted ones first. */
export function useRecentItems(items: ItemRead[]): ItemRead[] {
  const { data: recentIds = [], dataUpdatedAt } = useQuery(listRecentWasteItemsOptions());
  const queuedIds = usePendingWrites('createMovement', dataUpdatedAt).map(
    ({ body }) => body.itemId,
  );
  const itemIds = new Set([...queuedIds.reverse(), ...recentIds]);
  return [
    ...[...itemIds].flatMap((itemId) => items.find(({ id }) => id === itemId) ?? []),
    ...items.filter(({ id }) => !itemIds.has(id)),
  ];
}
