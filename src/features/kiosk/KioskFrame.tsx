import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { VenueRead } from '@/api/generated';
import { FullWidthBannerContext, ScreenPaddingContext } from '@/components/screenContexts';
import { Text } from '@/components/Text';
import { useIsCompactHeight } from '@/components/useIsCompactHeight';
import { SyncBanner } from '@/features/sync/SyncBanner';
import { formatDate, formatTime } from '@/lib/dateFormat';
import { toLocalDate } from '@/lib/dates';
import { useNow } from '@/lib/useNow';
import { useSessionStore } from '@/store/session';

function VenueClock({ venue }: { venue: VenueRead }) {
  const now = useNow(1000);
  const isCompact = useIsCompactHeight();
  return (
    <View className={isCompact ? 'items-center px-14 py-2' : 'items-center px-4 pb-6 pt-8'}>
      <Text
        variant={isCompact ? 'figure' : 'display'}
        color="onBrand"
        isTabular
        maxFontSizeMultiplier={1.2}
      >
        {formatTime(now, venue.timezone)}
      </Text>
      <Text
        variant={isCompact ? 'caption' : 'body'}
        color="onBrandMuted"
        numberOfLines={2}
        maxFontSizeMultiplier={1.15}
        className="text-center"
      >
        {venue.name} · {formatDate(toLocalDate(now, venue.timezone), isCompact ? 'medium' : 'long')}
      </Text>
    </View>
  );
}

interface KioskFrameProps {
  venue: VenueRead;
  /** Drawn in the header's top corner. */
  action?: ReactNode;
}

export function KioskFrame({ venue, action, children }: PropsWithChildren<KioskFrameProps>) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isUnlocked = useSessionStore(({ kioskUnlock }) => kioskUnlock !== null);
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <View className="flex-1 bg-brand" style={{ paddingTop: insets.top }}>
      {isFocused && <StatusBar style="light" />}
      <View>
        <VenueClock venue={venue} />
        <View className="absolute top-2" style={{ right: insets.right + 8 }}>
          {action}
        </View>
      </View>
      <View
        className="flex-1 overflow-hidden rounded-t-sheet bg-surface"
        style={[sideInsets, { paddingBottom: insets.bottom }]}
      >
        <FullWidthBannerContext value>
          <SyncBanner hasLink={isUnlocked} />
        </FullWidthBannerContext>
        <ScreenPaddingContext value={false}>
          <View className="flex-1">{children}</View>
        </ScreenPaddingContext>
      </View>
    </View>
  );
}
