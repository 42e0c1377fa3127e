import type { AxiosAdapter } from 'axios';

import type { SocketFactory } from '@/api/realtime/connectRealtime';
import type { DeviceServices } from '@/device/DeviceServices';

/** Everything outside JavaScript that the app depends on. The entry point supplies it. */
export interface AppServices {
  apiUrl: string;
  device: DeviceServices;
  createSocket: SocketFactory;
  /** Defaults to axios's network adapter. */
  httpAdapter?: AxiosAdapter;
}
