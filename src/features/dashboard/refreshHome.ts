import { queryClient } from '@/api/queryClient';

/** Home draws the queries of several features, so a pull refetches all that are in use. */
export function refreshHome(): Promise<void> {
  return queryClient.refetchQueries({ type: 'active' });
}
