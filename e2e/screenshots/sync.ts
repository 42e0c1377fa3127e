import type { Page } from '@playwright/test';

import type { QueueEntry } from '@/offline/queueEntry';

import { defineScenes, pressButton } from '../support';

type SampleEntry = Pick<QueueEntry, 'title' | 'detail' | 'refusalMessage'>;

const PENDING_ENTRIES: SampleEntry[] = [
  { title: 'Break started' },
  { title: 'Waste', detail: '2 kg Chicken breast · Spoiled · Left out overnight' },
];
const REFUSED_ENTRIES: SampleEntry[] = [
  { title: 'Clocked in', refusalMessage: 'Already clocked in' },
  {
    title: 'Stock count',
    detail: 'Walk-in\nChicken breast, 7 kg\nLemons, 18\nWhole milk, 9 L\nUnsalted butter, 6.25 kg',
    refusalMessage: 'Only a supervisor or manager can count stock.',
  },
];

/** Restarts the app with `samples` in its write queue. A pending one needs an offline scene. */
async function storeEntries(page: Page, samples: SampleEntry[]) {
  await page.evaluate((entries) => {
    const [{ venue, member }] = JSON.parse(localStorage['session.v1']).memberships;
    entries.forEach((sample, sequence) => {
      const id = `sample-${sequence}`;
      const entry: QueueEntry = {
        ...sample,
        version: 1,
        id,
        sequence,
        operation: 'sample',
        body: { id, deviceAt: new Date().toISOString() },
        topics: [],
        author: { ownerId: member.userId, isKiosk: false, venueId: venue.id, memberId: member.id },
        status: sample.refusalMessage ? 'refused' : 'pending',
      };
      localStorage.setItem(`queue.${id}`, JSON.stringify(entry));
    });
  }, samples);
  await page.reload();
  await page.getByRole('heading').first().waitFor();
}

defineScenes('sync', [
  { name: 'synced', role: 'staff', path: '/sync' },
  {
    name: 'pending',
    role: 'staff',
    path: '/sync',
    state: 'offline',
    prepare: (page) => storeEntries(page, PENDING_ENTRIES),
  },
  {
    name: 'not-saved-banner',
    role: 'manager',
    path: '/',
    prepare: (page) => storeEntries(page, REFUSED_ENTRIES),
  },
  {
    name: 'not-saved',
    role: 'staff',
    path: '/sync',
    state: 'offline',
    prepare: (page) => storeEntries(page, [...REFUSED_ENTRIES, ...PENDING_ENTRIES]),
  },
  {
    name: 'dismiss',
    role: 'staff',
    path: '/sync',
    async prepare(page) {
      await storeEntries(page, REFUSED_ENTRIES);
      await pressButton(page, 'Dismiss Stock count');
    },
  },
  { name: 'not-found', role: 'staff', path: '/no-such-screen' },
]);
