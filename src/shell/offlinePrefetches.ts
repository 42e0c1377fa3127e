import { prefetchChecklists } from '@/features/checklists/prefetchChecklists';
import { prefetchItems } from '@/features/inventory/useItems';
import { prefetchRoster } from '@/features/roster/prefetchRoster';
import { prefetchSops } from '@/features/sops/sopQueries';
import { prefetchClock } from '@/features/time_clock/useClock';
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
