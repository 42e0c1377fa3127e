import { type QueryClient, useQuery, useQueryClient } from '@tanstack/react-query';

import type { ShiftRead } from '@/api/generated';
import { getShiftOptions } from '@/api/generated/@tanstack/react-query.gen';

/** Returns the shift from the newest cached week that holds it and postdates `updatedAfter`. */
function findCachedShift(
  queryClient: QueryClient,
  shiftId: string,
  updatedAfter: number,
): ShiftRead | undefined {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: [{ _id: 'listShifts' }] })
    .filter(({ state }) => state.dataUpdatedAt > updatedAfter)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .flatMap(({ queryKey }) => queryClient.getQueryData<ShiftRead[]>(queryKey) ?? [])
    .find(({ id }) => id === shiftId);
}

/** Uses the shift's cached week while that is newer, so it opens at once and offline. */
export function useShift(shiftId: string) {
  const queryClient = useQueryClient();
  const query = useQuery(getShiftOptions({ path: { shift_id: shiftId } }));
  const isMissing = query.error?.status === 404 || query.error?.status === 422;
  const { error, fetchStatus, refetch } = query;
  const data = findCachedShift(queryClient, shiftId, query.dataUpdatedAt) ?? query.data;
  return { data, error, fetchStatus, refetch, isMissing };
}
