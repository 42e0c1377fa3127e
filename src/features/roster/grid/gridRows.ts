import type { DepartmentRead, MemberRead, ShiftRead } from '@/api/generated';
import { i18n } from '@/i18n';
import { groupBy } from '@/lib/collections';

import { sumHours } from '../shiftRules';
import { buildCells, type GridCell, type GridWeek } from './gridCells';

export interface HeadingRow {
  kind: 'heading';
  key: string;
  title: string;
  color: string | undefined;
  hours: number;
}

export interface MemberRow {
  kind: 'member';
  key: string;
  /** Null for a department's row of open shifts. */
  memberId: string | null;
  /** The section's department. */
  departmentId: string | undefined;
  memberDepartmentIds: string[];
  name: string;
  /** The name for a narrow column, in one or two lines. */
  nameLines: string[];
  /** False for open shifts and for a removed member. */
  hasProfile: boolean;
  hours: number;
  isAssignable: boolean;
  cells: GridCell[];
}

export type GridRow = HeadingRow | MemberRow;

type GridMember = Pick<MemberRead, 'id' | 'displayName' | 'departmentIds' | 'active'>;

interface GridOptions {
  /** Keeps only this department's section. */
  departmentId: string | undefined;
  /** Keeps members who have no shifts, so that they can be given some. */
  includesUnscheduledMembers: boolean;
}

/** A removed member has left the team list, while their past shifts remain. */
function listFormerMembers(
  week: GridWeek,
  shiftsByMember: Map<string | null, ShiftRead[]>,
): GridMember[] {
  const displayName = i18n.t('roster:formerMember');
  return [...shiftsByMember].flatMap(([id, shifts]) => {
    if (id === null || week.members.some((member) => member.id === id)) return [];
    const departmentIds = shifts.map(({ departmentId }) => departmentId);
    return { id, displayName, departmentIds, active: false };
  });
}

/** Returns the first name, followed by the last name unless the first is unique in `team`. */
function getNameLines({ id, displayName }: GridMember, team: GridMember[]): string[] {
  const [firstName = displayName, ...otherNames] = displayName.split(/\s+/);
  const namesakes = team.filter((other) => `${other.displayName} `.startsWith(`${firstName} `));
  const isUnique = namesakes.length === 1 && namesakes[0]?.id === id;
  return isUnique ? [firstName] : [firstName, ...otherNames.slice(-1)];
}

function buildSection(
  week: GridWeek,
  department: DepartmentRead | undefined,
  members: GridMember[],
  shiftsByMember: Map<string | null, ShiftRead[]>,
): GridRow[] {
  const sectionKey = department?.id ?? 'none';
  const buildRow = (member: GridMember | null, shifts: ShiftRead[]): MemberRow => ({
    kind: 'member',
    key: member?.id ?? `open:${sectionKey}`,
    memberId: member?.id ?? null,
    departmentId: department?.id,
    memberDepartmentIds: member?.departmentIds ?? [],
    name: member?.displayName ?? i18n.t('roster:openShift'),
    nameLines: member
      ? getNameLines(member, week.members)
      : i18n.t('roster:grid.openShifts').split(' '),
    hasProfile: week.members.some(({ id }) => id === member?.id),
    hours: sumHours(shifts),
    isAssignable: member?.active ?? true,
    cells: buildCells(week, member?.id ?? null, shifts),
  });

  const rows = members.map((member) => buildRow(member, shiftsByMember.get(member.id) ?? []));
  const openShifts = shiftsByMember.get(null)?.filter((shift) => shift.departmentId === sectionKey);
  if (openShifts?.length) rows.unshift(buildRow(null, openShifts));
  if (rows.length === 0) return [];
  const title = department?.name ?? i18n.t('roster:grid.noDepartment');
  const hours = sumHours(week.shifts.filter((shift) => shift.departmentId === sectionKey));
  return [{ kind: 'heading', key: sectionKey, title, color: department?.color, hours }, ...rows];
}

/** Lists each member once, under the first of their departments or under the chosen one. */
export function buildGridRows(week: GridWeek, options: GridOptions): GridRow[] {
  const { departmentId, includesUnscheduledMembers } = options;
  const shiftsByMember = groupBy(week.shifts, ({ memberId }) => memberId);
  const members = [...week.members, ...listFormerMembers(week, shiftsByMember)].filter(
    ({ id, active }) => shiftsByMember.has(id) || (includesUnscheduledMembers && active),
  );

  function isInSection(member: GridMember, sectionId: string | undefined): boolean {
    if (!departmentId) return member.departmentIds[0] === sectionId;
    const shifts = shiftsByMember.get(member.id) ?? [];
    return (
      member.departmentIds.includes(departmentId) ||
      shifts.some((shift) => shift.departmentId === departmentId)
    );
  }

  const departments = departmentId
    ? week.departments.filter(({ id }) => id === departmentId)
    : [...week.departments, undefined];
  return departments.flatMap((department) => {
    const sectionMembers = members.filter((member) => isInSection(member, department?.id));
    return buildSection(week, department, sectionMembers, shiftsByMember);
  });
}
