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

/** The options of a department field. An archived department is offered only as `currentId`. */
export function useDepartmentOptions(currentId: string | null | undefined) {
  const { data: departments = [] } = useDepartments({ includeArchived: true });
  return departments
    .filter(({ id, archived }) => !archived || id === currentId)
    .map(({ id, name }) => ({ value: id, label: name }));
}
