import type { TeamMemberRead } from '@/api/generated';
import { useActiveVenue, useHasRole } from '@/store/activeVenue';

/** A manager opens any member's timesheet, and a supervisor those of their departments. */
export function useCanOpenTimesheet(): (member: TeamMemberRead) => boolean {
  const ownDepartmentIds = useActiveVenue().member.departmentIds;
  const isManager = useHasRole('manager');
  return ({ departmentIds }) =>
    isManager || departmentIds.some((id) => ownDepartmentIds.includes(id));
}
