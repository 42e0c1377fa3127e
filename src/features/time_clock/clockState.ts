import { millisecondsInHour } from 'date-fns/constants';

import type { ClockState, PunchRead, PunchType } from '@/api/generated';

/** A member who has not clocked out after this long is off the clock. */
export const CLOCK_OUT_TIMEOUT_MS = 16 * millisecondsInHour;

export const STATE_AFTER: Record<PunchType, ClockState> = {
  in: 'on_shift',
  break_start: 'on_break',
  break_end: 'on_shift',
  out: 'off',
};

const REFUSAL_CODES = {
  off: {
    in: null,
    break_start: 'NOT_CLOCKED_IN',
    break_end: 'NOT_CLOCKED_IN',
    out: 'NOT_CLOCKED_IN',
  },
  on_shift: { in: 'ALREADY_CLOCKED_IN', break_start: null, break_end: 'NOT_ON_BREAK', out: null },
  on_break: {
    in: 'ALREADY_CLOCKED_IN',
    break_start: 'ALREADY_ON_BREAK',
    break_end: null,
    out: 'STILL_ON_BREAK',
  },
} as const;

type TimedPunch = Pick<PunchRead, 'type' | 'effectiveAt'> &
  Partial<Pick<PunchRead, 'syncState' | 'reviewStatus' | 'isEarly'>>;

/** One clock-in and the punches that follow it. */
export interface ClockSession<Punch extends TimedPunch = TimedPunch> {
  clockIn: Punch;
  lastPunch: Punch;
  punches: Punch[];
}

/** Returns the server's code for refusing `type` in `state`, or null if it is legal. */
export function getRefusalCode(state: ClockState, type: PunchType) {
  return REFUSAL_CODES[state][type];
}

export function getClockState(session: ClockSession | undefined, nowMs: number): ClockState {
  if (!session || nowMs - Date.parse(session.clockIn.effectiveAt) >= CLOCK_OUT_TIMEOUT_MS) {
    return 'off';
  }
  return STATE_AFTER[session.lastPunch.type];
}

/** Returns true for a punch that waits for review outside the server's work sessions. */
export function isHeld({ reviewStatus, isEarly = false }: TimedPunch): boolean {
  return reviewStatus === 'pending' && !isEarly;
}

/** Returns true for a punch in a stored work session, and false for a queued or held one. */
function isCounted(punch: TimedPunch): boolean {
  return punch.syncState === 'synced' && !isHeld(punch);
}

function startsSession(punch: TimedPunch, session: ClockSession | undefined): boolean {
  if (punch.type !== 'in') return false;
  return isCounted(punch) || getClockState(session, Date.parse(punch.effectiveAt)) === 'off';
}

function joinsSession(punch: TimedPunch, { lastPunch }: ClockSession): boolean {
  // The server admits the next punch by the last stored one, even if that is out of sequence.
  if (punch.syncState === 'synced') return lastPunch.type !== 'out' || isHeld(lastPunch);
  return !getRefusalCode(STATE_AFTER[lastPunch.type], punch.type);
}

/**
 * Groups `punches`, given in sequence, and skips queued ones that the server would refuse.
 * For stored punches, the last group must agree with the server's `get_clock_summary`.
 */
export function splitIntoSessions<Punch extends TimedPunch>(punches: readonly Punch[]) {
  const sessions: ClockSession<Punch>[] = [];
  for (const punch of punches) {
    const session = sessions.at(-1);
    if (startsSession(punch, session)) {
      sessions.push({ clockIn: punch, lastPunch: punch, punches: [punch] });
    } else if (session && joinsSession(punch, session)) {
      session.punches.push(punch);
      session.lastPunch = punch;
    }
  }
  return sessions;
}

/** Skips a held clock-in, because the timesheet has no work session to correct for it. */
export function findMissingClockOut<Session extends ClockSession>(
  sessions: readonly Session[],
  nowMs: number,
): Session | undefined {
  const isClockedIn = getClockState(sessions.at(-1), nowMs) !== 'off';
  const endedSessions = isClockedIn ? sessions.slice(0, -1) : sessions;
  return endedSessions.find(
    ({ clockIn, lastPunch }) => lastPunch.type !== 'out' && !isHeld(clockIn),
  );
}

/** Returns the milliseconds that `session` has spent in `state` by `nowMs`. */
export function getDurationMs({ punches }: ClockSession, state: ClockState, nowMs: number): number {
  return punches.reduce((totalMs, punch, index) => {
    if (STATE_AFTER[punch.type] !== state) return totalMs;
    const nextPunch = punches[index + 1];
    const endMs = nextPunch ? Date.parse(nextPunch.effectiveAt) : nowMs;
    return totalMs + Math.max(0, endMs - Date.parse(punch.effectiveAt));
  }, 0);
}
