import type { Role } from '@/api/generated';
import { AppProviders } from '@/shell/AppProviders';
import { SIGNED_OUT_STATE } from '@/store/session';
import { saveSession } from '@/store/sessionPersistence';
import { act } from '@testing-library/react-native';
import { getMockContext, renderRouter } from 'expo-router/testing-library';
import type { ComponentType } from 'react';

import { createTestDevice } from './createTestDevice';
import { START_TIME } from './startTime';
import { FAKE_API_URL, FakeApi } from '../fakeApi/FakeApi';
import { createSession, getMemberByRole } from '../fakeApi/state';

type TestDevice = ReturnType<typeof createTestDevice>;

interface RenderAppOptions {
  /** The signed-in member's role, or null to start signed out. */
  role?: Role | null;
  path?: string;
  /** Renders this component as a signed-in screen, in place of `path`. */
  component?: ComponentType;
  now?: string;
  /** Prepares data, faults or device behaviour before the first render. */
  arrange?(context: { api: FakeApi; device: TestDevice }): unknown;
}

/** Advances the fake clock and runs everything that becomes due. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Returns the lazily loaded modules of `app/`, with `component` as one more screen. The `overrides`
 * option of `renderRouter` drops file extensions, and the router then rejects `+native-intent`.
 */
function createRoutes(component: ComponentType | undefined) {
  const appContext = getMockContext('app');
  const routes = component ? { '(main)/test-screen': component } : {};
  for (const path of appContext.keys()) {
    const routeName = path.replace(/^\.\/|\.tsx$/g, '');
    Object.defineProperty(routes, routeName, { enumerable: true, get: () => appContext(path) });
  }
  return routes as Parameters<typeof renderRouter>[0];
}

/** Starts the whole app on the fake API, under fake timers. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { role = 'manager', component, now = START_TIME, arrange } = options;
  const { path = component ? '/test-screen' : '/' } = options;
  jest.useFakeTimers({ now: new Date(now) });

  const api = new FakeApi();
  const device = createTestDevice(api.network);
  const { httpAdapter, createSocket, state } = api;
  await arrange?.({ api, device });
  if (role) {
    const member = getMemberByRole(state, role);
    await saveSession(device.secureStorage, {
      ...SIGNED_OUT_STATE,
      ...createSession(member),
      memberships: [{ venue: state.venue, member }],
      activeVenueId: state.venue.id,
    });
  }

  async function launchApp(initialUrl: string) {
    const services = { apiUrl: FAKE_API_URL, device, httpAdapter, createSocket };
    const view = renderRouter(createRoutes(component), {
      initialUrl,
      wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
    });
    await advanceTime(0);
    await advanceTime(10);
    return view;
  }

  let view = await launchApp(path);
  return {
    api,
    device,
    getPathname: () => view.getPathname(),
    setOnline: (isOnline: boolean) => act(async () => api.setOnline(isOnline)),
    /** Closes the app and opens it again with the same storage and server. */
    async restartApp(initialUrl = path) {
      view.unmount();
      view = await launchApp(initialUrl);
    },
  };
}
