import AsyncStorage from '@react-native-async-storage/async-storage';
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationService, PermissionStatus } from '../DeviceServices';

// The server addresses every push to this channel.
const ANDROID_CHANNEL_ID = 'default';
const PERMISSION_REQUESTED_KEY = 'notifications.permissionRequested';
const LAUNCH_IDENTIFIER_KEY = 'notifications.launchIdentifier';

/** Android shows its permission prompt, and issues a token, only once a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Shiftbell',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Android still reports `granted` after the user turns off the app's only channel. */
async function getEffectiveStatus(status: PermissionStatus): Promise<PermissionStatus> {
  if (Platform.OS !== 'android' || status !== 'granted') return status;
  const channel = await Notifications.getNotificationChannelAsync(ANDROID_CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE ? 'denied' : status;
}

/**
 * Stores the identifier of the push that launched the app, and resolves to false if it was already
 * stored. Android repeats the launch intent, with its push, when the app is restarted from Recents.
 */
async function recordLaunch({ request }: Notifications.Notification): Promise<boolean> {
  if ((await AsyncStorage.getItem(LAUNCH_IDENTIFIER_KEY)) === request.identifier) return false;
  await AsyncStorage.setItem(LAUNCH_IDENTIFIER_KEY, request.identifier);
  return true;
}

export function createNotificationService(): NotificationService {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPermission() {
      // On Android `granted` can be true while notifications are off, so only `status` is read.
      const { status, canAskAgain } = await Notifications.getPermissionsAsync();
      if (status === 'granted' || !canAskAgain) return getEffectiveStatus(status);
      // Android 13 and later report `denied` both before the first prompt and after one refusal.
      return (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) ? 'denied' : 'undetermined';
    },

    async requestPermission() {
      await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      await createAndroidChannel();
      const { status } = await Notifications.requestPermissionsAsync();
      return getEffectiveStatus(status);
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
      if (launchResponse) {
        void recordLaunch(launchResponse.notification).then((isFirstLaunch) => {
          if (isFirstLaunch) handleResponse(launchResponse);
        });
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
