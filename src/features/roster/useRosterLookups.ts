import { useTranslation } from 'react-i18next';

import { useMembers } from '@/features/team/useMembers';
import { useDepartments } from '@/features/venues/useDepartments';
import { useActiveVenue, useHasRole } from '@/store/activeVenue';

/** Resolves the ids in shifts, and the departments whose shifts the user may edit. */
export function useRosterLookups() {
  const { t } = useTranslation('roster');
  const { member, role } = useActiveVenue();
  const isManager = useHasRole('manager');
  const { data: members } = useMembers({ includeInactive: true });
  const { data: departments = [] } = useDepartments({ includeArchived: true });

  function getMemberName(memberId: string | null): string {
    if (memberId === null) return t('openShift');
    if (!members) return t('unknownMember');
    return members.find(({ id }) => id === memberId)?.displayName ?? t('formerMember');
  }

  function canEditDepartment(departmentId: string): boolean {
    return isManager || (role === 'supervisor' && member.departmentIds.includes(departmentId));
  }

  return {
    getMemberName,
    getDepartment: (departmentId: string) => departments.find(({ id }) => id === departmentId),
    canEditDepartment,
    editableDepartments: departments.filter(
      ({ id, archived }) => !archived && canEditDepartment(id),
    ),
  };
}
