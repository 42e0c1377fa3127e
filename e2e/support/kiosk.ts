import type { Page } from '@playwright/test';

import { pressButton } from './page';

/** Enrols the device from the kiosk settings screen. */
export async function startKiosk(page: Page): Promise<void> {
  await pressButton(page, 'Use this device as a kiosk');
  await pressButton(page, 'Start kiosk mode');
  await page.getByText('Tap your name').waitFor();
}

export async function enterPin(page: Page, pin: string): Promise<void> {
  for (const digit of pin) await pressButton(page, digit);
}

/** Taps the name in the kiosk's list that contains `name`, and enters `pin`. */
export async function unlockKiosk(page: Page, name: string, pin = '1234'): Promise<void> {
  await page.getByRole('button', { name }).click();
  await enterPin(page, pin);
}
