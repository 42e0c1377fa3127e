import type { RosterWarning } from '@/api/generated';

export interface WarningGroup {
  /** The first warning of the group. */
  warning: RosterWarning;
  laterCount: number;
}

/** Merges the warnings of each unstaffed checklist, which otherwise repeat for every due time. */
export function groupWarnings(warnings: RosterWarning[]): WarningGroup[] {
  const groupsByKey = new Map<string | number, WarningGroup>();
  for (const [index, warning] of warnings.entries()) {
    const { checklistName, departmentId } = warning;
    const key = checklistName === null ? index : `${departmentId} ${checklistName}`;
    const group = groupsByKey.get(key);
    if (group) group.laterCount += 1;
    else groupsByKey.set(key, { warning, laterCount: 0 });
  }
  return [...groupsByKey.values()];
}
