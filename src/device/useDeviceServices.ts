import { createContext, use } from 'react';

import type { DeviceServices } from './DeviceServices';

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  const services = use(DeviceServicesContext);
  if (!services) throw new Error('useDeviceServices requires a DeviceServicesContext provider.');
  return services;
}
