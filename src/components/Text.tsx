import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { type ColorName, typography } from '@/theme/tokens';
import { useColorTokens } from '@/theme/useColorTokens';

type TextVariant = keyof typeof typography;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to `textMuted` for captions and overlines, otherwise `text`. */
  color?: ColorName;
  /** Equal-width digits, for timers and columns of numbers. */
  isTabular?: boolean;
}

const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

export function Text({ variant = 'body', color, isTabular, style, ...textProps }: TextProps) {
  const colors = useColorTokens();
  const defaultColor = variant === 'caption' || variant === 'overline' ? 'textMuted' : 'text';
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color ?? defaultColor] },
        isTabular && TABULAR_STYLE,
        style,
      ]}
    />
  );
}
