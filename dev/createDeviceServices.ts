import './browser/preview.css';

import type { DeviceServices } from '@/device/DeviceServices';

import { createBrowserDeviceServices } from './browser/createBrowserDeviceServices';

/** The browser preview's services. A phone uses createDeviceServices.native.ts. */
export const createDeviceServices: (apiUrl: string) => DeviceServices = createBrowserDeviceServices;
