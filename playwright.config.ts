import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e/flows',
  globalSetup: './e2e/support/exportApp.ts',
  forbidOnly: Boolean(process.env.CI),
  // Each worker runs its own server and database; `--workers` adds more.
  workers: process.env.CI ? 2 : 1,
  fullyParallel: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    contextOptions: { reducedMotion: 'reduce' },
    permissions: ['camera', 'clipboard-read', 'clipboard-write'],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--use-fake-device-for-media-stream', '--disable-gpu', '--disable-quic'],
    },
  },
});
