import type { Page } from '@playwright/test';

/** Granting an empty list makes Chromium deny every permission without a prompt. */
export async function denyCamera(page: Page): Promise<void> {
  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
}
