import type {
  MemberRead,
  MemberTimesheet,
  PunchRead,
  TimesheetFlag,
  WorkSessionRead,
} from '@/api/generated';
import { type ClockSession, getClockState, getDurationMs } from '@/features/time_clock/clockState';
import { getWeekStart } from '@/lib/dates';
import { roundDecimal } from '@/lib/numbers';
import { isRoleAtLeast } from '@/store/activeVenue';
import { millisecondsInMinute } from 'date-fns/constants';

import type { FakeState } from '../state';
import { getRecord, type Handlers } from '../types';
import { getSessionHours, listWorkSessions } from './time_clock';

const HOURLY_RATE = 15;

function describeSession(
  session: ClockSession<PunchRead>,
  hourlyRate: number | null,
): WorkSessionRead {
  const { clockIn, lastPunch, punches } = session;
  const hours = getSessionHours(session);
  const editReason = punches.find(({ source }) => source === 'edit')?.editReason ?? null;
  const flags: TimesheetFlag[] = editReason ? ['edited'] : [];
  if (hours === null) {
    flags.unshift(getClockState(session, Date.now()) === 'off' ? 'missing_clock_out' : 'on_shift');
  }
  return {
    id: clockIn.id,
    workDate: clockIn.workDate,
    clockInAt: clockIn.effectiveAt,
    clockOutAt: hours === null ? null : lastPunch.effectiveAt,
    breakMinutes: Math.round(getDurationMs(session, 'on_break', Date.now()) / millisecondsInMinute),
    hours,
    overtimeHours: 0,
    hourlyRate,
    cost: hours === null || hourlyRate === null ? null : roundDecimal(hours * hourlyRate, 2),
    shiftStart: null,
    shiftEnd: null,
    departmentId: null,
    editReason,
    flags,
  };
}

export function createTimesheetsHandlers(state: FakeState): Handlers<'timesheets'> {
  const approvedIds = new Set<string>();
  const getTimesheetId = (memberId: string, weekStart: string) => `${memberId}:${weekStart}`;

  function buildTimesheet(
    caller: MemberRead,
    memberId: string,
    weekStart: string,
  ): MemberTimesheet {
    const id = getTimesheetId(memberId, weekStart);
    const isManager = isRoleAtLeast(caller.role, 'manager');
    const isInWeek = ({ workDate }: PunchRead) =>
      getWeekStart(workDate, state.venue.weekStartDay) === weekStart;
    const sessions = listWorkSessions(state, memberId).filter(({ clockIn }) => isInWeek(clockIn));
    const workSessions = sessions.map((session) =>
      describeSession(session, isManager ? HOURLY_RATE : null),
    );
    const sumField = (field: 'hours' | 'breakMinutes' | 'cost') =>
      roundDecimal(
        workSessions.reduce((total, session) => total + (session[field] ?? 0), 0),
        2,
      );
    const punches = state.punches.filter((punch) => punch.memberId === memberId && isInWeek(punch));
    const flags = new Set(workSessions.flatMap((session) => session.flags));
    if (punches.some(({ reviewStatus }) => reviewStatus === 'pending'))
      flags.add('pending_request');

    return {
      id,
      memberId,
      displayName: getRecord(state.members, memberId).displayName,
      weekStart,
      status: approvedIds.has(id) ? 'approved' : 'open',
      hours: sumField('hours'),
      regularHours: sumField('hours'),
      overtimeHours: 0,
      rosteredHours: 0,
      breakMinutes: sumField('breakMinutes'),
      cost: isManager ? sumField('cost') : null,
      flags: [...flags],
      isReadyToApprove:
        sessions.length > 0 &&
        !approvedIds.has(id) &&
        [...flags].every((flag) => flag === 'edited'),
      workSessionCount: workSessions.length,
      missedShiftCount: 0,
      workSessions,
      punches: punches.map((punch) => ({
        ...punch,
        workSessionId:
          sessions.find((session) => session.punches.includes(punch))?.clockIn.id ?? null,
        editedByName: punch.editedBy && getRecord(state.members, punch.editedBy).displayName,
        replacedEffectiveAt:
          punch.replacedPunchId && getRecord(state.punches, punch.replacedPunchId).effectiveAt,
      })),
      missedShifts: [],
      canCorrect: isManager || caller.id !== memberId,
    };
  }

  return {
    listTimesheets: ({ query, member }) =>
      state.members
        .map(({ id }) => buildTimesheet(member, id, query.weekStart))
        .filter(({ punches }) => punches.length > 0),
    getMemberTimesheet: ({ path, query, member }) =>
      buildTimesheet(member, path.member_id, query.weekStart),
    approveTimesheets: ({ body, member }) =>
      body.timesheets.map(({ memberId }) => {
        approvedIds.add(getTimesheetId(memberId, body.weekStart));
        return buildTimesheet(member, memberId, body.weekStart);
      }),
    reopenTimesheet: ({ body }) =>
      void approvedIds.delete(getTimesheetId(body.memberId, body.weekStart)),
    exportTimesheets: () => 'Name,Hours\r\nAmara Okafor,8.00\r\n',
  };
}
