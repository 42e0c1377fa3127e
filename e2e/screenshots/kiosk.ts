import type { Page } from '@playwright/test';

import { defineScenes, goOffline, pressButton } from '../support';
import { enterPin, startKiosk } from '../support/kiosk';

const SETTINGS = { role: 'manager', path: '/settings/kiosks' } as const;

async function enterAmarasPin(page: Page, pin: string) {
  await page.getByRole('button', { name: 'Amara Okafor' }).click();
  await enterPin(page, pin);
}

/** Returns a `prepare` function that enrols the device and then runs `prepare`. */
function prepareKiosk(prepare: (page: Page) => Promise<unknown>) {
  return async (page: Page) => {
    await startKiosk(page);
    await prepare(page);
  };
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
  { name: 'pin', ...SETTINGS, prepare: prepareKiosk((page) => enterAmarasPin(page, '12')) },
  { name: 'wrong-pin', ...SETTINGS, prepare: prepareKiosk((page) => enterAmarasPin(page, '0000')) },
  { name: 'actions', ...SETTINGS, prepare: prepareKiosk((page) => enterAmarasPin(page, '1234')) },
  {
    name: 'clock-out',
    ...SETTINGS,
    prepare: prepareKiosk(async (page) => {
      await enterAmarasPin(page, '1234');
      await pressButton(page, 'Clock Out');
    }),
  },
  {
    name: 'checklists',
    ...SETTINGS,
    prepare: prepareKiosk(async (page) => {
      await enterAmarasPin(page, '1234');
      await pressButton(page, 'Checklists');
    }),
  },
  {
    name: 'shifts',
    ...SETTINGS,
    prepare: prepareKiosk(async (page) => {
      await enterAmarasPin(page, '1234');
      await pressButton(page, 'My shifts');
    }),
  },
  {
    name: 'hours',
    ...SETTINGS,
    prepare: prepareKiosk(async (page) => {
      await enterAmarasPin(page, '1234');
      await pressButton(page, 'My hours');
    }),
  },
  {
    name: 'time-off',
    ...SETTINGS,
    prepare: prepareKiosk(async (page) => {
      await enterAmarasPin(page, '1234');
      await pressButton(page, 'Time off');
    }),
  },
  {
    name: 'offline-punch',
    ...SETTINGS,
    prepare: prepareKiosk(async (page) => {
      await goOffline(page);
      await enterAmarasPin(page, '1234');
      await pressButton(page, 'Start break');
    }),
  },
  {
    name: 'exit',
    ...SETTINGS,
    prepare: prepareKiosk((page) => pressButton(page, 'Leave kiosk mode')),
  },
]);
