import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import type { ColorName } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  muted: { className: 'bg-surface-muted', color: 'text' },
  plain: { className: '', color: 'textMuted' },
  soft: { className: 'bg-primary-soft', color: 'primary' },
  primary: { className: 'bg-primary', color: 'onPrimary' },
  onBrand: { className: 'bg-scrim', color: 'onBrand' },
} satisfies Record<string, { className: string; color: ColorName }>;

const MAX_BADGE_COUNT = 99;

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
        <View className="absolute -right-1 -top-1 h-[18px] min-w-[18px] items-center justify-center rounded-full bg-danger px-1">
          <Text variant="micro" color="onPrimary" allowFontScaling={false}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
