import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { playHaptic } from '@/lib/haptics';
import { radii } from '@/theme/tokens';
import { useColorTokens } from '@/theme/useColorTokens';

import { Card } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ReorderCardProps {
  label: string;
  actions: ReactNode;
  isFirst: boolean;
  isLast: boolean;
  onMeasure: (height: number) => void;
  onStep: (offset: -1 | 1) => void;
  onDrop: (distance: number) => void;
}

export function ReorderCard({
  label,
  actions,
  isFirst,
  isLast,
  onMeasure,
  onStep,
  onDrop,
  children,
}: PropsWithChildren<ReorderCardProps>) {
  const { t } = useTranslation();
  const colors = useColorTokens();
  const [isDragging, setIsDragging] = useState(false);
  const distance = useSharedValue(0);
  const distanceStyle = useAnimatedStyle(() => ({ transform: [{ translateY: distance.get() }] }));
  const raisedStyle = {
    zIndex: 1,
    borderRadius: radii.card,
    boxShadow: `0 8px 24px -8px ${colors.scrim}`,
  };

  const dragGesture = Gesture.Pan()
    .withTestId(`reorder:${label}`)
    .runOnJS(true)
    .minDistance(2)
    .onStart(() => {
      playHaptic('selection');
      setIsDragging(true);
    })
    .onUpdate(({ translationY }) => distance.set(translationY))
    .onEnd(({ translationY }, isCompleted) => isCompleted && onDrop(translationY))
    .onFinalize(() => {
      distance.set(0);
      setIsDragging(false);
    });

  return (
    <Animated.View
      style={[distanceStyle, isDragging && raisedStyle]}
      onLayout={(event) => onMeasure(event.nativeEvent.layout.height)}
    >
      <Card tone={isDragging ? 'primary' : 'neutral'} contentClassName="">
        <View className="flex-row items-center gap-1 pr-1.5 pt-1">
          <GestureDetector gesture={dragGesture}>
            <View
              collapsable={false}
              testID="reorder-handle"
              className="h-11 w-11 items-center justify-center"
            >
              <Icon name="reorder-three" size={24} color="textMuted" />
            </View>
          </GestureDetector>
          <Text variant="label" className="flex-1 py-1">
            {label}
          </Text>
          <IconButton
            variant="plain"
            icon="arrow-up"
            label={t('reorder.moveUp', { label })}
            isDisabled={isFirst}
            onPress={() => onStep(-1)}
          />
          <IconButton
            variant="plain"
            icon="arrow-down"
            label={t('reorder.moveDown', { label })}
            isDisabled={isLast}
            onPress={() => onStep(1)}
          />
          {actions}
        </View>
        <View className="gap-3 px-3.5 pb-3.5 pt-1">{children}</View>
      </Card>
    </Animated.View>
  );
}
