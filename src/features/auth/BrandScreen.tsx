import { clsx } from 'clsx';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandMark } from '@/components/BrandMark';
import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';
import { useIsCompactHeight } from '@/components/useIsCompactHeight';

// Keeps the submit button under the focused field clear of the keyboard.
const KEYBOARD_OFFSET = 120;

interface BrandScreenProps {
  title: string;
  subtitle?: string;
  /** A link under the card. */
  link: { prompt?: string; label: string; onPress: () => void };
}

/** The frame of the screens before sign-in: the mark and a title above one card. */
export function BrandScreen({
  title,
  subtitle,
  link,
  children,
}: PropsWithChildren<BrandScreenProps>) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isCompact = useIsCompactHeight();

  return (
    <View className="flex-1 bg-brand" style={{ paddingTop: insets.top }}>
      {isFocused && <StatusBar style="light" />}
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}
      >
        <View
          className={clsx(
            'w-full max-w-[440px] grow justify-center self-center',
            isCompact ? 'gap-2.5 p-3' : 'gap-5 p-5',
          )}
        >
          <View className="items-center gap-2 pb-2">
            <BrandMark size={isCompact ? 48 : 72} />
            <Text role="heading" variant="figure" color="onBrand" className="pt-2 text-center">
              {title}
            </Text>
            {subtitle ? (
              <Text color="onBrandMuted" className="text-center">
                {subtitle}
              </Text>
            ) : null}
          </View>
          <View className="gap-3 rounded-sheet bg-surface p-5">{children}</View>
          <View className="flex-row flex-wrap items-center justify-center gap-x-1">
            {link.prompt ? <Text color="onBrandMuted">{link.prompt}</Text> : null}
            <TextLink label={link.label} color="onBrand" onPress={link.onPress} />
          </View>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}
