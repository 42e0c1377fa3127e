import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { playHaptic } from '@/lib/haptics';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';
import { useIsCompactHeight } from './useIsCompactHeight';

export const PIN_LENGTH = 4;

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface PinKeypadProps {
  value: string;
  /** The PIN is complete when its length is `PIN_LENGTH`. */
  onChange: (value: string) => void;
  error?: string;
  isDisabled?: boolean;
}

export function PinKeypad({ value, onChange, error, isDisabled }: PinKeypadProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompactHeight();
  const keyClassName = clsx('rounded-full', isCompact ? 'h-14 w-14' : 'h-[76px] w-[76px]');
  useAnnouncement(error);

  function appendDigit(digit: string) {
    if (value.length >= PIN_LENGTH) return;
    playHaptic('selection');
    onChange(value + digit);
  }

  function renderDigit(digit: string) {
    return (
      <Touchable
        key={digit}
        isDisabled={isDisabled}
        onPress={() => appendDigit(digit)}
        className={clsx(keyClassName, 'bg-surface-muted')}
        contentClassName="items-center justify-center"
      >
        <Text variant="figure" maxFontSizeMultiplier={1.3}>
          {digit}
        </Text>
      </Touchable>
    );
  }

  return (
    <View className={clsx('items-center', isCompact ? 'gap-2' : 'gap-3.5')}>
      <View
        accessible
        role="status"
        aria-label={t('fields.pinProgress', { count: value.length, total: PIN_LENGTH })}
        className="flex-row gap-4 py-2"
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View
            key={index}
            className={clsx(
              'h-4 w-4 rounded-full border-2',
              index < value.length ? 'border-primary bg-primary' : 'border-input-border',
            )}
          />
        ))}
      </View>
      {/* The line is reserved, so that an error does not move the keys under a finger. */}
      <View className="-mt-2 min-h-5 justify-center">
        {error ? (
          <Text role="alert" variant="captionStrong" color="danger" className="text-center">
            {error}
          </Text>
        ) : null}
      </View>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits.join('')} className="flex-row gap-6">
          {digits.map(renderDigit)}
        </View>
      ))}
      <View className="flex-row gap-6">
        <View className={keyClassName} />
        {renderDigit('0')}
        <Touchable
          aria-label={t('fields.deleteDigit')}
          isDisabled={isDisabled}
          onPress={() => onChange(value.slice(0, -1))}
          className={keyClassName}
          contentClassName="items-center justify-center"
        >
          <Icon name="backspace-outline" size={26} />
        </Touchable>
      </View>
    </View>
  );
}
