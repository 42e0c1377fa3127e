import { screen } from '@testing-library/react-native';

import { getMemberByRole } from '@dev/fakeApi/state';
import { enterText, pressControl } from '@dev/testing/interactions';
import { renderKiosk, unlockAsAmara } from '@dev/testing/kiosk';
import { renderApp } from '@dev/testing/renderApp';

const REVOCATION = {
  kind: 'refuse',
  status: 401,
  code: 'UNAUTHENTICATED',
  message: 'Sign in',
} as const;

async function signInAsManager(password: string, buttonName: string) {
  await enterText('Email', 'manager@shiftbell.test');
  await enterText('Password', password);
  await pressControl(buttonName);
}

describe('kiosk settings', () => {
  it('turns a kiosk off after confirmation', async () => {
    await renderApp({ path: '/settings/kiosks' });

    await pressControl('Turn off Bar tablet');
    await pressControl('Turn off');

    expect(await screen.findByText('No kiosks yet')).toBeOnTheScreen();
  });

  it('drops a member from "No PIN yet" once their PIN is set', async () => {
    await renderApp({
      path: '/settings/kiosks',
      arrange({ api }) {
        getMemberByRole(api.state, 'staff').hasPin = false;
      },
    });
    await pressControl(/Amara Okafor/);
    await enterText('New PIN', '2468');

    await pressControl('Save PIN');

    expect(screen.queryByText('No PIN yet')).not.toBeOnTheScreen();
  });

  it('is closed to staff', async () => {
    await renderApp({ role: 'staff', path: '/settings/kiosks' });

    expect(screen.getByText("You don't have access")).toBeOnTheScreen();
  });
});

describe('starting kiosk mode', () => {
  it("replaces the manager's session", async () => {
    const { device } = await renderKiosk();

    expect(await device.secureStorage.getItem('token')).toBe('token-kiosk-1');
  });

  it('asks before it discards an edited kiosk name', async () => {
    await renderApp({ path: '/settings/kiosks' });
    await pressControl('Use this device as a kiosk');
    await enterText('Kiosk name', 'Linen room');

    await pressControl('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps the screen on', async () => {
    const { device } = await renderKiosk();

    expect(device.keepAwake).toHaveBeenCalledTimes(1);
  });
});

describe('leaving kiosk mode', () => {
  it('refuses to exit with a wrong password', async () => {
    await renderKiosk();
    await pressControl('Leave kiosk mode');

    await signInAsManager('wrong', 'Sign in and leave');

    expect(screen.getByText("That email and password don't match.")).toBeOnTheScreen();
  });

  it("exits to the manager's session", async () => {
    const { device } = await renderKiosk();
    await pressControl('Leave kiosk mode');

    await signInAsManager('password', 'Sign in and leave');

    expect(screen.queryByText('Tap your name')).not.toBeOnTheScreen();
    expect(await device.secureStorage.getItem('token')).toBe('token-member-manager');
  });

  it('sends the punches left after a revocation once a manager signs in', async () => {
    const { api, setOnline } = await renderKiosk();
    await setOnline(false);
    await unlockAsAmara();
    await pressControl('Clock In');
    api.injectFault('createPunch', REVOCATION);
    await setOnline(true);
    expect(await screen.findByText(/^This kiosk was turned off/)).toBeOnTheScreen();

    await signInAsManager('password', 'Sign in');

    expect(api.getRequests('createPunch')[1]?.headers).toMatchObject({
      Authorization: 'Bearer token-member-manager',
      'X-Kiosk-Id': 'kiosk-1',
      'X-Member-Id': 'member-staff',
    });
  });
});
