import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { getDropIndex } from '@/lib/reorder';

import { ReorderCard } from './ReorderCard';

const CARD_GAP = 12;

interface ReorderListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** The card's heading, which also names its move buttons. */
  getLabel: (item: Item, index: number) => string;
  renderItem: (item: Item, index: number) => ReactNode;
  /** IconButtons at the end of the card's heading. */
  renderActions?: (item: Item, index: number) => ReactNode;
  /** Has the signature of `useFieldArray().move`. */
  onMove: (fromIndex: number, toIndex: number) => void;
}

/** Cards that are reordered by dragging their handle, or with their up and down buttons. */
export function ReorderList<Item>({
  items,
  getKey,
  getLabel,
  renderItem,
  renderActions,
  onMove,
}: ReorderListProps<Item>) {
  const [heightsByKey] = useState(() => new Map<string, number>());

  function dropItem(fromIndex: number, distance: number) {
    const heights = items.map((item) => (heightsByKey.get(getKey(item)) ?? 0) + CARD_GAP);
    const toIndex = getDropIndex(heights, fromIndex, distance);
    if (toIndex !== fromIndex) onMove(fromIndex, toIndex);
  }

  return (
    <View style={{ gap: CARD_GAP }}>
      {items.map((item, index) => (
        <ReorderCard
          key={getKey(item)}
          label={getLabel(item, index)}
          actions={renderActions?.(item, index)}
          isFirst={index === 0}
          isLast={index === items.length - 1}
          onMeasure={(height) => heightsByKey.set(getKey(item), height)}
          onStep={(offset) => onMove(index, index + offset)}
          onDrop={(distance) => dropItem(index, distance)}
        >
          {renderItem(item, index)}
        </ReorderCard>
      ))}
    </View>
  );
}
