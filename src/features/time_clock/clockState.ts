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

/** Returns true for a punch in a stored work session, and false for a queued or held one. */
function isCounted({ syncState, reviewStatus, isEarly = false }: TimedPunch): boolean {
  return syncState === 'synced' && (reviewStatus !== 'pending' || isEarly);
}

/** Groups `punches`, given in sequence, and skips any that the server would refuse. */
export function splitIntoSessions<Punch extends TimedPunch>(punches: readonly Punch[]) {
  const sessions: ClockSession<Punch>[] = [];
  for (const punch of punches) {
    const session = sessions.at(-1);
    if (punch.type === 'in') {
      if (session && getClockState(session, Date.parse(punch.effectiveAt)) !== 'off') {
        // Only a counted clock-in can follow an open work session, and it replaces a held one.
        if (!isCounted(punch)) continue;
        if (!isCounted(session.clockIn)) sessions.pop();
      }
      sessions.push({ clockIn: punch, lastPunch: punch, punches: [punch] });
    } else if (session && !getRefusalCode(STATE_AFTER[session.lastPunch.type], punch.type)) {
      session.punches.push(punch);
      session.lastPunch = punch;
    }
  }
  return sessions;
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
