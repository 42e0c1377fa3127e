import { Avatar } from '@/components/Avatar';
import { useDepartments } from '@/features/venues/useDepartments';

import { useMembers } from './useMembers';

interface MemberAvatarProps {
  memberId: string;
  name: string;
  size?: number;
}

/** An Avatar in the colour of the member's first department, the same on every screen. */
export function MemberAvatar({ memberId, ...avatarProps }: MemberAvatarProps) {
  const member = useMembers({ includeInactive: true }).data?.find(({ id }) => id === memberId);
  const { data: departments } = useDepartments({ includeArchived: true });
  const department = departments?.find(({ id }) => id === member?.departmentIds[0]);
  return <Avatar {...avatarProps} color={department?.color} />;
}
