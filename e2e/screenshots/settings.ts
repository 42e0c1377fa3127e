import type { Page } from '@playwright/test';

import { defineScenes, goOffline } from '../support';

const openRow = (title: string) => (page: Page) => page.getByText(title, { exact: true }).click();

defineScenes('settings', [
  { name: 'staff', role: 'staff', path: '/settings' },
  { name: 'owner', role: 'owner', path: '/settings' },
  { name: 'venue', role: 'manager', path: '/settings/venue' },
  {
    name: 'time-zone',
    role: 'manager',
    path: '/settings/venue',
    async prepare(page) {
      await page.getByRole('button', { name: 'Time zone' }).click();
      await page.getByRole('textbox', { name: 'Search' }).fill('australia');
    },
  },
  { name: 'password', role: 'staff', path: '/settings', prepare: openRow('Password') },
  { name: 'delete-data', role: 'staff', path: '/settings', prepare: openRow('Delete my data') },
  {
    name: 'delete-data-offline',
    role: 'staff',
    path: '/settings',
    state: 'empty',
    async prepare(page, { setTime }) {
      await goOffline(page);
      // Makes the cached clock status stale.
      await setTime('2027-01-12T10:30:00Z');
      await openRow('Delete my data')(page);
      await page.getByText(/couldn't check/).waitFor();
    },
  },
  {
    name: 'delete-data-as-owner',
    role: 'owner',
    path: '/settings',
    prepare: openRow('Delete my data'),
  },
  { name: 'transfer', role: 'owner', path: '/settings', prepare: openRow('Transfer ownership') },
  { name: 'delete-venue', role: 'owner', path: '/settings', prepare: openRow('Delete venue') },
  { name: 'sign-out', role: 'staff', path: '/settings', prepare: openRow('Sign out') },
]);
