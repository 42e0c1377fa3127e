import { useQuery } from '@tanstack/react-query';

import type { Dashboard } from '@/api/generated';
import { getDashboardOptions } from '@/api/generated/@tanstack/react-query.gen';

const MIN_REFETCH_INTERVAL_MS = 3000;
const MAX_REFETCH_INTERVAL_MS = 60_000;

/** Overdue checklists, lateness and labour change with time alone, without a live event. */
function getRefetchInterval(dashboard: Dashboard | undefined): number {
  const nextDueAt = dashboard?.overview?.checklists.nextDueAt;
  const untilDueMs = nextDueAt ? Date.parse(nextDueAt) - Date.now() : Infinity;
  return Math.min(Math.max(untilDueMs, MIN_REFETCH_INTERVAL_MS), MAX_REFETCH_INTERVAL_MS);
}

export function useDashboard() {
  return useQuery({
    ...getDashboardOptions(),
    refetchInterval: (query) => getRefetchInterval(query.state.data),
  });
}
