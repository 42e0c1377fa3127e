import { Avatar as PaperAvatar } from 'react-native-paper';

import { getColorForText, useDepartmentShades } from '@/theme/departmentColors';
import { fontFamilies } from '@/theme/tokens';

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
    <PaperAvatar.Text
      aria-hidden
      label={getInitials(name)}
      size={size}
      color={strong}
      maxFontSizeMultiplier={1}
      style={{ backgroundColor: soft }}
      labelStyle={{ fontFamily: fontFamilies.bold, fontSize: size * 0.35, lineHeight: size / 2 }}
    />
  );
}
