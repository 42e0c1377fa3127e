import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { createWebSocket } from '@/api/realtime/connectRealtime';
import { App } from '@/App';
import { createExpoDeviceServices } from '@/device/expo/createExpoDeviceServices';
import { parseApiUrl } from '@/shell/parseApiUrl';

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { isRelease: !__DEV__ });
const services = {
  apiUrl,
  device: createExpoDeviceServices(apiUrl),
  createSocket: createWebSocket,
};

void preventAutoHideAsync();
registerRootComponent(() => <App services={services} />);
