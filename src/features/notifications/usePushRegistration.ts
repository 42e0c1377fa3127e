import { useEffect } from 'react';
import { AppState } from 'react-native';

import { registerPushToken } from '@/api/generated';
import { useIsOnline } from '@/api/useIsOnline';
import type { NotificationService } from '@/device/DeviceServices';
import { useDeviceServices } from '@/device/useDeviceServices';
import { useSessionStore } from '@/store/session';

import { useNotificationPermission } from './permissionStore';

async function loadPermission(notifications: NotificationService): Promise<void> {
  const permission = await notifications.getPermission();
  useNotificationPermission.setState(
    permission === 'undetermined' ? await notifications.requestPermission() : permission,
  );
}

async function registerDevice(notifications: NotificationService): Promise<void> {
  try {
    const token = await notifications.getPushToken();
    if (token) await registerPushToken({ body: { token } });
  } catch (error) {
    console.warn('Push registration failed; it is retried on the next foreground.', error);
  }
}

/** Runs `action` now and on each return to the foreground, until the result is called. */
function runOnForeground(action: () => Promise<void>): () => void {
  void action();
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') void action();
  });
  return () => subscription.remove();
}

/** Asks for permission once a venue is open, and binds the device's token to the session. */
export function usePushRegistration(): void {
  const { notifications } = useDeviceServices();
  const userToken = useSessionStore(({ user, token }) => (user ? token : null));
  const isGranted = useNotificationPermission() === 'granted';
  const isOnline = useIsOnline();

  useEffect(() => {
    if (userToken) return runOnForeground(() => loadPermission(notifications));
  }, [notifications, userToken]);

  useEffect(() => {
    if (userToken && isGranted && isOnline)
      return runOnForeground(() => registerDevice(notifications));
  }, [notifications, userToken, isGranted, isOnline]);
}
