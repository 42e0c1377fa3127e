import { clsx } from 'clsx';
import type { PropsWithChildren } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

export interface TouchableProps extends AccessibilityProps {
  /** Without it the content is drawn as a plain view. */
  onPress?: () => void;
  onLongPress?: () => void;
  isDisabled?: boolean;
  /** Shape, background and position. */
  className?: string;
  /** Padding and layout of the children. */
  contentClassName?: string;
  testID?: string;
}

const styles = StyleSheet.create({ ripple: { flexGrow: 1 } });

/** Paper's pressed feedback, clipped to a shape given in Tailwind classes. */
export function Touchable({
  onPress,
  isDisabled,
  className,
  contentClassName,
  children,
  ...pressableProps
}: PropsWithChildren<TouchableProps>) {
  const content = <View className={clsx('grow', contentClassName)}>{children}</View>;
  return (
    <View
      className={clsx('overflow-hidden', className)}
      testID={onPress ? undefined : pressableProps.testID}
    >
      {onPress ? (
        <TouchableRipple
          role="button"
          {...pressableProps}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={styles.ripple}
        >
          {content}
        </TouchableRipple>
      ) : (
        content
      )}
    </View>
  );
}
