import { defineScenes, pressButton } from '../support';

defineScenes('time_clock', [
  { name: 'on-shift', role: 'staff', path: '/clock' },
  {
    name: 'offline-break',
    role: 'staff',
    path: '/clock',
    state: 'offline',
    prepare: (page) => pressButton(page, 'Start break'),
  },
  {
    name: 'clock-out',
    role: 'staff',
    path: '/clock',
    prepare: (page) => pressButton(page, 'Clock Out'),
  },
  { name: 'off', role: 'supervisor', path: '/clock' },
  {
    name: 'not-clocked-in',
    role: 'supervisor',
    path: '/clock',
    prepare: (page) => pressButton(page, 'Clock Out'),
  },
  { name: 'loading', role: 'staff', path: '/clock', state: 'loading' },
  {
    name: 'home-before-shift',
    role: 'staff',
    path: '/',
    async prepare(page, { setTime }) {
      await setTime('2027-01-13T06:56:00Z');
      await page.reload();
      await page.getByText(/^Next shift/).waitFor();
    },
  },
  {
    name: 'forgotten-clock-out',
    role: 'staff',
    path: '/',
    async prepare(page, { setTime }) {
      await setTime('2027-01-12T21:00:00Z');
      await page.reload();
      await pressButton(page, 'Clock Out');
    },
  },
  {
    name: 'overnight-from-last-week',
    role: 'staff',
    path: '/clock',
    state: 'empty',
    async prepare(page, { setTime }) {
      await setTime('2027-01-17T22:00:00Z');
      await page.reload();
      await pressButton(page, 'Clock In');
      await page.getByText('Synced').waitFor();
      await setTime('2027-01-18T06:00:00Z');
      await page.reload();
      await pressButton(page, 'Clock Out');
      await page.getByRole('dialog').getByRole('button', { name: 'Clock Out' }).click();
      await page.getByText('Synced').nth(1).waitFor();
      await page.getByText(/counts in last week/).scrollIntoViewIfNeeded();
    },
  },
  { name: 'requests', role: 'manager', path: '/requests' },
  {
    name: 'request',
    role: 'manager',
    path: '/requests',
    prepare: (page) => pressButton(page, /Time correction/),
  },
  {
    name: 'requests-decided',
    role: 'manager',
    path: '/requests',
    prepare: (page) => page.getByRole('tab', { name: 'Decided' }).click(),
  },
  { name: 'requests-empty', role: 'staff', path: '/requests', state: 'empty' },
]);
