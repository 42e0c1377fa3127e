import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { advanceTime } from './renderApp';

const SETTLE_DURATION_MS = 50;

/** Presses the last control with this `role` and `name`, which is the topmost when a sheet is open. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const controls = await screen.findAllByRole(role, { name });
  controls.slice(-1).forEach((control) => fireEvent.press(control));
  await advanceTime(SETTLE_DURATION_MS);
}

/** Presses a button twice before the app can render again, as taps do on a busy JavaScript thread. */
export async function doublePressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime(SETTLE_DURATION_MS);
}

export async function enterText(label: string, text: string): Promise<void> {
  const inputs = await screen.findAllByLabelText(label);
  inputs.slice(-1).forEach((input) => fireEvent.changeText(input, text));
  await advanceTime(SETTLE_DURATION_MS);
}

/** Confirms `date` in the open date picker. */
export async function pickDate(date: Date): Promise<void> {
  fireEvent(await screen.findByTestId('date-time-picker'), 'valueChange', date);
  if (Platform.OS === 'ios') await pressControl('Done');
}

/** Returns a function that presses Android's back button. Call this before the app renders. */
export function mockBackButton(): () => Promise<void> {
  const listeners = new Set<Parameters<typeof BackHandler.addEventListener>[1]>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });

  return async function pressBackButton() {
    const event = { type: 'hardwareBackPress', timeStamp: Date.now() };
    await act(async () => [...listeners].reverse().some((listener) => listener(event)));
    await advanceTime(SETTLE_DURATION_MS);
  };
}
