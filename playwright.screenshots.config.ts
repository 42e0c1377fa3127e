import { defineConfig } from '@playwright/test';

import { SCREEN } from './e2e/support/screens';
import baseConfig from './playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: 'e2e/screenshots',
  testMatch: '*.ts',
  outputDir: 'test-results/screenshots',
  fullyParallel: false,
  use: { ...baseConfig.use, viewport: SCREEN.viewport, deviceScaleFactor: 2 },
});
