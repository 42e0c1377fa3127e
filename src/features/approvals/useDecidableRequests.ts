import { useQuery } from '@tanstack/react-query';

import type { ApprovalRequestRead } from '@/api/generated';
import { listPendingRequestsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useHasRole } from '@/store/activeVenue';

/** Returns the pending requests that the user can decide. */
export function useDecidableRequests(): ApprovalRequestRead[] {
  const isSupervisorOrAbove = useHasRole('supervisor');
  const query = useQuery({ ...listPendingRequestsOptions(), enabled: isSupervisorOrAbove });
  return query.data?.filter(({ canDecide }) => canDecide) ?? [];
}
