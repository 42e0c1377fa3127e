import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { useDeviceServices } from '@/device/useDeviceServices';

// Shared, so that a denial in one field also reaches the screen's submit button.
const usePermissionStore = create(() => ({ isDenied: false }));

/** Follows the camera permission, including a change made in the system settings. */
export function useCameraPermission() {
  const { camera } = useDeviceServices();
  const { isDenied } = usePermissionStore();

  useEffect(() => {
    async function refreshPermission() {
      usePermissionStore.setState({ isDenied: (await camera.getPermission()) === 'denied' });
    }
    void refreshPermission();
    const subscription = AppState.addEventListener('change', () => void refreshPermission());
    return () => subscription.remove();
  }, [camera]);

  /** Resolves to true if the camera may be used. */
  async function requestPermission(): Promise<boolean> {
    const isGranted = (await camera.requestPermission()) === 'granted';
    usePermissionStore.setState({ isDenied: !isGranted });
    return isGranted;
  }

  return { isDenied, requestPermission };
}
