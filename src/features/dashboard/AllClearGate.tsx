import type { PropsWithChildren } from 'react';

import { QueryView } from '@/components/QueryView';
import { ListSkeleton } from '@/components/Skeleton';
import { useHasRole } from '@/store/activeVenue';

import { useUnapprovedWeekQuery } from './useUnapprovedWeek';

/** Renders the empty attention list in `children` once a manager's timesheets query has data. */
export function AllClearGate({ children }: PropsWithChildren) {
  const query = useUnapprovedWeekQuery();
  if (!useHasRole('manager')) return children;
  return (
    <QueryView query={query} skeleton={<ListSkeleton rowCount={1} />}>
      {() => children}
    </QueryView>
  );
}
