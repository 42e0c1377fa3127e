import { Stack } from 'expo-router';
import { Portal } from 'react-native-paper';

import { useRestoredCacheScope } from '@/offline/cachePersistence';
import { getActiveVenue } from '@/store/activeVenue';
import { useSessionStore } from '@/store/session';

import { useMembershipSync } from './useMembershipSync';
import { useOfflinePrefetch } from './useOfflinePrefetch';
import { useStackOptions } from './useStackOptions';

function VenueStack() {
  useMembershipSync();
  useOfflinePrefetch();
  return (
    // Dialogs and sheets read the active venue too, so they must unmount with their screens.
    <Portal.Host>
      <Stack screenOptions={useStackOptions()} />
    </Portal.Host>
  );
}

/** Renders its screens only with an active venue whose cache is restored, and anew for each one. */
export function MainLayout() {
  const cacheScope = useRestoredCacheScope();
  const hasActiveVenue = useSessionStore((state) => getActiveVenue(state) !== null);
  return cacheScope && hasActiveVenue ? <VenueStack key={cacheScope} /> : null;
}
