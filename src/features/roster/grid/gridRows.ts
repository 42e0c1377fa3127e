import type { DepartmentRead, MemberRead, ShiftRead } from '@/api/generated';
import { i18n } from '@/i18n';
import { groupBy } from '@/lib/collections';
import { getWeekday, listDates, type LocalDate } from '@/lib/dates';

import { isOnTimeOff, sumHours } from '../shiftRules';
import type { RosterWeek } from '../useRosterWeek';

export interface GridShift {
  shift: ShiftRead;
  color: string | undefined;
}

export interface GridCell {
  date: LocalDate;
  shifts: GridShift[];
  timeOff: 'approved' | 'pending' | null;
  isUnavailable: boolean;
}

export interface HeadingRow {
  kind: 'heading';
  key: string;
  title: string;
  color: string | undefined;
}

export interface MemberRow {
  kind: 'member';
  key: string;
  /** Null for a department's row of open shifts. */
  memberId: string | null;
  departmentId: string | undefined;
  name: string;
  shortName: string;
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
  week: RosterWeek,
  shiftsByMember: Map<string | null, ShiftRead[]>,
): GridMember[] {
  const displayName = i18n.t('roster:formerMember');
  return [...shiftsByMember].flatMap(([id, shifts]) => {
    if (id === null || week.members.some((member) => member.id === id)) return [];
    const departmentIds = shifts.map(({ departmentId }) => departmentId);
    return { id, displayName, departmentIds, active: false };
  });
}

function buildCells(week: RosterWeek, memberId: string | null, shifts: ShiftRead[]): GridCell[] {
  const timeOff = week.timeOff.filter((period) => period.memberId === memberId);
  const unavailability = week.unavailability.filter((period) => period.memberId === memberId);
  return listDates(week.range).map((date) => {
    const period = timeOff.find((candidate) => isOnTimeOff(candidate, date));
    const timeOffStatus = period?.reviewStatus === 'approved' ? 'approved' : 'pending';
    return {
      date,
      shifts: shifts
        .filter((shift) => shift.date === date)
        .map((shift) => ({
          shift,
          color: week.departments.find(({ id }) => id === shift.departmentId)?.color,
        })),
      timeOff: period ? timeOffStatus : null,
      isUnavailable: unavailability.some(({ weekday }) => weekday === getWeekday(date)),
    };
  });
}

/** Returns the first name, with the last initial when another member shares it. */
function getShortName({ id, displayName }: GridMember, members: GridMember[]): string {
  const [firstName = displayName, ...otherNames] = displayName.split(/\s+/);
  const isShared = members.some(
    (other) => other.id !== id && other.displayName.startsWith(`${firstName} `),
  );
  const [initial = ''] = otherNames.at(-1) ?? '';
  return isShared ? `${firstName} ${initial}`.trim() : firstName;
}

function buildSection(
  week: RosterWeek,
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
    name: member?.displayName ?? i18n.t('roster:openShift'),
    shortName: member ? getShortName(member, week.members) : i18n.t('roster:grid.open'),
    hours: sumHours(shifts),
    isAssignable: member?.active ?? true,
    cells: buildCells(week, member?.id ?? null, shifts),
  });

  const rows = members.map((member) => buildRow(member, shiftsByMember.get(member.id) ?? []));
  const openShifts = shiftsByMember.get(null)?.filter((shift) => shift.departmentId === sectionKey);
  if (openShifts?.length) rows.unshift(buildRow(null, openShifts));
  if (rows.length === 0) return [];
  const title = department?.name ?? i18n.t('roster:grid.noDepartment');
  return [{ kind: 'heading', key: sectionKey, title, color: department?.color }, ...rows];
}

/** Lists each member once, under the first of their departments or under the chosen one. */
export function buildGridRows(week: RosterWeek, options: GridOptions): GridRow[] {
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
