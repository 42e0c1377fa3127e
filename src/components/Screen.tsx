import { type PropsWithChildren, type ReactNode, use, useState } from 'react';
import { RefreshControl, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '@/theme/tokens';

import { AppBar, type AppBarProps } from './AppBar';
import { ContentColumn } from './ContentColumn';
import {
  FullWidthBannerContext,
  ScreenBannerContext,
  ScreenPaddingContext,
  TabBarHeightContext,
} from './screenContexts';
import { ToastAnchor } from './ToastAnchor';
import { useRefreshState } from './useRefreshState';

interface ScreenProps extends AppBarProps {
  /** Drawn under the AppBar, after the banner of `ScreenBannerContext`. */
  banner?: ReactNode;
  /** The main action, kept above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Pass false when the content scrolls and pads itself, as a CardList does. */
  isScrollable?: boolean;
  /** Adds pull to refresh to a scrollable screen. */
  onRefresh?: () => unknown;
}

export function Screen({
  banner,
  footer,
  isScrollable = true,
  onRefresh,
  children,
  ...appBarProps
}: PropsWithChildren<ScreenProps>) {
  const { isFullWidth = false } = appBarProps;
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(TabBarHeightContext);
  const sharedBanner = use(ScreenBannerContext);
  const refreshState = useRefreshState(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = tabBarHeight > 0 ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <ToastAnchor>
        <AppBar {...appBarProps} />
        <FullWidthBannerContext value={isFullWidth}>
          {sharedBanner}
          {banner}
        </FullWidthBannerContext>
      </ToastAnchor>
      <ScreenPaddingContext value={isScrollable}>
        {isScrollable ? (
          <KeyboardAwareScrollView
            bottomOffset={(footer ? footerHeight : 0) + 2 * GUTTER}
            keyboardShouldPersistTaps="handled"
            refreshControl={onRefresh && <RefreshControl {...refreshState} />}
            style={{ flex: 1 }}
            contentContainerStyle={{ flexGrow: 1, paddingBottom: contentInset }}
          >
            <ContentColumn isFullWidth={isFullWidth} className="grow gap-3 p-4">
              {children}
            </ContentColumn>
          </KeyboardAwareScrollView>
        ) : (
          <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={footer ? footerHeight : 0}
            style={{ flex: 1 }}
          >
            <ContentColumn
              isFullWidth={isFullWidth}
              className="flex-1"
              style={{ paddingBottom: contentInset }}
            >
              {children}
            </ContentColumn>
          </KeyboardAvoidingView>
        )}
      </ScreenPaddingContext>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset + tabBarHeight }}>
          <View
            className="border-t border-border bg-surface"
            style={{ paddingBottom: bottomInset }}
          >
            <ContentColumn
              isFullWidth={isFullWidth}
              className="gap-2 px-4 py-3"
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              {footer}
            </ContentColumn>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
