import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '@/components/Button';
import { ContentColumn } from '@/components/ContentColumn';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { confirmDiscard } from '@/components/unsavedInput';
import { useIsCompactHeight } from '@/components/useIsCompactHeight';

import { showMemberList } from './kioskStep';

const NARROW_WINDOW_WIDTH = 480;

async function endPinSession(): Promise<void> {
  if (await confirmDiscard()) showMemberList();
}

/** Names the member whose PIN is active, and ends the PIN session. */
export function PinSessionBar({ displayName }: { displayName: string }) {
  const { t } = useTranslation('kiosk');
  const isCompact = useIsCompactHeight();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  // The focused field needs the remaining height.
  if (isCompact && isKeyboardVisible) return null;

  return (
    <View className="w-full bg-brand">
      <ContentColumn className="flex-row items-center gap-2 pl-4 pr-1">
        <Icon name="person-circle-outline" color="onBrandMuted" />
        <Text
          variant={isNarrow ? 'captionStrong' : 'label'}
          color="onBrand"
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}
          accessibilityLabel={t('activePin', { name: displayName })}
          className="flex-1 py-1"
        >
          {displayName}
        </Text>
        <Button
          label={t('backToNames')}
          variant="onBrandText"
          size="small"
          className="max-w-[55%]"
          onPress={() => void endPinSession()}
        />
      </ContentColumn>
    </View>
  );
}
