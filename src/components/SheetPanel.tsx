import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH } from '@/theme/tokens';

const ENTRY_OFFSET = 160;
const DISMISS_DISTANCE = 80;
const SLIDE_TIMING = { duration: 180 };

interface SheetPanelProps {
  header: ReactNode;
  onDragDown: () => void;
}

/** The surface of a BottomSheet: it slides in, and its header can be dragged down. */
export function SheetPanel({ header, onDragDown, children }: PropsWithChildren<SheetPanelProps>) {
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => offset.set(withTiming(0, SLIDE_TIMING)), [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0, SLIDE_TIMING));
      if (translationY > DISMISS_DISTANCE) onDragDown();
    });

  return (
    <Animated.View
      style={[{ width: '100%', maxWidth: MAX_CONTENT_WIDTH, flexShrink: 1 }, offsetStyle]}
    >
      <View className="shrink rounded-t-sheet bg-surface" style={{ paddingBottom: insets.bottom }}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View className="mt-2 h-1 w-9 self-center rounded-full bg-border" />
            {header}
          </View>
        </GestureDetector>
        {children}
      </View>
    </Animated.View>
  );
}
