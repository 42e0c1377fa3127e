import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

export function isApiUrl(url: URL): boolean {
  return url.pathname.startsWith('/api/');
}

function isAppFileUrl(url: URL): boolean {
  return url.protocol === 'http:' && !isApiUrl(url);
}

/** Finds the last button with this name, which is the topmost when a dialog is open. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true }).last();
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await getButton(page, name).click();
}

export async function openTab(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export function getInput(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

/** Airplane mode. The app's own files stay available, so `page.reload()` is an offline start. */
export async function goOffline(page: Page): Promise<void> {
  await page.route(isAppFileUrl, async (route) => route.fulfill({ response: await route.fetch() }));
  await page.context().setOffline(true);
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().setOffline(false);
  await page.unroute(isAppFileUrl);
}

/** Returns the number of taps that `performActions` makes on `page`. Typing is not counted. */
export async function countTaps(page: Page, performActions: () => Promise<void>): Promise<number> {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('pointerdown', () => (state.tapCount += 1), { capture: true });
    return state;
  });
  await performActions();
  return counter.evaluate(({ tapCount }) => tapCount);
}

/** Fails if axe finds a WCAG 2.1 A or AA violation on the current screen. */
export async function expectAccessible(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    // These two concern only a browser: the document's title and keyboard scrolling.
    .disableRules(['document-title', 'scrollable-region-focusable'])
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
  );
  expect(findings).toEqual([]);
}
