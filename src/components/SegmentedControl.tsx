import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const hasManyOptions = options.length > 3;
  const isLargeText = useIsLargeText();
  return (
    <View role="tablist" className="flex-row rounded-control bg-surface-muted p-[3px]">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: 4, bottom: 4 }}
            onPress={() => onChange(option.value)}
            className={clsx(
              'min-h-9 min-w-11 items-center justify-center rounded-chip px-1 active:opacity-70',
              hasManyOptions ? 'shrink grow' : 'flex-1',
              isSelected && 'bg-primary',
            )}
          >
            <Text
              variant="captionStrong"
              color={isSelected ? 'onPrimary' : 'textMuted'}
              numberOfLines={1}
              maxFontSizeMultiplier={hasManyOptions && isLargeText ? 1.1 : 1.3}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
