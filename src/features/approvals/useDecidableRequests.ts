import { useQuery } from '@tanstack/react-query';

import type { ApprovalRequestRead } from '@/api/generated';
import { listPendingRequestsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useHasRole } from '@/store/activeVenue';

/** Disabled for staff, who decide no requests. */
export function useDecidableRequestsQuery() {
  return useQuery({
    ...listPendingRequestsOptions(),
    enabled: useHasRole('supervisor'),
    select: (requests) => requests.filter(({ canDecide }) => canDecide),
  });
}

/** Returns the pending requests that the user can decide. */
export function useDecidableRequests(): ApprovalRequestRead[] {
  return useDecidableRequestsQuery().data ?? [];
}
