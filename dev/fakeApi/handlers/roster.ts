import type { MemberRead, RosterRange, ShiftCreate, ShiftRead } from '@/api/generated';
import {
  buildInterval,
  findOverlappingShift,
  getIntervalHours,
  moveShift,
} from '@/features/roster/shiftRules';
import { addDays, getDaysBetween, getWeekRange, listDates, toLocalDate } from '@/lib/dates';
import { isRoleAtLeast } from '@/store/activeVenue';

import { type FakeState, FRONT_OF_HOUSE_ID, KITCHEN_ID } from '../state';
import { findRecord, getRecord, type Handlers, Refusal } from '../types';
import { createAbsenceHandlers, createCoverHandlers } from './rosterRequests';

const DEFAULT_SHIFTS = [
  {
    memberId: 'member-staff',
    departmentId: KITCHEN_ID,
    startTime: '09:00',
    endTime: '17:00',
    roleLabel: 'Sous chef',
  },
  {
    memberId: 'member-supervisor',
    departmentId: KITCHEN_ID,
    startTime: '15:00',
    endTime: '23:00',
    roleLabel: 'Head chef',
  },
  {
    memberId: 'member-server',
    departmentId: FRONT_OF_HOUSE_ID,
    startTime: '17:00',
    endTime: '00:30',
    roleLabel: 'Server',
  },
];
const DEFAULT_WORKDAY_COUNT = 4;

function buildShift(state: FakeState, fields: ShiftCreate & Partial<ShiftRead>): ShiftRead {
  return {
    id: `shift-${state.shifts.length + 1}`,
    venueId: state.venue.id,
    roleLabel: '',
    note: '',
    status: 'draft',
    ...fields,
    date: toLocalDate(fields.start, state.venue.timezone),
    hours: getIntervalHours(fields),
  };
}

function listActiveShifts(state: FakeState): ShiftRead[] {
  return state.shifts.filter(({ status }) => status !== 'cancelled');
}

function rejectOverlap(state: FakeState, shift: ShiftRead): ShiftRead {
  if (!findOverlappingShift(shift, listActiveShifts(state))) return shift;
  throw new Refusal('SHIFT_OVERLAP', 'They already have a shift at that time.');
}

export function addShift(state: FakeState, fields: ShiftCreate & Partial<ShiftRead>): ShiftRead {
  const existingShift = findRecord(state.shifts, fields.id);
  if (existingShift) return existingShift;
  const shift = rejectOverlap(state, buildShift(state, fields));
  state.shifts.push(shift);
  return shift;
}

/** Publishes the usual shifts on the first days of the current week. */
function addDefaultShifts(state: FakeState): void {
  const { timezone, weekStartDay } = state.venue;
  const dates = listDates(getWeekRange(toLocalDate(new Date(), timezone), weekStartDay));
  for (const date of dates.slice(0, DEFAULT_WORKDAY_COUNT)) {
    for (const { startTime, endTime, ...fields } of DEFAULT_SHIFTS) {
      const interval = buildInterval(date, startTime, endTime, timezone);
      addShift(state, { ...fields, ...interval, status: 'published' });
    }
  }
}

function listShifts(state: FakeState, member: MemberRead, range: RosterRange): ShiftRead[] {
  return listActiveShifts(state)
    .filter(({ date }) => range.startDate <= date && date <= range.endDate)
    .filter(({ departmentId }) => departmentId === (range.departmentId ?? departmentId))
    .filter(({ status }) => status === 'published' || isRoleAtLeast(member.role, 'supervisor'))
    .sort((first, second) => Date.parse(first.start) - Date.parse(second.start));
}

export function createRosterHandlers(state: FakeState): Handlers<'roster'> {
  addDefaultShifts(state);

  function setDraftStatus(member: MemberRead, range: RosterRange, status: ShiftRead['status']) {
    return listShifts(state, member, range)
      .filter((shift) => shift.status === 'draft')
      .map((shift) => Object.assign(shift, { status }));
  }

  return {
    ...createAbsenceHandlers(state),
    ...createCoverHandlers(state),
    listShifts: ({ member, query }) => listShifts(state, member, query),
    getShift: ({ path }) => getRecord(state.shifts, path.shift_id),
    createShift: ({ body }) => addShift(state, body),
    createShifts: ({ body }) => body.shifts.map((fields) => addShift(state, fields)),
    updateShift({ path, body }) {
      const shift = getRecord(state.shifts, path.shift_id);
      const updatedShift = buildShift(state, Object.assign({ ...shift }, body));
      return Object.assign(shift, rejectOverlap(state, updatedShift));
    },
    cancelShift({ path }) {
      getRecord(state.shifts, path.shift_id).status = 'cancelled';
    },
    publishShifts: ({ member, body }) => setDraftStatus(member, body, 'published'),
    deleteDraftShifts({ member, query }) {
      setDraftStatus(member, query, 'cancelled');
    },
    copyWeek({ member, body: { sourceWeekStart, targetWeekStart, departmentId } }) {
      const range = {
        startDate: sourceWeekStart,
        endDate: addDays(sourceWeekStart, 6),
        departmentId,
      };
      const dayCount = getDaysBetween(sourceWeekStart, targetWeekStart);
      const copies = listShifts(state, member, range).map((shift) => {
        const target = { memberId: shift.memberId, date: addDays(shift.date, dayCount) };
        return moveShift(shift, target, state.venue.timezone);
      });
      const overlappingCopies = copies.filter((copy) =>
        findOverlappingShift(copy, listActiveShifts(state)),
      );
      for (const { id: _id, ...copy } of copies.filter(
        (shift) => !overlappingCopies.includes(shift),
      )) {
        addShift(state, { ...copy, status: 'draft' });
      }
      return {
        createdCount: copies.length - overlappingCopies.length,
        skipped: overlappingCopies.map((copy) => ({ ...copy, reason: 'overlap' })),
      };
    },
    getPlannedCost: () => ({ totalCost: 1316, byDay: [], memberIdsWithoutRate: [] }),
    listShiftPresets: () => DEFAULT_SHIFTS,
  };
}
