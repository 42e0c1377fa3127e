import { clsx } from 'clsx';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsLargeText } from '@/components/useIsLargeText';
import { useVenueFormat } from '@/store/useVenueFormat';

interface BreakdownRowProps {
  label: string;
  detail: string;
  cost: number;
  /** The cost that fills the bar. */
  maxCost?: number;
  onPress: () => void;
}

/** One line of a breakdown: a cost and a bar that compares it with the highest. */
export function BreakdownRow({ label, detail, cost, maxCost = cost, onPress }: BreakdownRowProps) {
  const { formatCurrency } = useVenueFormat();
  const isStacked = useIsLargeText();
  const numberOfLines = isStacked ? 3 : 1;
  return (
    <Touchable onPress={onPress} contentClassName="min-h-11 justify-center gap-1.5 px-3.5 py-2">
      <View className={clsx('flex-row items-baseline gap-x-2', isStacked && 'flex-wrap')}>
        <Text numberOfLines={numberOfLines} className={isStacked ? 'w-full' : 'max-w-[65%] shrink'}>
          {label}
        </Text>
        <Text
          variant="caption"
          numberOfLines={numberOfLines}
          className={isStacked ? 'grow' : 'flex-1'}
        >
          {detail}
        </Text>
        <Text variant="label" isTabular className="shrink-0">
          {formatCurrency(cost)}
        </Text>
      </View>
      <View aria-hidden>
        <ProgressBar label={label} progress={cost / maxCost} />
      </View>
    </Touchable>
  );
}
