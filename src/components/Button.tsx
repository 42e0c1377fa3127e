import { clsx } from 'clsx';
import { ActivityIndicator } from 'react-native-paper';

import type { ColorName } from '@/theme/tokens';
import { useColorTokens } from '@/theme/useColorTokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'onPrimary' },
  secondary: { className: 'border border-border bg-surface', color: 'text' },
  soft: { className: 'bg-primary-soft', color: 'primary' },
  danger: { className: 'bg-danger-soft', color: 'danger' },
  text: { className: '', color: 'primary' },
  /** Looks unavailable but takes a tap, so that the screen can say why. */
  muted: { className: 'bg-surface-muted', color: 'textMuted' },
  onBrand: { className: 'bg-on-brand', color: 'brand' },
  onBrandText: { className: '', color: 'onBrandMuted' },
  onBrandOutline: { className: 'border border-on-brand-muted', color: 'onBrand' },
} satisfies Record<string, { className: string; color: ColorName }>;

export type ButtonVariant = keyof typeof VARIANTS;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'small' | 'regular';
  icon?: IconName;
  /** Shows a spinner and ignores taps. */
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  className,
}: ButtonProps) {
  const colors = useColorTokens();
  const { className: variantClassName, color } = VARIANTS[isDisabled ? 'muted' : variant];
  const isSmall = size === 'small';
  return (
    <Touchable
      onPress={onPress}
      isDisabled={isDisabled || isLoading}
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      isContentSized
      className={clsx('justify-center rounded-control', variantClassName, className)}
      contentClassName={clsx(
        'flex-row items-center justify-center gap-2 py-2',
        isSmall ? 'min-h-11 px-3' : 'min-h-[52px] px-4',
        // An outlined button is as high as a filled one.
        variantClassName.includes('border') && '-my-px',
      )}
    >
      {isLoading && <ActivityIndicator size={18} color={colors[color]} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} size={isSmall ? 18 : 20} color={color} />}
      <Text variant={isSmall ? 'label' : 'button'} color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
