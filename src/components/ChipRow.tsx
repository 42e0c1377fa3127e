import { createContext, type PropsWithChildren, useCallback, useRef, useState } from 'react';
import { type LayoutRectangle, ScrollView, useWindowDimensions, View } from 'react-native';

import { MAX_CONTENT_WIDTH } from '@/theme/tokens';

/** Scrolls the enclosing row so that the chip with this layout is centred. */
export const CenterChipContext = createContext<((layout: LayoutRectangle) => void) | null>(null);

/** Lays out chips: scrolling to the screen's edges, or on several lines with `isWrapped`. */
export function ChipRow({
  isWrapped = false,
  children,
}: PropsWithChildren<{ isWrapped?: boolean }>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const [rowWidth, setRowWidth] = useState(0);
  const centerChip = useCallback(
    ({ x, width }: LayoutRectangle) => {
      if (rowWidth > 0)
        scrollViewRef.current?.scrollTo({ x: Math.max(0, x + (width - rowWidth) / 2) });
    },
    [rowWidth],
  );
  // In a wider window, a scrolling row would be clipped at the content column instead of the edge.
  const isWideWindow = useWindowDimensions().width > MAX_CONTENT_WIDTH;

  if (isWrapped || isWideWindow)
    return <View className="flex-row flex-wrap gap-2">{children}</View>;
  return (
    <View className="-mx-4 -my-1" onLayout={(event) => setRowWidth(event.nativeEvent.layout.width)}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4 py-1"
      >
        <CenterChipContext value={centerChip}>{children}</CenterChipContext>
      </ScrollView>
    </View>
  );
}
