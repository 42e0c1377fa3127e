import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  listDepartmentsOptions,
  listKiosksOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { useIsLive } from '@/api/realtime/startLiveUpdates';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { signOut } from '@/store/session';
import { getMemberByRole } from '@dev/fakeApi/state';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

import { parseApiUrl } from './parseApiUrl';

const SESSION_EXPIRY = {
  kind: 'refuse',
  status: 401,
  code: 'UNAUTHENTICATED',
  message: 'Please sign in again.',
} as const;

function DepartmentList() {
  const query = useQuery(listDepartmentsOptions());
  return (
    <Screen title="Departments" subtitle={useIsLive() ? 'Live' : 'Not live'}>
      <QueryView query={query}>
        {(departments) => departments.map(({ id, name }) => <Text key={id}>{name}</Text>)}
      </QueryView>
    </Screen>
  );
}

/** Also waits until the cache has been written to storage. */
async function renderDepartments() {
  const app = await renderApp({ component: DepartmentList });
  await advanceTime(2000);
  return app;
}

async function getCacheKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('cache.'));
}

describe('the session', () => {
  it('opens sign-in for a deep link while signed out', async () => {
    await renderApp({ role: null, path: '/sync' });

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('sends the token and the venue with a request', async () => {
    const { api } = await renderDepartments();

    expect(api.getRequests('listDepartments')[0]?.headers).toMatchObject({
      Authorization: 'Bearer token-member-manager',
      'X-Venue-Id': 'venue-harbour',
    });
  });

  it('returns to sign-in on a 401', async () => {
    const { api, getPathname } = await renderDepartments();
    api.injectFault('listMemberships', SESSION_EXPIRY);

    act(() => api.closeSockets(4401));

    expect(await screen.findByText('Please sign in again.')).toBeOnTheScreen();
    expect(getPathname()).toBe('/sign-in');
  });

  it('opens the venue picker when the membership ends', async () => {
    const { api, getPathname } = await renderDepartments();
    api.setHandler('listMemberships', () => []);

    act(() => api.closeSockets(4403));
    await advanceTime(100);

    expect(getPathname()).toBe('/venues');
  });

  it('discards a token that outlived a reinstall', async () => {
    const { device, restartApp } = await renderDepartments();

    await AsyncStorage.clear();
    await restartApp();

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(await device.secureStorage.getItem('token')).toBeNull();
  });
});

describe('the cache', () => {
  it('opens the last data when the app starts offline', async () => {
    const { setOnline, restartApp } = await renderDepartments();

    await setOnline(false);
    await restartApp();

    expect(screen.getByText('Kitchen')).toBeOnTheScreen();
    expect(screen.getByText(/^You're offline/)).toBeOnTheScreen();
  });

  it('keeps data whose refetch failed', async () => {
    const { api, restartApp } = await renderDepartments();
    api.injectFault('listDepartments', { kind: 'wifiLoginPage' }, Infinity);
    act(() => api.publishEvent('venues'));
    await advanceTime(5000);

    await restartApp();

    expect(screen.getByText('Kitchen')).toBeOnTheScreen();
  });

  it('shows cached data before a slow server replies', async () => {
    const { api, restartApp } = await renderDepartments();
    api.injectFault('listDepartments', { kind: 'delay', durationMs: 10_000 }, Infinity);

    await restartApp();

    expect(screen.getByText('Kitchen')).toBeOnTheScreen();
  });

  it('stores no query that exceeds the size limit', async () => {
    function LargeList() {
      useQuery(listKiosksOptions());
      return <DepartmentList />;
    }
    const kiosk = { id: 'kiosk-1', name: 'é'.repeat(1_000_000), createdAt: '2027-01-01T09:00:00Z' };
    await renderApp({
      component: LargeList,
      arrange: ({ api }) => api.setHandler('listKiosks', () => [kiosk]),
    });
    await advanceTime(2000);

    const storedCache = await AsyncStorage.getItem('cache.member-manager.manager');

    expect(storedCache).toContain('Kitchen');
    expect(storedCache).not.toContain('kiosk-1');
  });

  it('is deleted on sign-out', async () => {
    await renderDepartments();
    expect(await getCacheKeys()).toEqual(['cache.member-manager.manager']);

    act(signOut);
    await advanceTime(2000);

    expect(await getCacheKeys()).toEqual([]);
  });

  it('starts empty after a change of role', async () => {
    const { api } = await renderDepartments();

    getMemberByRole(api.state, 'manager').role = 'staff';
    act(() => api.publishEvent('venues'));
    await advanceTime(100);
    await advanceTime(2000);

    expect(await getCacheKeys()).toEqual(['cache.member-manager.staff']);
  });
});

describe('live updates', () => {
  it('refetches twice for a burst of 50 events', async () => {
    const { api } = await renderDepartments();
    const initialCount = api.getRequests('listDepartments').length;

    for (let index = 0; index < 50; index += 1) {
      act(() => api.publishEvent('venues'));
      await advanceTime(5);
    }
    await advanceTime(2000);

    expect(api.getRequests('listDepartments').length - initialCount).toBe(2);
  });

  it('refetches for an event that arrives during the first load', async () => {
    const { api } = await renderApp({
      component: DepartmentList,
      arrange: ({ api }) =>
        api.injectFault('listDepartments', { kind: 'delayReply', durationMs: 1000 }),
    });

    api.state.departments = api.state.departments.slice(0, 1);
    act(() => api.publishEvent('venues'));
    await advanceTime(2000);

    expect(screen.getByText('Kitchen')).toBeOnTheScreen();
    expect(screen.queryByText('Front of house')).not.toBeOnTheScreen();
  });

  it('does not refetch for another topic', async () => {
    const { api } = await renderDepartments();
    const initialCount = api.getRequests('listDepartments').length;

    act(() => api.publishEvent('waste'));
    await advanceTime(2000);

    expect(api.getRequests('listDepartments')).toHaveLength(initialCount);
  });

  it('reconnects and fetches what it missed', async () => {
    const { api } = await renderDepartments();

    act(() => api.closeSockets(1006));
    api.state.departments.pop();
    expect(screen.getByText('Not live')).toBeOnTheScreen();
    await advanceTime(1100);

    expect(screen.getByText('Live')).toBeOnTheScreen();
    expect(screen.queryByText('Front of house')).not.toBeOnTheScreen();
  });

  it('polls while the socket stays silent', async () => {
    const { api } = await renderDepartments();
    api.isSocketSilent = true;
    await advanceTime(40_000);
    expect(screen.getByText('Not live')).toBeOnTheScreen();

    api.state.departments.pop();
    await advanceTime(30_000);

    expect(screen.queryByText('Front of house')).not.toBeOnTheScreen();
  });
});

describe('failures', () => {
  it('explains an unknown link', async () => {
    await renderApp({ path: '/no-such-screen' });

    expect(await screen.findByText("There's nothing here")).toBeOnTheScreen();
  });

  it('offers to try again after a screen throws', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const component = jest.fn((): null => {
      throw new Error('Render failed.');
    });
    await renderApp({ component });
    component.mockReturnValue(null);

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    await advanceTime(10);
    consoleError.mockRestore();

    expect(screen.queryByText('Something went wrong')).not.toBeOnTheScreen();
  });

  it.each([undefined, 'http://api.example.test'])(
    'refuses the API address %s in a release',
    (url) => {
      expect(() => parseApiUrl(url, { isRelease: true })).toThrow('EXPO_PUBLIC_API_URL must match');
    },
  );
});
