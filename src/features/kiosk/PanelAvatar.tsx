import { useWindowDimensions } from 'react-native';

import type { KioskMember } from '@/api/generated';
import { Avatar } from '@/components/Avatar';

const MIN_WINDOW_HEIGHT = 720;

/** Omitted on a short screen, where the keypad needs the room. */
export function PanelAvatar({ member }: { member: KioskMember }) {
  if (useWindowDimensions().height < MIN_WINDOW_HEIGHT) return null;
  return <Avatar name={member.displayName} color={member.departmentColor} size={56} />;
}
