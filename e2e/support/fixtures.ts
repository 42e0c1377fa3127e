import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';

import { START_TIME } from '@dev/testing/startTime';

import { startServer, type TestServer } from './server';
import { buildStorageState } from './storedSession';
import { createTestVenue, type TestMember, type TestUser, type TestVenue } from './venue';

// Chromium logs every refused or dropped request, which the app is expected to handle.
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

interface Devices {
  /** Opens a blank page on a new device, signed in as `user`. */
  createPage(user: TestMember | TestUser | null): Promise<Page>;
  setTime(isoTime: string): Promise<void>;
}

interface TestFixtures {
  devices: Devices;
  /** A new venue with an owner and a Kitchen department. */
  venue: TestVenue;
  /** Opens `path` on a new device, signed in as `user`, or signed out for null. */
  openApp(user: TestMember | TestUser | null, path?: string): Promise<Page>;
  /** Sets the time of the server and of every device. It keeps running from there. */
  setTime(isoTime: string): Promise<void>;
}

interface WorkerFixtures {
  /** When set, the database holds the demo hotel and each test starts at this time. */
  demoTime: string | undefined;
  server: TestServer;
}

function collectErrors(context: BrowserContext, errors: string[]): void {
  context.on('weberror', (webError) => errors.push(String(webError.error().stack)));
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) {
      errors.push(message.text());
    }
  });
  context.on('response', (response) => {
    if (response.status() === 500) errors.push(`Status 500 from ${response.url()}`);
  });
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  demoTime: [undefined, { scope: 'worker', option: true }],

  server: [
    async ({ demoTime }, use) => {
      const server = await startServer(demoTime);
      await use(server);
      await server.stopServer();
    },
    { scope: 'worker', timeout: 300_000 },
  ],

  devices: [
    async ({ browser, server, demoTime }, use) => {
      const contexts: BrowserContext[] = [];
      const browserErrors: string[] = [];
      let offsetMs = 0;

      async function setTime(isoTime: string) {
        const now = new Date(isoTime);
        offsetMs = now.getTime() - Date.now();
        await server.setTime(now);
        await Promise.all(contexts.map((context) => context.clock.setSystemTime(now)));
      }

      async function createPage(user: TestMember | TestUser | null) {
        const context = await browser.newContext({
          baseURL: server.origin,
          storageState: user ? buildStorageState(server.origin, user) : undefined,
        });
        contexts.push(context);
        collectErrors(context, browserErrors);
        await context.clock.setSystemTime(Date.now() + offsetMs);
        return context.newPage();
      }

      await setTime(demoTime ?? START_TIME);
      await use({ createPage, setTime });
      await Promise.all(contexts.map((context) => context.close()));
      expect(browserErrors, 'browser errors').toEqual([]);
    },
    { auto: true },
  ],

  venue: async ({ server }, use) => {
    await use(await createTestVenue(server));
  },

  openApp: async ({ devices }, use) => {
    await use(async (user, path = '/') => {
      const page = await devices.createPage(user);
      await page.goto(path);
      return page;
    });
  },

  setTime: async ({ devices }, use) => {
    await use(devices.setTime);
  },
});
