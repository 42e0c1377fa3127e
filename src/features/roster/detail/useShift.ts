import { type QueryClient, useQuery, useQueryClient } from '@tanstack/react-query';

import type { ShiftRead } from '@/api/generated';
import { getShiftOptions } from '@/api/generated/@tanstack/react-query.gen';

function findCachedShift(queryClient: QueryClient, shiftId: string): ShiftRead | undefined {
  return queryClient
    .getQueriesData<ShiftRead[]>({ queryKey: [{ _id: 'listShifts' }] })
    .flatMap(([, shifts = []]) => shifts)
    .find(({ id }) => id === shiftId);
}

/** Starts from the cached week that holds the shift, so it opens at once and offline. */
export function useShift(shiftId: string) {
  const queryClient = useQueryClient();
  const query = useQuery(getShiftOptions({ path: { shift_id: shiftId } }));
  const isMissing = query.error?.status === 404 || query.error?.status === 422;
  const { error, fetchStatus, refetch } = query;
  const data = query.data ?? findCachedShift(queryClient, shiftId);
  return { data, error, fetchStatus, refetch, isMissing };
}
