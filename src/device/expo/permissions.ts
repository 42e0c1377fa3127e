import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '../DeviceServices';

export function toPermissionStatus({ granted, status }: PermissionResponse): PermissionStatus {
  return granted ? 'granted' : status;
}
