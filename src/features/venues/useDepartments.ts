import { useQuery } from '@tanstack/react-query';

import { listDepartmentsOptions } from '@/api/generated/@tanstack/react-query.gen';
import type { DepartmentRead } from '@/api/generated/types.gen';

const selectUnarchived = (departments: DepartmentRead[]) =>
  departments.filter((department) => !department.archived);

/** The active venue's departments by name. Pass `includeArchived` to label older records. */
export function useDepartments({ includeArchived = false } = {}) {
  return useQuery({
    ...listDepartmentsOptions(),
    select: includeArchived ? undefined : selectUnarchived,
  });
}
