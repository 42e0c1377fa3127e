import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';

import type { MemberRead, Role } from '@/api/generated';
import { useSessionStore } from '@/store/session';
import { enterText, pressControl } from '@dev/testing/interactions';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

const renderSettings = (role: Role) => renderApp({ role, path: '/settings' });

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

describe('venue', () => {
  it('sends only the edited settings', async () => {
    const { api } = await renderApp({ path: '/settings/venue' });
    await enterText('Overtime after', '37,5');
    await pressControl('Week starts on');
    await pressControl('Sunday');

    await pressControl('Save');

    expect(api.getRequests('updateVenue')[0]?.body).toEqual({
      overtimeThresholdHours: 37.5,
      weekStartDay: 6,
    });
  });

  it('shows a wrong password and keeps the venue', async () => {
    await renderSettings('owner');
    await pressControl(/Delete venue/);
    await enterText('Your password', 'wrong');

    await pressControl('Delete venue forever');

    expect(screen.getByText("That password isn't right.")).toBeOnTheScreen();
  });

  it('hides the ownership actions after a transfer', async () => {
    await renderSettings('owner');
    await pressControl(/Transfer ownership/);
    await pressControl('New owner');
    await pressControl('Marcus Reid');
    await enterText('Your password', 'password');

    await pressControl('Transfer ownership');

    expect(screen.queryByText('Delete venue')).not.toBeOnTheScreen();
  });
});

describe('several venues', () => {
  async function renderWithTwoVenues(role: Role, path: string) {
    const app = await renderApp({ role, path });
    const { api } = app;
    const secondVenue = { ...api.state.venue, id: 'venue-second', name: 'La Plaza' };
    const buildSecondMembership = (member: MemberRead) => ({
      venue: secondVenue,
      member: { ...member, id: 'member-second', venueId: secondVenue.id },
    });
    api.setHandler('createVenue', ({ member }) => buildSecondMembership(member));
    api.setHandler('listMemberships', ({ member }) => [
      { venue: api.state.venue, member },
      buildSecondMembership(member),
    ]);
    return app;
  }

  async function openVenuePicker() {
    const app = await renderWithTwoVenues('staff', '/');
    act(() => router.push('/settings'));
    await pressControl(/Switch venue/);
    return app;
  }

  it('opens Home in the chosen venue', async () => {
    const { getPathname } = await openVenuePicker();

    await pressControl(/La Plaza/);

    expect([getPathname(), useSessionStore.getState().activeVenueId]).toEqual([
      '/',
      'venue-second',
    ]);
  });

  it('opens Home in a newly created venue', async () => {
    const { getPathname } = await openVenuePicker();
    await pressControl(/Create a venue/);
    await enterText('Venue name', 'La Plaza');
    await pressControl('Time zone');
    await pressControl('Madrid, Spain');

    await pressControl('Create venue');

    expect(getPathname()).toBe('/');
  });

  it("switches after one confirmation that discards a covered form's input", async () => {
    const { getPathname } = await renderWithTwoVenues('manager', '/items/new');
    await enterText('Name', 'Lemons');
    act(() => router.push('/settings'));
    await pressControl(/Switch venue/);

    await pressControl('Discard');
    await pressControl(/La Plaza/);

    expect([getPathname(), useSessionStore.getState().activeVenueId]).toEqual([
      '/',
      'venue-second',
    ]);
  });

  it('explains the loss of the active venue', async () => {
    const { api } = await renderSettings('staff');
    api.setHandler('listMemberships', () => []);

    act(() => api.publishEvent('venues'));

    expect(await screen.findByText(/no longer have access/)).toBeOnTheScreen();
  });
});

describe('above an edited form', () => {
  async function openAboveForm(path: string) {
    const app = await renderApp({ role: 'owner', path: '/items/new' });
    await enterText('Name', 'Limes');
    act(() => router.push(path));
    return app;
  }

  describe.each([
    ['Sign out', '/settings'],
    ['Delete my data', '/settings'],
    ['Delete venue', '/settings'],
    ['Transfer ownership', '/settings'],
    ['Use this device as a kiosk', '/settings/kiosks'],
  ])('"%s"', (label, path) => {
    const labelPattern = new RegExp(label);

    it('is cancelled when the user keeps editing', async () => {
      await openAboveForm(path);
      await pressControl(labelPattern);

      await pressControl('Keep editing');

      expect(screen.queryByRole('heading', { name: labelPattern })).toBeNull();
    });

    it('continues when the user discards the input', async () => {
      await openAboveForm(path);
      await pressControl(labelPattern);

      await pressControl('Discard');

      expect(screen.getByRole('heading', { name: labelPattern })).toBeOnTheScreen();
    });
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

    await pressControl('Delete my account');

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
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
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
