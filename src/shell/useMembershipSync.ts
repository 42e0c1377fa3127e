import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { listMembershipsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useActiveVenue } from '@/store/activeVenue';
import { setMemberships } from '@/store/session';

/** Keeps the session's venues and roles in step with the server. */
export function useMembershipSync(): void {
  const { isKiosk } = useActiveVenue();
  const { data, isFetchedAfterMount, isSuccess } = useQuery({
    ...listMembershipsOptions(),
    enabled: !isKiosk,
    refetchOnMount: 'always',
  });
  // A restored cache may be older than the stored session.
  const memberships = isFetchedAfterMount && isSuccess ? data : undefined;

  useEffect(() => {
    if (memberships) setMemberships(memberships);
  }, [memberships]);
}
