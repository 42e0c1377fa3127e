import '@expo/metro-runtime';
import './browser/preview.css';

import { createWebSocket } from '@/api/realtime/connectRealtime';
import { App } from '@/App';
import type { DeviceServices } from '@/device/DeviceServices';
import { createExpoDeviceServices } from '@/device/expo/createExpoDeviceServices';
import type { AppServices } from '@/shell/AppServices';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createBrowserDeviceServices } from './browser/createBrowserDeviceServices';
import { FAKE_API_URL, FakeApi } from './fakeApi/FakeApi';

const isBrowser = Platform.OS === 'web';

/** The API runs on the host that serves the bundle, so a phone needs no configuration. */
function getApiUrl(): string {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL;
  // An exported build is served by the end-to-end server, which mounts the API under /api.
  if (isBrowser && !__DEV__) return `${window.location.origin}/api`;
  const url = new URL(
    isBrowser ? window.location.origin : `http://${Constants.expoConfig?.hostUri}`,
  );
  url.port = process.env.EXPO_PUBLIC_API_PORT ?? '8000';
  return url.origin;
}

function createDeviceServices(apiUrl: string): DeviceServices {
  return isBrowser ? createBrowserDeviceServices() : createExpoDeviceServices(apiUrl);
}

function createServices(): AppServices {
  const apiUrl = getApiUrl();
  return { apiUrl, device: createDeviceServices(apiUrl), createSocket: createWebSocket };
}

function createFakeServices(): AppServices {
  const { httpAdapter, createSocket, network } = new FakeApi();
  const device = { ...createDeviceServices(FAKE_API_URL), network };
  return { apiUrl: FAKE_API_URL, device, httpAdapter, createSocket };
}

const services = process.env.EXPO_PUBLIC_USE_FAKE_API ? createFakeServices() : createServices();

registerRootComponent(() => <App services={services} />);
