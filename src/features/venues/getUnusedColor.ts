import type { DepartmentRead } from '@/api/generated';
import { departmentPalette, findNearestDepartmentColor } from '@/theme/departmentColors';

/** Returns the first palette colour that `departments` do not use, or the first if all are used. */
export function getUnusedColor(departments: DepartmentRead[]): string {
  const usedEntries = departments.map(({ color }) => findNearestDepartmentColor(color));
  const unusedEntry = departmentPalette.find((entry) => !usedEntries.includes(entry));
  return (unusedEntry ?? departmentPalette[0]).color;
}
