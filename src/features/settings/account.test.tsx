import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';

import { useSessionStore } from '@/store/session';
import type { Fault } from '@dev/fakeApi/types';
import { enterText, pressControl } from '@dev/testing/interactions';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { renderSettings } from '@dev/testing/renderSettings';

describe('account', () => {
  it('shows the new name after a save', async () => {
    await renderSettings('staff');
    await pressControl(/Amara Okafor/);
    await enterText('Your name', 'Amara Bello');

    await pressControl('Save');

    expect(await screen.findByText('Amara Bello')).toBeOnTheScreen();
  });

  it('lets staff set their own PIN', async () => {
    const { api } = await renderSettings('staff');
    await pressControl(/Kiosk PIN/);
    await enterText('New PIN', '2468');

    await pressControl('Save PIN');

    expect(api.getRequests('updateOwnPin')[0]?.body).toEqual({ pin: '2468' });
  });

  it('warns about unsynced entries before signing out', async () => {
    const { setOnline } = await renderApp({ role: 'staff', path: '/clock' });
    await setOnline(false);
    await pressControl('Clock In');
    act(() => router.push('/settings'));

    await pressControl('Sign out');

    expect(screen.getByText(/1 change hasn't synced yet/)).toBeOnTheScreen();
  });

  it('signs out without the server', async () => {
    const { getPathname, setOnline } = await renderSettings('staff');
    await setOnline(false);
    await pressControl('Sign out');

    await pressControl('Sign out');

    expect(getPathname()).toBe('/sign-in');
  });

  it('revokes a session that was signed out offline after a restart and a reconnect', async () => {
    const { api, restartApp, setOnline } = await renderSettings('staff');
    await setOnline(false);
    await pressControl('Sign out');
    await pressControl('Sign out');
    await restartApp();

    await setOnline(true);

    expect(api.getRequests('logOut')).toMatchObject([
      { headers: { Authorization: 'Bearer token-member-staff' } },
    ]);
  });

  it.each([
    ['a server failure', { kind: 'fail' }, 2],
    [
      'an expired session',
      { kind: 'refuse', code: 'UNAUTHENTICATED', message: '', status: 401 },
      1,
    ],
  ] as const)('retries a revocation only when needed: %s', async (_, fault, expectedCount) => {
    const { api } = await renderSettings('staff');
    api.injectFault('logOut', fault, 1);
    await pressControl('Sign out');
    await pressControl('Sign out');

    await advanceTime(5000);

    expect(api.getRequests('logOut')).toHaveLength(expectedCount);
  });
});

describe('personal data', () => {
  it('sends the download to the share sheet', async () => {
    const { device } = await renderSettings('staff');

    await pressControl(/Download my data/);

    expect(device.files.shareFile).toHaveBeenCalledTimes(1);
  });

  it('ends the session after the deletion', async () => {
    await renderSettings('staff');
    await pressControl(/Delete my data/);
    await pressControl(/permanent/, 'checkbox');

    await pressControl('Delete my data');

    expect(useSessionStore.getState().token).toBeNull();
  });

  it('tells a member who is on shift to clock out first', async () => {
    await renderApp({ role: 'staff', path: '/clock' });
    await pressControl('Clock In');
    act(() => router.push('/settings'));

    await pressControl(/Delete my data/);

    expect(screen.getByText(/still clocked in/)).toBeOnTheScreen();
  });

  it('tells an owner to transfer the venue first', async () => {
    await renderSettings('owner');

    await pressControl(/Delete my data/);

    expect(screen.getByText(/You own The Harbour Hotel/)).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: 'Delete my data' }).at(-1)).toBeDisabled();
  });
});

describe('a deletion without a reply', () => {
  async function failDeletion(fault: Fault) {
    const { api } = await renderSettings('staff');
    await pressControl(/Delete my data/);
    await pressControl(/permanent/, 'checkbox');
    api.injectFault('deleteAccount', fault);
    await pressControl('Delete my data');
    return api;
  }

  it('is reported as unconfirmed when the retry gets a 401', async () => {
    await failDeletion({ kind: 'loseReply' });

    await pressControl('Delete my data');

    expect(await screen.findByText(/may be deleted already/)).toBeOnTheScreen();
  });

  it('is reported as unconfirmed when a refetch gets a 401', async () => {
    const api = await failDeletion({ kind: 'loseReply' });

    act(() => api.closeSockets(4401));

    expect(await screen.findByText(/may be deleted already/)).toBeOnTheScreen();
  });

  it('is confirmed by a successful retry', async () => {
    await failDeletion({ kind: 'timeout' });

    await pressControl('Delete my data');

    expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
  });
});

describe('the clock check before a deletion', () => {
  /** Opens the sheet and confirms it, for a member who is on shift at their second venue. */
  async function confirmDeletion(fault?: Fault) {
    const { api } = await renderApp({
      role: 'staff',
      path: '/settings',
      arrange({ api }) {
        const { venue } = api.state;
        const otherVenue = { ...venue, id: 'venue-quay', name: 'Quay Cafe' };
        api.setHandler('listMemberships', ({ member }) => [
          { venue, member },
          { venue: otherVenue, member: { ...member, id: 'member-quay', venueId: otherVenue.id } },
        ]);
        api.setHandler('getClockStatus', ({ headers }) => ({
          state: headers['X-Venue-Id'] === otherVenue.id ? ('on_shift' as const) : ('off' as const),
          punches: [],
          shifts: [],
          weekHours: 0,
        }));
      },
    });
    await advanceTime(1000);
    if (fault) api.injectFault('getClockStatus', fault, Infinity);
    await pressControl(/Delete my data/);
    await pressControl(/permanent/, 'checkbox');
  }

  const getSubmitButton = () => screen.getAllByRole('button', { name: 'Delete my data' }).at(-1);

  it('names another venue where the member is on shift', async () => {
    await confirmDeletion();

    expect(await screen.findByText(/still clocked in at Quay Cafe\./)).toBeOnTheScreen();
  });

  it('disables the deletion while a status is loading', async () => {
    await confirmDeletion({ kind: 'delay', durationMs: 10_000 });

    expect(screen.getByText(/^Checking whether you're clocked in/)).toBeOnTheScreen();
    expect(getSubmitButton()).toBeDisabled();
  });

  it('names a venue whose status request failed, and allows the deletion', async () => {
    await confirmDeletion({ kind: 'fail' });

    expect(await screen.findByText(/couldn't check .* at Quay Cafe\./)).toBeOnTheScreen();
    expect(getSubmitButton()).toBeEnabled();
  });
});

describe('privacy policy', () => {
  const POLICY_URL = 'https://example.com/privacy';

  beforeEach(() => {
    process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL = POLICY_URL;
  });
  afterEach(() => {
    delete process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL;
  });

  it('opens in the browser', async () => {
    jest.mocked(Linking.openURL).mockResolvedValueOnce(true);
    await renderSettings('staff');

    await pressControl(/Privacy policy/);

    expect(Linking.openURL).toHaveBeenLastCalledWith(POLICY_URL);
  });

  it('shows its address when no browser opens', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No activity found'));
    await renderSettings('staff');

    await pressControl(/Privacy policy/);

    expect(
      await screen.findByText(/The policy is at https:..example.com.privacy/),
    ).toBeOnTheScreen();
  });
});
