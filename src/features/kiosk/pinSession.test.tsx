import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler } from 'react-native';

import { enterText, pressControl } from '@dev/testing/interactions';
import { enterPin, renderKiosk, unlockAsAmara } from '@dev/testing/kiosk';
import { advanceTime } from '@dev/testing/renderApp';

describe('a PIN session', () => {
  it('asks again after a wrong PIN', async () => {
    await renderKiosk();
    await pressControl(/^Amara Okafor/);

    await enterPin('9999');

    expect(screen.getByText("That PIN isn't right. Try again.")).toBeOnTheScreen();
    expect(screen.getByLabelText('0 of 4 digits entered')).toBeOnTheScreen();
  });

  it("returns to the name list on Android's back button", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderKiosk();
    await pressControl(/^Amara Okafor/);
    const [, handleBackPress] = addListener.mock.lastCall ?? [];

    await act(async () => handleBackPress?.({ type: 'hardwareBackPress', timeStamp: 0 }));

    expect(await screen.findByText('Tap your name')).toBeOnTheScreen();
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
});

describe('staff screens under a PIN', () => {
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

  it("reads procedures with the member's PIN", async () => {
    const { api } = await renderKiosk();
    await unlockAsAmara();

    await pressControl('Procedures');

    expect(api.getRequests('listSops').at(-1)?.headers['X-Member-Id']).toBe('member-staff');
  });

  it('does not open other screens under a PIN', async () => {
    const { getPathname } = await renderKiosk();
    await unlockAsAmara();

    act(() => router.push('/departments'));
    await advanceTime(50);

    expect(getPathname()).toBe('/kiosk');
  });
});
