import { Stack } from 'expo-router';

import { ScreenBannerContext } from '@/components/screenContexts';
import { usePushNavigation } from '@/features/notifications/usePushNavigation';
import { usePushRegistration } from '@/features/notifications/usePushRegistration';
import { SyncBanner } from '@/features/sync/SyncBanner';
import { useRestoredCacheScope } from '@/offline/cachePersistence';
import { getActiveVenue } from '@/store/activeVenue';
import { useSessionStore } from '@/store/session';

import { useMembershipSync } from './useMembershipSync';
import { useOfflinePrefetch } from './useOfflinePrefetch';
import { useStackOptions } from './useStackOptions';

const SYNC_BANNER = <SyncBanner />;

function VenueStack() {
  useMembershipSync();
  useOfflinePrefetch();
  usePushRegistration();
  usePushNavigation();
  return (
    <ScreenBannerContext value={SYNC_BANNER}>
      <Stack screenOptions={useStackOptions()} />
    </ScreenBannerContext>
  );
}

/** Renders its screens only with an active venue whose cache is restored, and anew for each one. */
export function MainLayout() {
  const cacheScope = useRestoredCacheScope();
  const hasActiveVenue = useSessionStore((state) => getActiveVenue(state) !== null);
  return cacheScope && hasActiveVenue ? <VenueStack key={cacheScope} /> : null;
}
