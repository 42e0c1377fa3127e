import { useEffect, useState } from 'react';

/** Android's double-tap timeout. */
export const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * `isGuardActive` is true for `DOUBLE_TAP_INTERVAL_MS` after `startGuard`, or after mounting with
 * `isInitiallyActive`. Use it to disable a control that appears at the position of a tap.
 */
export function useDoubleTapGuard({ isInitiallyActive = false } = {}) {
  const [isGuardActive, setIsGuardActive] = useState(isInitiallyActive);

  useEffect(() => {
    if (!isGuardActive) return;
    const timer = setTimeout(() => setIsGuardActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isGuardActive]);

  return { isGuardActive, startGuard: () => setIsGuardActive(true) };
}
