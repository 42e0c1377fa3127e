import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler } from 'react-native';

import { buildPost } from '@dev/fakeApi/handlers/posts';
import { addPunch } from '@dev/fakeApi/handlers/time_clock';
import { getMemberByRole } from '@dev/fakeApi/state';
import { enterText, pressControl } from '@dev/testing/interactions';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

const REVOCATION = {
  kind: 'refuse',
  status: 401,
  code: 'UNAUTHENTICATED',
  message: 'Sign in',
} as const;

async function renderKiosk() {
  const app = await renderApp({ path: '/settings/kiosks' });
  await pressControl('Use this device as a kiosk');
  await pressControl('Start kiosk mode');
  await screen.findByText('Tap your name');
  return app;
}

async function enterPin(pin: string) {
  for (const digit of pin) fireEvent.press(screen.getByText(digit));
  await advanceTime(50);
}

async function unlockAsAmara() {
  await pressControl(/^Amara Okafor/);
  await enterPin('1234');
}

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

describe('a kiosk', () => {
  it("replaces the manager's session", async () => {
    const { device } = await renderKiosk();

    expect(await device.secureStorage.getItem('token')).toBe('token-kiosk-1');
  });

  it('keeps the screen on', async () => {
    const { device } = await renderKiosk();

    expect(device.keepAwake).toHaveBeenCalledTimes(1);
  });

  it("returns to the name list on Android's back button", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderKiosk();
    await pressControl(/^Amara Okafor/);
    const [, handleBackPress] = addListener.mock.lastCall ?? [];

    await act(async () => handleBackPress?.({ type: 'hardwareBackPress', timeStamp: 0 }));

    expect(await screen.findByText('Tap your name')).toBeOnTheScreen();
  });

  it('shows a member their handover notes beside the clock buttons', async () => {
    const { api } = await renderKiosk();
    api.setHandler('listHandoverNotes', () => [buildPost({ body: 'Out of lemons' })]);

    await unlockAsAmara();

    expect(await screen.findByText('Out of lemons')).toBeOnTheScreen();
  });

  it("lists the member's next shifts", async () => {
    await renderKiosk();
    await unlockAsAmara();

    await pressControl('My shifts');

    expect(await screen.findByText('Tomorrow')).toBeOnTheScreen();
  });

  it('takes a fault report on the noticeboard', async () => {
    const { api } = await renderKiosk();
    await unlockAsAmara();

    await pressControl('Noticeboard');
    await pressControl('New post');
    await enterText("What's wrong?", 'Tap is leaking');
    await pressControl('Report fault');

    expect(api.getRequests('createPost')).toMatchObject([{ body: { kind: 'fault' } }]);
  });

  it('takes a handover note at clock-out and returns to the confirmation', async () => {
    const { api } = await renderKiosk();
    await unlockAsAmara();
    await pressControl('Clock In');
    await advanceTime(3000);
    await unlockAsAmara();

    await pressControl('Clock Out');
    await pressControl(/handover note/);
    await enterText('What should the next shift know?', 'Out of lemons');
    await pressControl('Leave note');

    expect(api.getRequests('createPost')).toHaveLength(1);
    expect(await screen.findByText('Clock out?')).toBeOnTheScreen();
  });

  it('confirms the time of a clock-in', async () => {
    await renderKiosk();
    await unlockAsAmara();

    await pressControl('Clock In');

    expect(screen.getByText('Clocked in at 09:00')).toBeOnTheScreen();
  });

  it('returns to the updated names 3 seconds after a punch', async () => {
    await renderKiosk();
    await unlockAsAmara();
    await pressControl('Clock In');

    await advanceTime(3000);

    expect(screen.getByRole('button', { name: 'Amara Okafor, On shift' })).toBeOnTheScreen();
  });

  it("does not offer one member's Undo to the next", async () => {
    await renderKiosk();
    await unlockAsAmara();
    await pressControl('Log waste');
    await pressControl('Chicken breast', 'radio');
    await pressControl('Spoiled', 'radio');
    await pressControl('Save waste');
    await screen.findByRole('button', { name: 'Undo' });

    await pressControl('Back to names');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('asks again after a wrong PIN', async () => {
    await renderKiosk();
    await pressControl(/^Amara Okafor/);

    await enterPin('9999');

    expect(screen.getByText("That PIN isn't right. Try again.")).toBeOnTheScreen();
    expect(screen.getByLabelText('0 of 4 digits entered')).toBeOnTheScreen();
  });

  it('keeps an offline PIN in secure storage only until the punch syncs', async () => {
    const { api, device, setOnline, restartApp } = await renderKiosk();
    await advanceTime(2000);
    await setOnline(false);
    await unlockAsAmara();
    await pressControl('Clock In');

    await restartApp('/');
    expect(await screen.findByRole('button', { name: 'Amara Okafor, On shift' })).toBeOnTheScreen();
    const storedPairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(storedPairs.join()).not.toContain('"1234"');

    await setOnline(true);
    await advanceTime(50);
    const [request] = api.getRequests('createPunch');
    expect(request?.headers['X-Member-Pin']).toBe('1234');
    expect(await device.secureStorage.getItem(`queuePin.${request?.body.id}`)).toBeNull();
  });

  it("approves an early clock-in with a manager's PIN", async () => {
    const { api } = await renderKiosk();
    api.setHandler('createPunch', ({ body: { id, type, deviceAt }, member }) =>
      addPunch(api.state, {
        id,
        type,
        effectiveAt: deviceAt,
        memberId: member.id,
        isEarly: true,
        reviewStatus: 'pending',
      }),
    );
    await unlockAsAmara();
    await pressControl('Clock In');

    await pressControl("Approve with a manager's PIN");
    await pressControl(/Marcus Reid/);
    await enterPin('1234');

    expect(screen.getByText('Approved by a manager.')).toBeOnTheScreen();
    expect(api.getRequests('overrideEarlyClockIn')[0]?.headers['X-Member-Id']).toBe(
      'member-manager',
    );
  });

  it("reads procedures with the member's PIN", async () => {
    const { api } = await renderKiosk();
    await unlockAsAmara();

    await pressControl('Procedures');

    expect(api.getRequests('listSops').at(-1)?.headers['X-Member-Id']).toBe('member-staff');
  });

  it('locks after 60 idle seconds', async () => {
    const { getPathname } = await renderKiosk();
    await unlockAsAmara();
    await pressControl('Procedures');

    await advanceTime(59_000);
    expect(getPathname()).toBe('/sops');
    await advanceTime(1000);

    expect(screen.getByText('Tap your name')).toBeOnTheScreen();
  });

  it('counts the idle time from the last touch', async () => {
    await renderKiosk();
    await unlockAsAmara();

    await advanceTime(40_000);
    fireEvent(screen.getByText('Amara Okafor'), 'startShouldSetResponderCapture');
    await advanceTime(40_000);

    expect(screen.getByRole('button', { name: 'Clock In' })).toBeOnTheScreen();
  });

  it('does not open other screens under a PIN', async () => {
    const { getPathname } = await renderKiosk();
    await unlockAsAmara();

    act(() => router.push('/departments'));
    await advanceTime(50);

    expect(getPathname()).toBe('/kiosk');
  });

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
