import { router, usePathname } from 'expo-router';
import { type PropsWithChildren, useCallback, useEffect, useRef } from 'react';
import { AppState, View } from 'react-native';
import { useFocusedInputHandler } from 'react-native-keyboard-controller';
import { scheduleOnRN } from 'react-native-worklets';

import { useDeviceServices } from '@/device/useDeviceServices';
import { useSessionStore } from '@/store/session';

import { showMemberList, useKioskStep } from './kioskStep';
import { usePinRefusal } from './usePinRefusal';

const IDLE_TIMEOUT_MS = 60_000;
const ALLOWED_PATH_PREFIXES = [
  '/kiosk',
  '/my-hours',
  '/noticeboard',
  '/requests',
  '/runs/',
  '/shifts/',
  '/sops',
  '/sync',
  '/time-off',
  '/timesheets/',
  '/waste/new',
];

/** Returns to the name list after `IDLE_TIMEOUT_MS` without a call to the returned function. */
function useIdleTimeout(isEnabled: boolean): () => void {
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const deadlineRef = useRef(0);
  const step = useKioskStep();

  const scheduleTimer = useCallback(() => {
    clearTimeout(timerRef.current);
    if (isEnabled) timerRef.current = setTimeout(showMemberList, deadlineRef.current - Date.now());
  }, [isEnabled]);

  const restartTimer = useCallback(() => {
    deadlineRef.current = Date.now() + IDLE_TIMEOUT_MS;
    scheduleTimer();
  }, [scheduleTimer]);

  useEffect(() => {
    if (step.name === 'memberList') return () => clearTimeout(timerRef.current);
    restartTimer();
    // Android's timers use a clock that stops while the device sleeps.
    const subscription = AppState.addEventListener('change', scheduleTimer);
    return () => {
      clearTimeout(timerRef.current);
      subscription.remove();
    };
  }, [step, restartTimer, scheduleTimer]);

  return restartTimer;
}

/** In kiosk mode: keeps the screen on, ends an idle PIN session and allows only the kiosk's routes. */
export function KioskBoundary({ children }: PropsWithChildren) {
  const { keepAwake } = useDeviceServices();
  const isKiosk = useSessionStore(({ kiosk }) => kiosk !== null);
  const isUnlocked = useSessionStore(({ kioskUnlock }) => kioskUnlock !== null);
  const pathname = usePathname();
  const restartIdleTimer = useIdleTimeout(isKiosk);
  usePinRefusal(isUnlocked);

  useEffect(() => {
    if (!isKiosk) return undefined;
    showMemberList();
    return keepAwake();
  }, [isKiosk, keepAwake]);

  useEffect(() => {
    const isAllowed = ALLOWED_PATH_PREFIXES.some((prefix) => pathname.startsWith(prefix));
    if (isUnlocked && !isAllowed) router.dismissTo('/kiosk');
  }, [isUnlocked, pathname]);

  // Typing on the system keyboard sends no touch to the app.
  useFocusedInputHandler(
    {
      onChangeText() {
        'worklet';
        scheduleOnRN(restartIdleTimer);
      },
    },
    [restartIdleTimer],
  );

  return (
    <View
      className="flex-1"
      onStartShouldSetResponderCapture={() => {
        restartIdleTimer();
        return false;
      }}
    >
      {children}
    </View>
  );
}
