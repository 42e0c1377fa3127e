import { useMemo } from 'react';

import { getActiveVenue } from '@/store/activeVenue';
import { useSessionStore } from '@/store/session';

import type { QueuedOperation, QueueEntry, TypedQueueEntry } from './queueEntry';
import { useQueueStore } from './queueStore';

function isMissingFromData({ status, settledAt = 0 }: QueueEntry, dataUpdatedAt: number): boolean {
  return status === 'pending' || (status !== 'refused' && settledAt > dataUpdatedAt);
}

/**
 * Returns the writes of `operation` to apply, in order, on top of query data fetched at
 * `dataUpdatedAt`: those that are pending, and those that the server accepted after that fetch.
 *
 * They are the active member's, or on a locked kiosk every member's.
 */
export function usePendingWrites<TOperation extends QueuedOperation>(
  operation: TOperation,
  dataUpdatedAt: number,
): TypedQueueEntry<TOperation>[] {
  const entries = useQueueStore((state) => state.entries);
  const ownerId = useSessionStore(({ kiosk, user }) => kiosk?.id ?? user?.id);
  const memberId = useSessionStore((state) => getActiveVenue(state)?.member.id);

  return useMemo(
    () =>
      entries.filter(
        (entry): entry is QueueEntry & TypedQueueEntry<TOperation> =>
          entry.operation === operation &&
          entry.author.ownerId === ownerId &&
          (memberId === undefined || entry.author.memberId === memberId) &&
          isMissingFromData(entry, dataUpdatedAt),
      ),
    [entries, operation, ownerId, memberId, dataUpdatedAt],
  );
}
