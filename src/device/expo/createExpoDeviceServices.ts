import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SecureStore from 'expo-secure-store';
import { Linking } from 'react-native';

import type { DeviceServices } from '../DeviceServices';
import { camera } from './camera';
import { DateTimePicker } from './DateTimePicker';
import { files } from './files';
import { createNetworkService } from './network';
import { createNotificationService } from './notifications';
import { photos } from './photos';

// The queue may replay while the screen is locked, and secrets must not move to another device.
const SECURE_STORE_OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export function createExpoDeviceServices(apiUrl: string): DeviceServices {
  return {
    secureStorage: {
      getItem: (key) => SecureStore.getItemAsync(key, SECURE_STORE_OPTIONS),
      setItem: (key, value) => SecureStore.setItemAsync(key, value, SECURE_STORE_OPTIONS),
      deleteItem: (key) => SecureStore.deleteItemAsync(key, SECURE_STORE_OPTIONS),
    },
    files,
    camera,
    photos,
    notifications: createNotificationService(),
    network: createNetworkService(apiUrl),
    DateTimePicker,
    openSettings: () => Linking.openSettings(),
    keepAwake() {
      void activateKeepAwakeAsync();
      return () => void deactivateKeepAwake();
    },
  };
}
