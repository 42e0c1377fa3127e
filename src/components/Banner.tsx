import { clsx } from 'clsx';
import { use } from 'react';
import { Pressable, View } from 'react-native';

import { type StatusTone, toneColorNames } from '@/theme/tones';
import { useColorTokens } from '@/theme/useColorTokens';

import { ContentColumn } from './ContentColumn';
import { Icon, type IconName } from './Icon';
import { FullWidthBannerContext } from './screenContexts';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

interface BannerProps {
  message: string;
  tone?: StatusTone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** Rounded, for use within content instead of across the screen. */
  isInline?: boolean;
}

export function Banner({
  message,
  tone = 'warning',
  icon = 'information-circle-outline',
  action,
  isInline = false,
}: BannerProps) {
  const { soft, strong } = toneColorNames[tone];
  const backgroundColor = useColorTokens()[soft];
  const isFullWidth = use(FullWidthBannerContext);
  const isStacked = useIsLargeText();
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      className={clsx(isInline && 'rounded-control')}
      style={{ backgroundColor }}
    >
      <ContentColumn
        isFullWidth={isInline || isFullWidth}
        className={clsx('flex-row items-center gap-2', isInline ? 'p-3' : 'px-4 py-2')}
      >
        <Icon name={icon} size={18} color={strong} />
        <View
          className={clsx(
            'flex-1',
            isStacked ? 'items-start gap-1' : 'flex-row items-center gap-2',
          )}
        >
          <Text variant="captionStrong" color={strong} className={isStacked ? undefined : 'flex-1'}>
            {message}
          </Text>
          {action && (
            <Pressable
              role="button"
              hitSlop={14}
              onPress={() => action.onPress()}
              className="active:opacity-60"
            >
              <Text variant="captionStrong" color={strong} className="underline">
                {action.label}
              </Text>
            </Pressable>
          )}
        </View>
      </ContentColumn>
    </View>
  );
}
