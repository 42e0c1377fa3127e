import type { Page } from '@playwright/test';

import { defineScenes, goOffline, pressButton } from '../support';
import { startKiosk, unlockKiosk } from '../support/kiosk';

const SETTINGS = { role: 'manager', path: '/settings/kiosks' } as const;

async function searchAndUnlock(page: Page, name: string) {
  await page.getByLabel('Find your name').fill(name);
  await unlockKiosk(page, name);
}

/** Returns a `prepare` function that enrols the device and then runs `prepare`. */
function prepareKiosk(prepare: (page: Page) => Promise<unknown>) {
  return async (page: Page) => {
    await startKiosk(page);
    await prepare(page);
  };
}

function pressUnderPin(buttonName: string) {
  return prepareKiosk(async (page) => {
    await unlockKiosk(page, 'Amara Okafor');
    await pressButton(page, buttonName);
  });
}

defineScenes('kiosk', [
  { name: 'settings', ...SETTINGS },
  { name: 'settings-empty', ...SETTINGS, state: 'empty' },
  {
    name: 'enrolment',
    ...SETTINGS,
    prepare: (page) => pressButton(page, 'Use this device as a kiosk'),
  },
  { name: 'names', ...SETTINGS, prepare: startKiosk },
  {
    name: 'pin',
    ...SETTINGS,
    prepare: prepareKiosk((page) => unlockKiosk(page, 'Amara Okafor', '12')),
  },
  {
    name: 'wrong-pin',
    ...SETTINGS,
    prepare: prepareKiosk((page) => unlockKiosk(page, 'Amara Okafor', '0000')),
  },
  {
    name: 'actions',
    ...SETTINGS,
    prepare: prepareKiosk((page) => unlockKiosk(page, 'Amara Okafor')),
  },
  {
    name: 'shortcuts',
    ...SETTINGS,
    prepare: prepareKiosk(async (page) => {
      await unlockKiosk(page, 'Amara Okafor');
      await page.getByRole('button', { name: 'Got it' }).waitFor();
      await page.getByRole('button', { name: 'Requests' }).scrollIntoViewIfNeeded();
    }),
  },
  { name: 'clock-out', ...SETTINGS, prepare: pressUnderPin('Clock Out') },
  { name: 'checklists', ...SETTINGS, prepare: pressUnderPin('Checklists') },
  { name: 'shifts', ...SETTINGS, prepare: pressUnderPin('My shifts') },
  { name: 'hours', ...SETTINGS, prepare: pressUnderPin('My hours') },
  { name: 'time-off', ...SETTINGS, prepare: pressUnderPin('Time off') },
  {
    name: 'time-off-request',
    ...SETTINGS,
    prepare: prepareKiosk(async (page) => {
      await searchAndUnlock(page, 'Agnieszka');
      await pressButton(page, 'Time off');
      await pressButton(page, 'Request time off');
    }),
  },
  {
    name: 'toast',
    ...SETTINGS,
    prepare: prepareKiosk(async (page) => {
      await searchAndUnlock(page, 'Agnieszka');
      await pressButton(page, 'Time off');
      await pressButton(page, 'Request time off');
      await pressButton(page, 'Send request');
    }),
  },
  {
    name: 'requests',
    ...SETTINGS,
    prepare: prepareKiosk(async (page) => {
      await searchAndUnlock(page, 'Joe Sullivan');
      await pressButton(page, 'Requests');
    }),
  },
  {
    name: 'missing-clock-out',
    ...SETTINGS,
    async prepare(page, { setTime }) {
      await setTime('2027-01-13T06:56:00Z');
      await startKiosk(page);
      await searchAndUnlock(page, 'Amara Okafor');
      await page.getByRole('button', { name: 'Add time' }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'offline-punch',
    ...SETTINGS,
    prepare: prepareKiosk(async (page) => {
      await goOffline(page);
      await unlockKiosk(page, 'Amara Okafor');
      await pressButton(page, 'Start break');
    }),
  },
  {
    name: 'exit',
    ...SETTINGS,
    prepare: prepareKiosk((page) => pressButton(page, 'Leave kiosk mode')),
  },
]);
