import { clsx } from 'clsx';
import { Pressable } from 'react-native';

import { DepartmentDot } from './DepartmentDot';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** Defaults to `radio` when `isSelected` is given, otherwise `button`. */
  role?: 'button' | 'radio' | 'checkbox';
  icon?: IconName;
  /** A department's `#rrggbb`. */
  dotColor?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  role = isSelected === undefined ? 'button' : 'radio',
  icon,
  dotColor,
}: ChipProps) {
  const color = isSelected ? 'primary' : 'text';
  const iconName = role === 'checkbox' && isSelected ? 'checkmark' : icon;
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={4}
      onPress={() => onPress()}
      className={clsx(
        'min-h-9 max-w-[280px] flex-row items-center gap-1.5 rounded-chip border px-3 py-1.5 active:opacity-60',
        isSelected ? 'border-primary bg-primary-soft' : 'border-border bg-surface',
      )}
    >
      {iconName && <Icon name={iconName} size={16} color={color} />}
      {dotColor ? <DepartmentDot color={dotColor} /> : null}
      <Text variant="captionStrong" color={color} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}
