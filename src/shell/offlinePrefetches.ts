import type { DeviceServices } from '@/device/DeviceServices';
import { prefetchChecklists } from '@/features/checklists/prefetchChecklists';
import { prefetchItems } from '@/features/inventory/useItems';
import { prefetchRoster } from '@/features/roster/prefetchRoster';
import { prefetchSops } from '@/features/sops/sopQueries';
import { prefetchClock } from '@/features/time_clock/useClock';
import { prefetchMyHours } from '@/features/timesheets/prefetchMyHours';
import { prefetchRecentWasteItems } from '@/features/waste/useRecentItems';
import type { ActiveVenue } from '@/store/activeVenue';

type Prefetch = (activeVenue: ActiveVenue, device: DeviceServices) => Promise<unknown>;

/** Each function calls `queryClient.prefetchQuery` for the data that its feature needs offline. */
export const OFFLINE_PREFETCHES: Prefetch[] = [
  prefetchClock,
  prefetchMyHours,
  prefetchRoster,
  prefetchChecklists,
  (_activeVenue, device) => prefetchSops(device),
  prefetchItems,
  prefetchRecentWasteItems,
];
