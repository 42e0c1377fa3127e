import { millisecondsInSecond } from 'date-fns/constants';

import { formatTimer } from '@/lib/dateFormat';
import { useNow } from '@/lib/useNow';

import { type ClockSession, getDurationMs } from './clockState';

/** The time worked, or the length of the break under way. Render it within a Text. */
export function RunningTimer({ session }: { session: ClockSession }) {
  const nowMs = useNow(millisecondsInSecond).getTime();
  const { type, effectiveAt } = session.lastPunch;
  const durationMs =
    type === 'break_start'
      ? nowMs - Date.parse(effectiveAt)
      : getDurationMs(session, 'on_shift', nowMs);
  return formatTimer(durationMs / millisecondsInSecond);
}
