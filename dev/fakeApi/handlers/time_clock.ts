import type { MemberRead, PunchCreate, PunchRead } from '@/api/generated';
import {
  type ClockSession,
  getClockState,
  getDurationMs,
  getRefusalCode,
  isHeld,
  splitIntoSessions,
} from '@/features/time_clock/clockState';
import { i18n } from '@/i18n';
import { getWeekStart, toLocalDate, toLocalTime } from '@/lib/dates';
import { roundDecimal } from '@/lib/numbers';
import { isRoleAtLeast } from '@/store/activeVenue';
import { millisecondsInHour } from 'date-fns/constants';

import type { FakeState } from '../state';
import { getRecord, type Handlers, Refusal } from '../types';
import { addRequest, decideRequest } from './approvals';

type NewPunch = Pick<PunchRead, 'memberId' | 'type' | 'effectiveAt'> & Partial<PunchRead>;

export function addPunch(state: FakeState, fields: NewPunch): PunchRead {
  const punch: PunchRead = {
    id: `punch-${state.punches.length + 1}`,
    venueId: state.venue.id,
    shiftId: null,
    source: 'self',
    at: new Date().toISOString(),
    deviceAt: fields.effectiveAt,
    workDate: toLocalDate(fields.effectiveAt, state.venue.timezone),
    syncState: 'synced',
    isUnscheduled: fields.type === 'in',
    isEarly: false,
    isSyncedLate: false,
    reviewStatus: null,
    requestId: null,
    replacedPunchId: null,
    isVoid: false,
    editedBy: null,
    editReason: null,
    ...fields,
  };
  state.punches.push(punch);
  return punch;
}

/** Returns the counted and the held punches in sequence, as the server's `GET /clock` does. */
export function listClockPunches(state: FakeState, memberId: string): PunchRead[] {
  const punches = state.punches.filter(
    ({ memberId: ownerId, reviewStatus, source }) =>
      ownerId === memberId &&
      ((reviewStatus ?? 'approved') === 'approved' ||
        (reviewStatus === 'pending' && source !== 'edit')),
  );
  return punches
    .filter(({ id, isVoid }) => !isVoid && !punches.some((edit) => edit.replacedPunchId === id))
    .sort((left, right) => Date.parse(left.effectiveAt) - Date.parse(right.effectiveAt));
}

export function listWorkSessions(state: FakeState, memberId: string): ClockSession<PunchRead>[] {
  return splitIntoSessions(listClockPunches(state, memberId).filter((punch) => !isHeld(punch)));
}

export function getSessionHours(session: ClockSession): number | null {
  if (session.lastPunch.type !== 'out') return null;
  return roundDecimal(getDurationMs(session, 'on_shift', Date.now()) / millisecondsInHour, 2);
}

export function createTimeClockHandlers(state: FakeState): Handlers<'time_clock'> {
  function requestPunchReview(member: MemberRead, punches: PunchRead[]) {
    const [punch] = punches;
    if (!punch) return;
    const request = addRequest(state, {
      kind: punch.source === 'edit' ? 'punch_correction' : 'late_punch',
      member,
      subjectId: punch.id,
      workDate: punch.workDate,
      summary: `${i18n.t(`time_clock:punches.${punch.type}`)} ${toLocalTime(punch.effectiveAt, state.venue.timezone)}`,
      note: punch.editReason ?? '',
    });
    for (const pendingPunch of punches)
      Object.assign(pendingPunch, { reviewStatus: 'pending', requestId: request.id });
  }

  function recordPunch(member: MemberRead, body: PunchCreate) {
    const { id, type, deviceAt } = body;
    const existingPunch = state.punches.find((punch) => punch.id === id);
    if (existingPunch) return existingPunch;

    const session = splitIntoSessions(listClockPunches(state, member.id)).at(-1);
    const clockState = getClockState(session, Date.parse(deviceAt));
    const code = getRefusalCode(clockState, type);
    const needsReview = code !== null && body.clockedInElsewhere;
    if (code && !needsReview) throw new Refusal(code, i18n.t(`time_clock:refusals.${code}`));

    const punch = addPunch(state, { id, type, memberId: member.id, effectiveAt: deviceAt });
    const followsHeldPunch = type !== 'in' && session && isHeld(session.lastPunch);
    if (needsReview || followsHeldPunch) requestPunchReview(member, [punch]);
    return punch;
  }

  const editsByCorrectionId = new Map<string, PunchRead[]>();

  return {
    createPunch: ({ body, member }) => recordPunch(member, body),
    correctPunches({ body, member }) {
      const existingEdits = body.id && editsByCorrectionId.get(body.id);
      if (existingEdits) return existingEdits;
      const edits = body.changes.map(({ type, punchId, effectiveAt }) =>
        addPunch(state, {
          type,
          memberId: body.memberId,
          effectiveAt: effectiveAt ?? getRecord(state.punches, punchId ?? '').effectiveAt,
          source: 'edit',
          replacedPunchId: punchId ?? null,
          isVoid: !effectiveAt,
          editedBy: member.id,
          editReason: body.reason,
        }),
      );
      const isRequest = body.memberId === member.id && !isRoleAtLeast(member.role, 'manager');
      if (isRequest) requestPunchReview(member, edits);
      if (body.id) editsByCorrectionId.set(body.id, edits);
      return edits;
    },
    decidePunchRequest({ path, body, member }) {
      const request = decideRequest(state, path.request_id, body, member);
      for (const punch of state.punches) {
        if (punch.requestId === request.id) punch.reviewStatus = request.status;
      }
      return request;
    },
    getClockStatus({ member }) {
      const { timezone, weekStartDay } = state.venue;
      const weekStart = getWeekStart(toLocalDate(Date.now(), timezone), weekStartDay);
      const sessions = listWorkSessions(state, member.id);
      const punches = listClockPunches(state, member.id);
      return {
        state: getClockState(splitIntoSessions(punches).at(-1), Date.now()),
        punches,
        shifts: [],
        weekHours: sessions
          .filter(({ clockIn }) => clockIn.workDate >= weekStart)
          .reduce((total, session) => total + (getSessionHours(session) ?? 0), 0),
      };
    },
  };
}
