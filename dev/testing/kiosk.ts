import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl } from './interactions';
import { advanceTime, renderApp } from './renderApp';

/** Starts the app as a manager and enrols the device as a kiosk. */
export async function renderKiosk() {
  const app = await renderApp({ path: '/settings/kiosks' });
  await pressControl('Use this device as a kiosk');
  await pressControl('Start kiosk mode');
  await screen.findByText('Tap your name');
  return app;
}

export async function enterPin(pin: string) {
  for (const digit of pin) fireEvent.press(screen.getByText(digit));
  await advanceTime(50);
}

export async function unlockAsAmara() {
  await pressControl(/^Amara Okafor/);
  await enterPin('1234');
}
