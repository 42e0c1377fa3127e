import { clsx } from 'clsx';
import { Pressable, StyleSheet } from 'react-native';
import { Badge } from 'react-native-paper';

import { type ColorName, typography } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';

const VARIANTS = {
  muted: { className: 'bg-surface-muted', color: 'text' },
  plain: { className: '', color: 'textMuted' },
  soft: { className: 'bg-primary-soft', color: 'primary' },
  primary: { className: 'bg-primary', color: 'onPrimary' },
  onBrand: { className: 'bg-scrim', color: 'onBrand' },
} satisfies Record<string, { className: string; color: ColorName }>;

const MAX_BADGE_COUNT = 99;

const styles = StyleSheet.create({
  badge: { ...typography.micro, lineHeight: 18, position: 'absolute', top: -4, right: -4 },
});

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'muted',
  badgeCount = 0,
  isDisabled = false,
}: IconButtonProps) {
  const { className, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      hitSlop={4}
      onPress={() => onPress()}
      className={clsx(
        'h-10 w-10 items-center justify-center rounded-full active:opacity-60',
        className,
        isDisabled && 'opacity-40',
      )}
    >
      <Icon name={icon} color={color} />
      {badgeCount > 0 && (
        <Badge size={18} allowFontScaling={false} style={styles.badge}>
          {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
        </Badge>
      )}
    </Pressable>
  );
}
