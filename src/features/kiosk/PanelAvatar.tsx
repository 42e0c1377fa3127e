import type { KioskMember } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { useIsCompactHeight } from '@/components/useIsCompactHeight';

/** Omitted on a short screen, where the keypad needs the room. */
export function PanelAvatar({ member }: { member: KioskMember }) {
  if (useIsCompactHeight()) return null;
  return <Avatar name={member.displayName} color={member.departmentColor} size={56} />;
}
