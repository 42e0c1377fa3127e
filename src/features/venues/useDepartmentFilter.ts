import { useState } from 'react';

/** The state of DepartmentChips. A selection applies only while its chip is shown. */
export function useDepartmentFilter(departments: readonly { id: string }[]) {
  const [selectedId, setDepartmentId] = useState<string>();
  const hasFilter = departments.length > 1;
  const isApplied = hasFilter && departments.some(({ id }) => id === selectedId);
  return { hasFilter, departmentId: isApplied ? selectedId : undefined, setDepartmentId };
}
