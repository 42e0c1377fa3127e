import { create } from 'zustand';

import type { PermissionStatus } from '@/device/DeviceServices';

/** The system's notification permission, or null until `usePushRegistration` has read it. */
export const useNotificationPermission = create<PermissionStatus | null>(() => null);
