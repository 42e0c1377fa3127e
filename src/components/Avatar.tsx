import { View } from 'react-native';

import { getColorForText, useDepartmentShades } from '@/theme/departmentColors';

import { Text } from './Text';

interface AvatarProps {
  name: string;
  /** A department's `#rrggbb`; derived from `name` when absent. */
  color?: string | null;
  size?: number;
}

function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map(([initial]) => initial);
  return [initials[0], initials.length > 1 ? initials.at(-1) : ''].join('').toUpperCase();
}

export function Avatar({ name, color, size = 38 }: AvatarProps) {
  const { soft, strong } = useDepartmentShades(color ?? getColorForText(name));
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: soft }}
    >
      <Text
        variant="heading"
        allowFontScaling={false}
        style={{ color: strong, fontSize: size * 0.35, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
