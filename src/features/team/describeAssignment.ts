import type { DepartmentRead } from '@/api/generated';
import { i18n } from '@/i18n';
import { joinDetails } from '@/lib/joinDetails';

import type { AssignmentValues } from './schemas';

export function filterDepartments(departments: DepartmentRead[], departmentIds: string[]) {
  return departments.filter(({ id }) => departmentIds.includes(id));
}

/** Returns "Supervisor · Kitchen, Bar" for a member or an invite. */
export function describeAssignment(
  { role, departmentIds }: AssignmentValues,
  departments: DepartmentRead[],
): string {
  const names = filterDepartments(departments, departmentIds).map(({ name }) => name);
  return joinDetails(i18n.t(`roles.${role}`), names.join(', '));
}
