import { router } from 'expo-router';
import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ContentColumn } from './ContentColumn';
import { IconButton } from './IconButton';
import { SessionBarContext, TabBarHeightContext } from './screenContexts';
import { Text } from './Text';
import { BackTapFilterContext } from './useRepeatedTapFilter';

export const APP_BAR_MAX_FONT_SCALE = 1.4;

export interface AppBarProps {
  title: string;
  /** Text, or nested Text elements. */
  subtitle?: ReactNode;
  /** IconButtons at the end of the bar. */
  actions?: ReactNode;
  /** A second line, such as a SegmentedControl or a ProgressBar. */
  accessory?: ReactNode;
  /** Defaults to true outside the tabs. */
  hasBackButton?: boolean;
  onBack?: () => void;
  /** Fills a tablet's width, as a grid needs to. */
  isFullWidth?: boolean;
}

/** Goes back, or to Home when the screen was opened by a link and has no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function AppBar({
  title,
  subtitle,
  actions,
  accessory,
  hasBackButton,
  onBack = navigateBack,
  isFullWidth,
}: AppBarProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sessionBar = use(SessionBarContext);
  const isInTabs = use(TabBarHeightContext) > 0;
  const isBackButtonShown = hasBackButton ?? !isInTabs;
  const isRepeatedTap = use(BackTapFilterContext);

  function handleBackPress() {
    if (!isRepeatedTap('back')) onBack();
  }

  return (
    <View className="border-b border-border bg-surface" style={{ paddingTop: insets.top }}>
      {sessionBar}
      <ContentColumn isFullWidth={isFullWidth} className="gap-2.5 px-4 py-3">
        <View className="min-h-11 flex-row items-center gap-3">
          {isBackButtonShown && (
            <IconButton icon="chevron-back" label={t('actions.back')} onPress={handleBackPress} />
          )}
          <View className="flex-1">
            <Text
              role="heading"
              variant={isBackButtonShown ? 'heading' : 'title'}
              numberOfLines={1}
              adjustsFontSizeToFit
              minimumFontScale={0.8}
              maxFontSizeMultiplier={APP_BAR_MAX_FONT_SCALE}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text
                variant="caption"
                numberOfLines={2}
                maxFontSizeMultiplier={APP_BAR_MAX_FONT_SCALE}
              >
                {subtitle}
              </Text>
            ) : null}
          </View>
          {actions ? <View className="flex-row gap-2">{actions}</View> : null}
        </View>
        {accessory}
      </ContentColumn>
    </View>
  );
}
