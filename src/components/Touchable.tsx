import { clsx } from 'clsx';
import type { PropsWithChildren } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

interface TouchableProps extends AccessibilityProps {
  /** Without it the content is drawn as a plain view. */
  onPress?: () => void;
  isDisabled?: boolean;
  /** Shape, background and position. */
  className?: string;
  /** Padding and layout of the children. */
  contentClassName?: string;
  /**
   * Stops the content from growing to fill the shape. Required where a column does not stretch the
   * shape's width, as with `items-center`: Yoga then grows it to the column's available height.
   */
  isContentSized?: boolean;
}

const styles = StyleSheet.create({ ripple: { flexGrow: 1 } });

/** Paper's pressed feedback, clipped to a shape given in Tailwind classes. */
export function Touchable({
  onPress,
  isDisabled,
  className,
  contentClassName,
  isContentSized = false,
  children,
  ...pressableProps
}: PropsWithChildren<TouchableProps>) {
  const content = (
    <View className={clsx(!isContentSized && 'grow', contentClassName)}>{children}</View>
  );
  return (
    <View className={clsx('overflow-hidden', className)}>
      {onPress ? (
        <TouchableRipple
          role="button"
          {...pressableProps}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={isContentSized ? undefined : styles.ripple}
        >
          {content}
        </TouchableRipple>
      ) : (
        content
      )}
    </View>
  );
}
