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

/** The departments that a form offers. An archived one is included only if in `currentIds`. */
export function useSelectableDepartments(currentIds: readonly (string | null | undefined)[]) {
  return useQuery({
    ...listDepartmentsOptions(),
    select: (departments) =>
      departments.filter(({ id, archived }) => !archived || currentIds.includes(id)),
  });
}

/** Returns the `options` and `optionsQuery` of a department dropdown whose value is `currentId`. */
export function useDepartmentOptions(currentId: string | null | undefined) {
  const optionsQuery = useSelectableDepartments([currentId]);
  const options = (optionsQuery.data ?? []).map(({ id, name }) => ({ value: id, label: name }));
  return { options, optionsQuery };
}
