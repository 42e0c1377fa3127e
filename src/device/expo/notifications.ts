import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationService } from '../DeviceServices';
import { toPermissionStatus } from './permissions';

/** Android shows its permission prompt, and issues a token, only once a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync('default', {
    name: 'Shiftbell',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export function createNotificationService(): NotificationService {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  let hasRequestedPermission = false;

  return {
    async getPermission() {
      const response = await Notifications.getPermissionsAsync();
      // Android 13 and later report `denied` before the first prompt.
      const canPrompt = !response.granted && response.canAskAgain && !hasRequestedPermission;
      return canPrompt ? 'undetermined' : toPermissionStatus(response);
    },

    async requestPermission() {
      hasRequestedPermission = true;
      await createAndroidChannel();
      return toPermissionStatus(await Notifications.requestPermissionsAsync());
    },

    async getPushToken() {
      const projectId: unknown = Constants.expoConfig?.extra?.eas?.projectId;
      const isAndroidExpoGo = Platform.OS === 'android' && isRunningInExpoGo();
      if (typeof projectId !== 'string' || isAndroidExpoGo) return null;
      await createAndroidChannel();
      const { data: pushToken } = await Notifications.getExpoPushTokenAsync({ projectId });
      return pushToken;
    },

    subscribeToOpen(listener) {
      function handleResponse(response: Notifications.NotificationResponse) {
        // Otherwise the next subscriber would open the same notification again.
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.content.data ?? {});
      }
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
