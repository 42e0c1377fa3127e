import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: 'e2e/benchmark',
  testMatch: 'run.ts',
  timeout: 300_000,
  workers: 1,
  reporter: 'dot',
  // Recording a trace would add to the measured durations.
  use: { ...baseConfig.use, trace: 'off' },
});
