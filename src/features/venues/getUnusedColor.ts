import type { DepartmentRead } from '@/api/generated';
import { departmentPalette, findNearestDepartmentColor } from '@/theme/departmentColors';

/** Returns the colour at `index` among those that `departments` do not use, or else the first. */
export function getUnusedColor(departments: DepartmentRead[], index = 0): string {
  const usedEntries = departments.map(({ color }) => findNearestDepartmentColor(color));
  const unusedEntries = departmentPalette.filter((entry) => !usedEntries.includes(entry));
  return (unusedEntries[index] ?? departmentPalette[0]).color;
}
