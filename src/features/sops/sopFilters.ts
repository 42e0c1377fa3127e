import type { DepartmentRead, MemberRead, SopRead } from '@/api/generated';
import { matchesSearch } from '@/lib/search';

/** `all`, `unread`, `archived` or a department's id. */
export type SopFilter = string;

/** True if `sop` applies to `member`, who has not confirmed its version. */
export function isUnread(sop: SopRead, member: MemberRead): boolean {
  const isApplicable = sop.departmentId === null || member.departmentIds.includes(sop.departmentId);
  return isApplicable && !sop.archived && sop.acknowledgedAt === null;
}

function matchesFilter(sop: SopRead, filter: SopFilter, member: MemberRead): boolean {
  if (filter === 'archived') return sop.archived;
  if (filter === 'unread') return isUnread(sop, member);
  return !sop.archived && (filter === 'all' || sop.departmentId === filter);
}

export function filterSops(
  sops: SopRead[],
  filter: SopFilter,
  searchText: string,
  member: MemberRead,
): SopRead[] {
  return sops
    .filter((sop) => matchesFilter(sop, filter, member))
    .filter(({ title, steps }) =>
      matchesSearch(searchText, title, ...steps.map(({ text }) => text)),
    )
    .sort((left, right) => left.title.localeCompare(right.title));
}

/** Orders the groups: the member's departments, the whole venue, then the other departments. */
export function groupSops(sops: SopRead[], departments: DepartmentRead[], member: MemberRead) {
  const isOwnDepartment = ({ id }: DepartmentRead) => member.departmentIds.includes(id);
  const findDepartment = (sop: SopRead) => departments.find(({ id }) => id === sop.departmentId);
  return [
    ...departments.filter(isOwnDepartment),
    undefined,
    ...departments.filter((department) => !isOwnDepartment(department)),
  ].map((department) => ({
    department,
    items: sops.filter((sop) => findDepartment(sop) === department),
  }));
}
