import type { MovementEntry } from '@/api/generated';
import { usePendingWrites } from '@/offline/usePendingWrites';

interface MovementQuery {
  data: MovementEntry[] | undefined;
  dataUpdatedAt: number;
}

/** Returns the query's movements, with those that have a queued reversal marked as reversed. */
export function useMovementEntries({ data = [], dataUpdatedAt }: MovementQuery): MovementEntry[] {
  const reversals = usePendingWrites('reverseMovement', dataUpdatedAt);
  const reversedIds = new Set(reversals.map(({ path }) => path.movement_id));
  return data.map((movement) =>
    reversedIds.has(movement.id) ? { ...movement, isReversed: true, canReverse: false } : movement,
  );
}
