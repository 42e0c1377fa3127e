import type { Page } from '@playwright/test';

import { defineScenes } from '../support';

const tapButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).last().click();

defineScenes('time_clock', [
  { name: 'on-shift', role: 'staff', path: '/clock' },
  {
    name: 'offline-break',
    role: 'staff',
    path: '/clock',
    state: 'offline',
    prepare: (page) => tapButton(page, 'Start break'),
  },
  {
    name: 'clock-out',
    role: 'staff',
    path: '/clock',
    prepare: (page) => tapButton(page, 'Clock Out'),
  },
  { name: 'off', role: 'supervisor', path: '/clock' },
  {
    name: 'not-clocked-in',
    role: 'supervisor',
    path: '/clock',
    prepare: (page) => tapButton(page, 'Clock Out'),
  },
  { name: 'loading', role: 'staff', path: '/clock', state: 'loading' },
  { name: 'requests', role: 'manager', path: '/requests' },
  {
    name: 'request',
    role: 'manager',
    path: '/requests',
    prepare: (page) => tapButton(page, /Time correction/),
  },
  {
    name: 'requests-decided',
    role: 'manager',
    path: '/requests',
    prepare: (page) => page.getByRole('tab', { name: 'Decided' }).click(),
  },
  { name: 'requests-empty', role: 'staff', path: '/requests', state: 'empty' },
]);
