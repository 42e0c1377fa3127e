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
