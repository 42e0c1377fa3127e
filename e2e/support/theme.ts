import { expect, type Page } from '@playwright/test';

import { darkColorTokens, getColorVariableName, lightColorTokens } from '@/theme/tokens';

export const THEMES = ['light', 'dark'] as const;

type Theme = (typeof THEMES)[number];

const BACKGROUND_VARIABLE = getColorVariableName('background');
const RENDER_TIMEOUT_MS = 3_000;

/**
 * Switches the system theme and waits until the app has rendered it.
 *
 * Chromium drops a media query's change event if a script reads the query before the next frame,
 * which react-native-web does on every render. A dropped switch is reverted and repeated.
 */
export async function setTheme(page: Page, theme: Theme): Promise<void> {
  const { background } = theme === 'dark' ? darkColorTokens : lightColorTokens;
  const themeScope = page.locator(`[style*="${BACKGROUND_VARIABLE}:"]`).first();
  let attemptCount = 0;
  await expect(async () => {
    if (attemptCount > 0) {
      await page.emulateMedia({ colorScheme: theme === 'dark' ? 'light' : 'dark' });
      await page.evaluate(() => new Promise(requestAnimationFrame));
    }
    attemptCount += 1;
    await page.emulateMedia({ colorScheme: theme });
    await expect(themeScope).toHaveCSS(BACKGROUND_VARIABLE, background, {
      timeout: RENDER_TIMEOUT_MS,
    });
  }).toPass();
}
