import { createContext, useCallback, useRef } from 'react';

import { DOUBLE_TAP_INTERVAL_MS } from './useDoubleTapGuard';

/** Returns true if the last accepted tap was on `controlId`, under `DOUBLE_TAP_INTERVAL_MS` ago. */
type RepeatedTapFilter = (controlId: string) => boolean;

/** One filter for every Back button, because the second tap can land on the previous screen's. */
export const BackTapFilterContext = createContext<RepeatedTapFilter>(() => false);

/** For a control that stays enabled after a tap, and whose action must not run twice. */
export function useRepeatedTapFilter(): RepeatedTapFilter {
  const lastTapRef = useRef<{ controlId: string; time: number } | null>(null);

  return useCallback((controlId) => {
    const lastTap = lastTapRef.current;
    const time = performance.now();
    const isRepeated =
      lastTap?.controlId === controlId && time - lastTap.time < DOUBLE_TAP_INTERVAL_MS;
    if (!isRepeated) lastTapRef.current = { controlId, time };
    return isRepeated;
  }, []);
}
