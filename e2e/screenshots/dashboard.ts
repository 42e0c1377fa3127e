import type { Page } from '@playwright/test';

import { defineScenes } from '../support';

function scrollTo(text: string) {
  return (page: Page) =>
    page.getByText(text).evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

defineScenes('dashboard', [
  { name: 'manager', role: 'manager', path: '/' },
  { name: 'manager-lower', role: 'manager', path: '/', prepare: scrollTo('Labour today') },
  { name: 'supervisor', role: 'supervisor', path: '/' },
  { name: 'staff', role: 'staff', path: '/' },
  { name: 'staff-lower', role: 'staff', path: '/', prepare: scrollTo('Due today') },
  { name: 'new-venue', role: 'owner', path: '/', state: 'empty' },
  { name: 'attention', role: 'manager', path: '/attention' },
  { name: 'on-shift', role: 'manager', path: '/on-shift' },
  { name: 'staff-empty', role: 'staff', path: '/', state: 'empty' },
  { name: 'offline', role: 'manager', path: '/', state: 'offline' },
  { name: 'loading', role: 'manager', path: '/', state: 'loading' },
  { name: 'error', role: 'manager', path: '/', state: 'error' },
]);
