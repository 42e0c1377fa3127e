import { useEffect } from 'react';

import { useIsOnline } from '@/api/useIsOnline';
import { useDeviceServices } from '@/device/useDeviceServices';
import { useNow } from '@/lib/useNow';
import { useActiveVenue } from '@/store/activeVenue';

import { OFFLINE_PREFETCHES } from './offlinePrefetches';

const PREFETCH_INTERVAL_MS = 15 * 60 * 1000;

/** Fills the cache on start, on reconnect, on return to the foreground and periodically. */
export function useOfflinePrefetch(): void {
  const activeVenue = useActiveVenue();
  const device = useDeviceServices();
  const isOnline = useIsOnline();
  const now = useNow(PREFETCH_INTERVAL_MS);

  useEffect(() => {
    if (!isOnline || activeVenue.isKiosk) return;
    // A failed prefetch is repeated next time, and a screen that needs the data reports its own error.
    void Promise.allSettled(OFFLINE_PREFETCHES.map((prefetch) => prefetch(activeVenue, device)));
  }, [activeVenue, device, isOnline, now]);
}
