import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { radii } from '@/theme/tokens';
import { useColorTokens } from '@/theme/useColorTokens';

import { findCellAt, type GridLayout, type Point, SLOT_HEIGHT } from './gridLayout';
import { ShiftBlock } from './ShiftBlock';
import type { ShiftDrag } from './useShiftDrag';

const SCROLL_EDGE_HEIGHT = 32;
const SCROLL_STEP = 8;
const SCROLL_INTERVAL_MS = 16;

interface DragLayerProps {
  drag: ShiftDrag;
  layout: GridLayout;
  viewportHeight: number;
  timezone: string;
  pointer: SharedValue<Point>;
  scrollOffset: SharedValue<number>;
  onScrollTo: (offset: number) => void;
}

/** Draws the dragged shift and the cell under it, and scrolls while it is held at an edge. */
export function DragLayer(props: DragLayerProps) {
  const { drag, layout, viewportHeight, timezone, pointer, scrollOffset, onScrollTo } = props;
  const { pointerOffset, position } = drag;
  const colors = useColorTokens();

  useEffect(() => {
    const lastFrame = layout.rowFrames.at(-1);
    const maxOffset = lastFrame ? lastFrame.top + lastFrame.height - viewportHeight : 0;
    const timer = setInterval(() => {
      const { y } = pointer.get();
      const offset = scrollOffset.get();
      if (y < SCROLL_EDGE_HEIGHT && offset > 0) onScrollTo(Math.max(offset - SCROLL_STEP, 0));
      if (y > viewportHeight - SCROLL_EDGE_HEIGHT && offset < maxOffset) {
        onScrollTo(Math.min(offset + SCROLL_STEP, maxOffset));
      }
    }, SCROLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [layout, viewportHeight, pointer, scrollOffset, onScrollTo]);

  const originStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.x }, { translateY: position.y - scrollOffset.get() }],
  }));
  const targetStyle = useAnimatedStyle(() => {
    const { x, y } = pointer.get();
    const cell = findCellAt(layout, { x, y: y + scrollOffset.get() });
    if (!cell?.isDropTarget) return { opacity: 0 };
    return {
      opacity: 1,
      height: cell.height,
      transform: [{ translateX: cell.left }, { translateY: cell.top - scrollOffset.get() }],
    };
  });
  const blockStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: pointer.get().x - pointerOffset.x },
      { translateY: pointer.get().y - pointerOffset.y },
      { scale: 1.15 },
    ],
  }));

  const slotStyle = {
    position: 'absolute',
    width: layout.dayWidth,
    borderRadius: radii.chip,
  } as const;
  const fadeStyle = { height: SLOT_HEIGHT, backgroundColor: colors.surface, opacity: 0.75 };
  const raisedStyle = {
    backgroundColor: colors.primary,
    boxShadow: `0 6px 16px -4px ${colors.scrim}`,
  };
  return (
    <View aria-hidden testID="drag-layer" className="absolute inset-0 overflow-hidden">
      <Animated.View style={[slotStyle, fadeStyle, originStyle]} />
      <Animated.View
        style={[slotStyle, { borderWidth: 2, borderColor: colors.primary }, targetStyle]}
      />
      <Animated.View style={[slotStyle, raisedStyle, blockStyle]}>
        <ShiftBlock shift={drag.shift} color={drag.color} marker={null} timezone={timezone} />
      </Animated.View>
    </View>
  );
}
