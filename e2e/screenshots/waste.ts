import type { Page } from '@playwright/test';

import { defineScenes } from '../support';

function fillForm(qty: string) {
  return async (page: Page) => {
    await page.getByRole('radio').first().click();
    await page.getByRole('textbox', { name: 'How much?' }).fill(qty);
    await page.getByRole('radio', { name: 'Spoiled' }).click();
  };
}

defineScenes('waste', [
  { name: 'log', role: 'staff', path: '/waste/new', prepare: fillForm('0.5') },
  {
    name: 'log-errors',
    role: 'staff',
    path: '/waste/new',
    prepare: (page) => page.getByRole('button', { name: 'Save waste' }).click(),
  },
  {
    name: 'log-item-search',
    role: 'staff',
    path: '/waste/new',
    async prepare(page) {
      await page.getByRole('button', { name: 'Item' }).click();
      await page.getByLabel('Search', { exact: true }).fill('ch');
    },
  },
  {
    name: 'log-above-stock-offline',
    role: 'staff',
    path: '/waste/new',
    state: 'offline',
    async prepare(page) {
      await fillForm('900')(page);
      await page.getByRole('button', { name: 'Add photo' }).click();
    },
  },
  {
    name: 'log-above-stock-manager',
    role: 'manager',
    path: '/waste/new',
    async prepare(page) {
      await fillForm('900')(page);
      await page.getByRole('button', { name: 'Save waste' }).click();
    },
  },
  { name: 'report', role: 'manager', path: '/waste/report' },
  { name: 'report-month', role: 'manager', path: '/waste/report?range=last30Days' },
  { name: 'report-this-week', role: 'manager', path: '/waste/report?range=thisWeek' },
  { name: 'report-today', role: 'manager', path: '/waste/report?range=today' },
  {
    name: 'entries',
    role: 'manager',
    path: '/waste/entries?startDate=2027-01-06&endDate=2027-01-12',
  },
  { name: 'report-empty', role: 'owner', path: '/waste/report', state: 'empty' },
]);
