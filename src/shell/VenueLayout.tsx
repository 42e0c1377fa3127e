import { Stack } from 'expo-router';

import { ScreenBannerContext, SessionBarContext } from '@/components/screenContexts';
import { PinSessionBar } from '@/features/kiosk/PinSessionBar';
import { usePushNavigation } from '@/features/notifications/usePushNavigation';
import { usePushRegistration } from '@/features/notifications/usePushRegistration';
import { ClockOutReminders } from '@/features/posts/ClockOutReminders';
import { HandoverNotes } from '@/features/posts/HandoverNotes';
import { SyncBanner } from '@/features/sync/SyncBanner';
import { ClockSlotsContext } from '@/features/time_clock/clockSlots';
import { useRestoredCacheScope } from '@/offline/cachePersistence';
import { getActiveVenue } from '@/store/activeVenue';
import { useSessionStore } from '@/store/session';

import { getStackOptions } from './stackOptions';
import { useMembershipSync } from './useMembershipSync';
import { useOfflinePrefetch } from './useOfflinePrefetch';

const SYNC_BANNER = <SyncBanner />;
const CLOCK_SLOTS = { ClockOutReminders, HandoverNotes };

function VenueStack() {
  const pinMemberName = useSessionStore(({ kioskUnlock }) => kioskUnlock?.member.displayName);
  useMembershipSync();
  useOfflinePrefetch();
  usePushRegistration();
  usePushNavigation();
  return (
    <SessionBarContext value={pinMemberName && <PinSessionBar displayName={pinMemberName} />}>
      <ScreenBannerContext value={SYNC_BANNER}>
        <ClockSlotsContext value={CLOCK_SLOTS}>
          <Stack screenOptions={getStackOptions()} />
        </ClockSlotsContext>
      </ScreenBannerContext>
    </SessionBarContext>
  );
}

/** Renders its screens only with an active venue whose cache is restored, and anew for each one. */
export function VenueLayout() {
  const cacheScope = useRestoredCacheScope();
  const hasActiveVenue = useSessionStore((state) => getActiveVenue(state) !== null);
  return cacheScope && hasActiveVenue ? <VenueStack key={cacheScope} /> : null;
}
