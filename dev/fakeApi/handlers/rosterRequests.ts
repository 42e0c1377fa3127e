import type { MemberRead, ShiftRead, TimeOffRead, UnavailabilityRead } from '@/api/generated';
import { formatShiftTime } from '@/features/roster/rosterFormat';
import { isUpcoming } from '@/features/roster/shiftRules';
import { formatDateRange } from '@/lib/dateFormat';
import { isRoleAtLeast } from '@/store/activeVenue';

import type { FakeState } from '../state';
import { findRecord, getRecord, type Handlers } from '../types';
import { addRequest, decideRequest } from './approvals';

function findPendingRequest(state: FakeState, subjectId: string) {
  return state.approvalRequests.find(
    (request) => request.subjectId === subjectId && request.status === 'pending',
  );
}

function withdrawRequest(state: FakeState, subjectId: string): void {
  const request = state.approvalRequests.findLast((other) => other.subjectId === subjectId);
  if (request) request.status = 'withdrawn';
}

export function createAbsenceHandlers(state: FakeState) {
  const timeOff: { period: Omit<TimeOffRead, 'reviewStatus'>; requestId: string }[] = [];
  let unavailability: UnavailabilityRead[] = [];

  function listTimeOff(member: MemberRead): TimeOffRead[] {
    return timeOff
      .map(({ period, requestId }) => ({
        ...period,
        reviewStatus: getRecord(state.approvalRequests, requestId).status,
      }))
      .filter(({ reviewStatus }) => reviewStatus !== 'withdrawn')
      .filter(({ memberId }) => memberId === member.id || isRoleAtLeast(member.role, 'manager'));
  }

  return {
    listTimeOff: ({ member }) =>
      listTimeOff(member).filter(({ reviewStatus }) => reviewStatus !== 'declined'),
    listUpcomingTimeOff: ({ member }) => listTimeOff(member),
    createTimeOff({ member, body }) {
      const existingPeriod = findRecord(listTimeOff(member), body.id);
      if (existingPeriod) return existingPeriod;
      const absentMember = getRecord(state.members, body.memberId ?? member.id);
      const id = body.id ?? `time-off-${timeOff.length + 1}`;
      const period = { note: '', decisionNote: '', ...body, id, memberId: absentMember.id };
      const request = addRequest(state, {
        kind: 'time_off',
        status: isRoleAtLeast(member.role, 'manager') ? 'approved' : 'pending',
        member: absentMember,
        subjectId: id,
        summary: formatDateRange(body),
      });
      timeOff.push({ period, requestId: request.id });
      return { ...period, reviewStatus: request.status };
    },
    cancelTimeOff: ({ path }) => withdrawRequest(state, path.time_off_id),
    listUnavailability: () => unavailability,
    replaceUnavailability({ member, body }) {
      unavailability = [
        ...unavailability.filter(({ memberId }) => memberId !== member.id),
        ...body.periods.map((period) => ({ ...period, memberId: member.id })),
      ];
    },
  } satisfies Partial<Handlers<'roster'>>;
}

export function createCoverHandlers(state: FakeState) {
  const swapShiftsByOfferedId = new Map<string, ShiftRead | null>();

  function describeCover(shift: ShiftRead, member: MemberRead) {
    const claimantId = findPendingRequest(state, shift.id)?.memberId ?? null;
    const isEligible = member.departmentIds.includes(shift.departmentId);
    return {
      shift,
      swapShift: swapShiftsByOfferedId.get(shift.id) ?? null,
      claimantId,
      canClaim: isEligible && !claimantId && shift.memberId !== member.id,
    };
  }

  function isListed(shift: ShiftRead) {
    const isClaimed = findPendingRequest(state, shift.id) !== undefined;
    return isUpcoming(shift, new Date()) || (isClaimed && Date.parse(shift.end) > Date.now());
  }

  return {
    listShiftCover: ({ member }) =>
      state.shifts
        .filter(isListed)
        .filter(({ id, memberId }) => memberId === null || swapShiftsByOfferedId.has(id))
        .map((shift) => describeCover(shift, member)),
    offerShift({ path, body: { swapShiftId } }) {
      const swapShift = swapShiftId ? getRecord(state.shifts, swapShiftId) : null;
      swapShiftsByOfferedId.set(path.shift_id, swapShift);
    },
    endShiftOffer({ path }) {
      swapShiftsByOfferedId.delete(path.shift_id);
      withdrawRequest(state, path.shift_id);
    },
    claimShift({ member, path }) {
      const shift = getRecord(state.shifts, path.shift_id);
      const isSwap = Boolean(swapShiftsByOfferedId.get(shift.id));
      const request = addRequest(state, {
        kind: isSwap ? 'shift_swap' : 'shift_claim',
        member,
        otherMemberId: isSwap ? shift.memberId : null,
        subjectId: shift.id,
        summary: `Take ${formatShiftTime(shift, state.venue.timezone)}`,
      });
      return { requestId: request.id, reviewStatus: request.status };
    },
    withdrawShiftClaim: ({ path }) => withdrawRequest(state, path.shift_id),
    decideRosterRequest({ member, path, body }) {
      const request = decideRequest(state, path.request_id, body, member);
      const shift = state.shifts.find(({ id }) => id === request.subjectId);
      if (shift && body.isApproved) {
        const swapShift = swapShiftsByOfferedId.get(shift.id);
        if (swapShift) swapShift.memberId = shift.memberId;
        shift.memberId = request.memberId;
        swapShiftsByOfferedId.delete(shift.id);
      }
      return request;
    },
  } satisfies Partial<Handlers<'roster'>>;
}
