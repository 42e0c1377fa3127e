import type { Page } from '@playwright/test';

import { defineScenes, goOnline, pressButton } from '../support';

const REFUSAL = { code: 'NOT_CLOCKED_IN', message: "You're not clocked in" };

async function queuePunches(page: Page) {
  await pressButton(page, 'Start break');
  await pressButton(page, 'End break');
  await pressButton(page, 'View');
}

defineScenes('sync', [
  { name: 'synced', role: 'staff', path: '/sync' },
  { name: 'pending', role: 'staff', path: '/clock', state: 'offline', prepare: queuePunches },
  {
    name: 'not-saved',
    role: 'staff',
    path: '/clock',
    state: 'offline',
    async prepare(page) {
      await queuePunches(page);
      await page.route('**/punches', (route) => route.fulfill({ status: 409, json: REFUSAL }));
      await goOnline(page);
    },
  },
  { name: 'not-found', role: 'staff', path: '/no-such-screen' },
]);
