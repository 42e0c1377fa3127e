import type { Page, Request } from '@playwright/test';
import { setTimeout } from 'node:timers/promises';

import type { Role } from '@/api/generated';

import { saveContactSheets } from './contactSheet';
import { test } from './fixtures';
import { applyFontScale } from './fontScale';
import { goOffline, isApiUrl } from './page';
import { getScreenshotPath, SCREEN } from './screens';
import type { TestServer } from './server';
import { setTheme, THEMES } from './theme';
import { createEmptyVenue, createTestVenue, signInToDemo, type TestMember } from './venue';

/** A Tuesday morning, between breakfast and lunch service. */
const DEMO_TIME = '2027-01-12T10:24:00Z';
const IDLE_DURATION_MS = 500;
const UNAVAILABLE_ERROR = {
  code: 'UNAVAILABLE',
  message: 'Shiftbell is busy right now. Try again in a moment.',
};

interface Scene {
  /** The file name, in kebab case. */
  name: string;
  /** Who is signed in; null is signed out. */
  role: Role | null;
  path: string | ((member: TestMember) => Promise<string>);
  /** `empty` uses a new venue instead of the demo hotel; `offline` starts once the data is in. */
  state?: 'empty' | 'loading' | 'error' | 'offline';
  /** Runs before the screenshot. What it saves to the demo hotel stays for the rest of the run. */
  prepare?(page: Page, tools: SceneTools): Promise<unknown>;
}

interface SceneTools {
  server: TestServer;
  setTime(isoTime: string): Promise<void>;
}

/** Returns a function that resolves once `page` has had no request in flight for a while. */
function trackRequests(page: Page): () => Promise<void> {
  const pendingRequests = new Set<Request>();
  let requestCount = 0;
  page.on('request', (request) => {
    pendingRequests.add(request);
    requestCount += 1;
  });
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));
  page.on('domcontentloaded', () => pendingRequests.clear());

  return async function waitForIdle() {
    let previousCount;
    do {
      previousCount = requestCount;
      await setTimeout(IDLE_DURATION_MS);
      await page.evaluate(() => document.fonts.ready);
    } while (pendingRequests.size > 0 || requestCount !== previousCount);
  };
}

async function signIn(server: TestServer, { role, state }: Scene): Promise<TestMember | null> {
  if (role === null) return null;
  if (state !== 'empty') return signInToDemo(server, role);
  if (role === 'owner') return createEmptyVenue(server);
  return (await createTestVenue(server)).addMember(role);
}

async function resolvePath({ name, path }: Scene, member: TestMember | null): Promise<string> {
  if (typeof path === 'string') return path;
  if (!member) throw new Error(`Scene "${name}" computes its path, so it needs a role.`);
  return path(member);
}

async function openScene(page: Page, path: string, scene: Scene, tools: SceneTools) {
  // A request that never gets a reply leaves the screen loading, and never goes idle.
  const waitForIdle =
    scene.state === 'loading' ? () => setTimeout(IDLE_DURATION_MS) : trackRequests(page);
  if (scene.state === 'loading') await page.route(isApiUrl, () => undefined);
  if (scene.state === 'error') {
    await page.route(isApiUrl, (route) => route.fulfill({ status: 503, json: UNAVAILABLE_ERROR }));
  }

  await page.goto(path);
  const expectedText = scene.state === 'error' ? UNAVAILABLE_ERROR.message : /\w/;
  await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
  await waitForIdle();
  if (scene.state === 'offline') await goOffline(page);
  await scene.prepare?.(page, tools);
  if (scene.prepare || scene.state === 'offline') await waitForIdle();
}

/** Returns a `prepare` function that presses, in turn, the last button containing each name. */
export function pressButtons(...names: (string | RegExp)[]) {
  return async (page: Page) => {
    for (const name of names) await page.getByRole('button', { name }).last().click();
  };
}

/** Registers one screenshot per scene and theme, and the contact sheets of `feature`. */
export function defineScenes(feature: string, scenes: Scene[]): void {
  test.use({ demoTime: DEMO_TIME });

  for (const scene of scenes) {
    test(`${feature} ${scene.name}`, async ({ devices, server, setTime }) => {
      const member = await signIn(server, scene);
      const page = await devices.createPage(member);
      await openScene(page, await resolvePath(scene, member), scene, { server, setTime });
      // A phone has no hover state.
      await page.mouse.move(0, 0);
      if (SCREEN.fontScale) {
        await applyFontScale(page, SCREEN.fontScale);
        // Virtualised lists measure their rows again.
        await setTimeout(IDLE_DURATION_MS);
      }
      for (const theme of THEMES) {
        await setTheme(page, theme);
        const path = getScreenshotPath(feature, scene.name, theme);
        await page.screenshot({ path, animations: 'disabled' });
      }
    });
  }

  test.afterAll(async ({ browser }) => {
    const sceneNames = scenes.map(({ name }) => name);
    await saveContactSheets(browser, feature, sceneNames);
  });
}
