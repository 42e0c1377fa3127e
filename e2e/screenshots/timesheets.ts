import { listMembers } from '@/api/generated';

import { defineScenes, pressButton, pressButtons } from '../support';

const LAST_WEEK_PATH = '/timesheets?date=2027-01-04';

defineScenes('timesheets', [
  { name: 'this-week', role: 'manager', path: '/timesheets' },
  { name: 'last-week', role: 'manager', path: LAST_WEEK_PATH },
  {
    name: 'go-to-date',
    role: 'manager',
    path: LAST_WEEK_PATH,
    prepare: pressButtons(/^Last week/),
  },
  { name: 'approve', role: 'manager', path: LAST_WEEK_PATH, prepare: pressButtons(/^Approve/) },
  {
    name: 'member-week',
    role: 'manager',
    path: '/timesheets',
    prepare: pressButtons(/Priya Nair/),
  },
  {
    name: 'missing-clock-out',
    role: 'manager',
    path: '/',
    prepare: pressButtons(/^Missing clock-out/),
  },
  {
    name: 'export',
    role: 'manager',
    path: LAST_WEEK_PATH,
    prepare: pressButtons('Export for payroll'),
  },
  { name: 'supervisor', role: 'supervisor', path: '/timesheets' },
  { name: 'approved', role: 'manager', path: '/timesheets?date=2026-12-28' },
  { name: 'my-hours', role: 'staff', path: '/my-hours' },
  {
    name: 'my-hours-pending-sync',
    role: 'staff',
    path: '/clock',
    state: 'offline',
    async prepare(page) {
      await pressButton(page, 'Start break');
      await page.getByText(/saved on this device/).waitFor();
      await page.goto('/my-hours');
      await page.getByText(/pending sync/).waitFor();
    },
  },
  {
    name: 'history',
    role: 'manager',
    async path({ client }) {
      const { data: members } = await listMembers({ client });
      const member = members.find(({ displayName }) => displayName === 'Lucía Moreno');
      return `/timesheets/${member?.id}?date=2027-01-04`;
    },
    prepare: async (page) => {
      await page.getByText('History of changes').evaluate((element) => element.scrollIntoView());
    },
  },
  { name: 'empty', role: 'owner', path: '/timesheets', state: 'empty' },
  { name: 'my-hours-empty', role: 'staff', path: '/my-hours', state: 'empty' },
  { name: 'loading', role: 'manager', path: '/timesheets', state: 'loading' },
  { name: 'error', role: 'manager', path: '/timesheets', state: 'error' },
  { name: 'no-permission', role: 'staff', path: '/timesheets' },
]);
