import { useQuery } from '@tanstack/react-query';

import type { PunchRead, UpcomingShift } from '@/api/generated';
import { getClockStatusOptions } from '@/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/api/queryClient';
import { getMinutesBetween } from '@/lib/dates';
import { useNow } from '@/lib/useNow';
import { usePendingWrites } from '@/offline/usePendingWrites';

import { findMissingClockOut, getClockState, splitIntoSessions } from './clockState';

/** A punch from the server, or one from the queue with the few fields that the device knows. */
export type ClockPunch = Pick<PunchRead, 'id' | 'type' | 'effectiveAt'> &
  Partial<PunchRead> & { isPendingSync?: boolean };

export type Clock = ReturnType<typeof useClock>;

const EARLY_CLOCK_IN_ALLOWANCE_MINUTES = 60;

/** A queued clock-in has no `shiftId` yet, so it takes the shift that the server will give it. */
function findShift(shifts: readonly UpcomingShift[], { shiftId, effectiveAt }: ClockPunch) {
  if (shiftId !== undefined) return shifts.find(({ id }) => id === shiftId);
  return shifts.find(
    ({ start, end }) =>
      getMinutesBetween(effectiveAt, start) <= EARLY_CLOCK_IN_ALLOWANCE_MINUTES &&
      getMinutesBetween(effectiveAt, end) > 0,
  );
}

export function prefetchClock(): Promise<void> {
  return queryClient.prefetchQuery(getClockStatusOptions());
}

/** The member's clock: the server's status with the queued punches applied on top. */
export function useClock() {
  const query = useQuery(getClockStatusOptions());
  const entries = usePendingWrites('createPunch', query.dataUpdatedAt);
  const nowMs = useNow().getTime();
  const { punches: savedPunches = [], shifts = [] } = query.data ?? {};

  const queuedPunches = entries
    .filter(({ id }) => !savedPunches.some((punch) => punch.id === id))
    .map(({ id, body, status }): ClockPunch => ({
      id,
      type: body.type,
      effectiveAt: body.deviceAt,
      isPendingSync: status === 'pending',
      reviewStatus: status === 'pendingReview' ? 'pending' : null,
    }));
  const punches: ClockPunch[] = [...savedPunches, ...queuedPunches];
  const sessions = splitIntoSessions(punches);
  const lastSession = sessions.at(-1);
  const state = getClockState(lastSession, nowMs);
  const session = state === 'off' ? undefined : lastSession;

  const workedShifts = sessions.map(({ clockIn }) => findShift(shifts, clockIn));

  return {
    query,
    /** False after the first failure: a punch never waits for the server. */
    isLoading:
      query.isPending &&
      query.failureCount === 0 &&
      query.errorUpdateCount === 0 &&
      punches.length === 0,
    nowMs,
    state,
    punches,
    lastSession,
    isPendingSync: queuedPunches.some(({ isPendingSync }) => isPendingSync),
    /** The work session under way. */
    session,
    /** Its rostered shift, if it has one. */
    shift: session && workedShifts.at(-1),
    nextShift: shifts.find(
      (shift) => Date.parse(shift.end) > nowMs && !workedShifts.includes(shift),
    ),
    missingClockOutSession: findMissingClockOut(sessions, nowMs),
  };
}
