import type { Page } from '@playwright/test';

import { defineScenes } from '../support';

const LAST_WEEK_PATH = '/timesheets?date=2027-01-04';

function tapButtons(...names: (string | RegExp)[]) {
  return async (page: Page) => {
    for (const name of names) await page.getByRole('button', { name }).last().click();
  };
}

defineScenes('timesheets', [
  { name: 'last-week', role: 'manager', path: LAST_WEEK_PATH },
  { name: 'approve', role: 'manager', path: LAST_WEEK_PATH, prepare: tapButtons(/^Approve/) },
  { name: 'member-week', role: 'manager', path: LAST_WEEK_PATH, prepare: tapButtons(/Priya Nair/) },
  {
    name: 'missing-clock-out',
    role: 'manager',
    path: LAST_WEEK_PATH,
    prepare: tapButtons(/Tomasz Kowal/, /From 1/),
  },
  {
    name: 'export',
    role: 'manager',
    path: LAST_WEEK_PATH,
    prepare: tapButtons('Export for payroll'),
  },
  { name: 'supervisor', role: 'supervisor', path: '/timesheets' },
  { name: 'approved', role: 'manager', path: '/timesheets?date=2026-12-28' },
  { name: 'my-hours', role: 'staff', path: '/my-hours' },
  {
    name: 'history',
    role: 'manager',
    path: LAST_WEEK_PATH,
    prepare: async (page) => {
      await page.mouse.move(160, 300);
      await page.mouse.wheel(0, 900);
      await tapButtons(/Lucía Moreno/)(page);
      await page.getByText('History of changes').scrollIntoViewIfNeeded();
    },
  },
  { name: 'empty', role: 'owner', path: '/timesheets', state: 'empty' },
  { name: 'my-hours-empty', role: 'staff', path: '/my-hours', state: 'empty' },
  { name: 'loading', role: 'manager', path: '/timesheets', state: 'loading' },
  { name: 'error', role: 'manager', path: '/timesheets', state: 'error' },
  { name: 'no-permission', role: 'staff', path: '/timesheets' },
]);
