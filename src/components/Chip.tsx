import { clsx } from 'clsx';
import { use, useEffect, useState } from 'react';
import { type LayoutRectangle, Pressable } from 'react-native';

import { CenterChipContext } from './ChipRow';
import { DepartmentDot } from './DepartmentDot';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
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
  const centerChip = use(CenterChipContext);
  const [layout, setLayout] = useState<LayoutRectangle>();

  useEffect(() => {
    if (isSelected && role === 'radio' && layout) centerChip?.(layout);
  }, [centerChip, isSelected, layout, role]);

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={4}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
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
