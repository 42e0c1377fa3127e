import type { Page } from '@playwright/test';

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).last().click();
}

/** Enrols the device from the kiosk settings screen. */
export async function startKiosk(page: Page): Promise<void> {
  await pressButton(page, 'Use this device as a kiosk');
  await pressButton(page, 'Start kiosk mode');
  await page.getByText('Tap your name').waitFor();
}

export async function enterPin(page: Page, pin: string): Promise<void> {
  for (const digit of pin) await pressButton(page, digit);
}
