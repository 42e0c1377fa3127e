import type {
  DeviceServices,
  NetworkService,
  NotificationService,
  PermissionStatus,
} from '@/device/DeviceServices';
import { camera } from '@/device/expo/camera';

import { DateTimeInput } from './DateTimeInput';
import { files, photos } from './files';

const network: NetworkService = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportState = () => listener(navigator.onLine);
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};

/** Set `notificationPermission` to `denied` in localStorage to preview that state. */
async function getNotificationPermission(): Promise<PermissionStatus> {
  return localStorage.getItem('notificationPermission') === 'denied' ? 'denied' : 'granted';
}

const notifications: NotificationService = {
  getPermission: getNotificationPermission,
  requestPermission: getNotificationPermission,
  async getPushToken() {
    const pushToken =
      localStorage.getItem('pushToken') ??
      `ExponentPushToken[${Math.random().toString(36).slice(2)}]`;
    localStorage.setItem('pushToken', pushToken);
    return pushToken;
  },
  /** A push's data, stored as JSON under `openedPush`, stands for the tap that launched the app. */
  subscribeToOpen(listener) {
    const pushData = localStorage.getItem('openedPush');
    localStorage.removeItem('openedPush');
    if (pushData) listener(JSON.parse(pushData));
    return () => undefined;
  },
};

export function createBrowserDeviceServices(): DeviceServices {
  return {
    secureStorage: {
      getItem: async (key) => localStorage.getItem(`secure.${key}`),
      setItem: async (key, value) => localStorage.setItem(`secure.${key}`, value),
      deleteItem: async (key) => localStorage.removeItem(`secure.${key}`),
    },
    files,
    camera,
    photos,
    notifications,
    network,
    DateTimePicker: DateTimeInput,
    openSettings: async () => window.alert('On a phone, this opens the system settings.'),
    keepAwake: () => () => undefined,
  };
}
