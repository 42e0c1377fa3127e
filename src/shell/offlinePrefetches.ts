import { prefetchRoster } from '@/features/roster/prefetchRoster';
import { prefetchChecklists } from '@/features/checklists/prefetchChecklists';
import { prefetchSops } from '@/features/sops/sopQueries';
import { prefetchClock } from '@/features/time_clock/useClock';
import { prefetchItems } from '@/features/inventory/useItems';
import { prefetchRecentWasteItems } from '@/features/waste/useRecentItems';
import type { ActiveVenue } from '@/store/activeVenue';

/** Each function calls `queryClient.prefetchQuery` for the data that its feature needs offline. */
export const OFFLINE_PREFETCHES: ((activeVenue: ActiveVenue) => Promise<unknown>)[] = [
  prefetchClock,
  prefetchRoster,
  prefetchChecklists,
  prefetchSops,
  prefetchItems,
  prefetchRecentWasteItems,
];
