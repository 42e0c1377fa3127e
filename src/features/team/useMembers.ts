import { useQuery } from '@tanstack/react-query';

import { listMembersOptions } from '@/api/generated/@tanstack/react-query.gen';
import type { TeamMemberRead } from '@/api/generated/types.gen';

const selectActive = (members: TeamMemberRead[]) => members.filter((member) => member.active);

/** The active venue's members by name. Deactivated ones are omitted unless `includeInactive`. */
export function useMembers({ includeInactive = false } = {}) {
  return useQuery({ ...listMembersOptions(), select: includeInactive ? undefined : selectActive });
}
