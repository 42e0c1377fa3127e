import type { Page } from '@playwright/test';

import { createItem } from '@/api/generated';

import { expect, expectAccessible, recordPunch, START_TIME, test } from '../support';

/** Checks each path once its expected text shows that the data has loaded. */
async function expectScreensAccessible(page: Page, expectedTextsByPath: Record<string, string>) {
  for (const [path, expectedText] of Object.entries(expectedTextsByPath)) {
    await test.step(path, async () => {
      await page.goto(path);
      await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
      await expectAccessible(page);
    });
  }
}

test("a manager's screens meet WCAG AA", async ({ venue, devices }) => {
  const staff = await venue.addMember('staff', { hourlyRate: 15 });
  await recordPunch(staff, 'in', START_TIME);
  const { data: item } = await createItem({
    client: venue.owner.client,
    body: { name: 'Lemons', unit: 'each', costPerUnit: 0.25, par: 60, onHand: 18, area: 'Walk-in' },
  });

  await expectScreensAccessible(await devices.createPage(venue.owner), {
    '/': 'On shift now',
    [`/items/${item.id}`]: 'History',
    '/order-list': 'Lemons',
    [`/team/${staff.member.id}`]: '£15.00 an hour',
    '/settings/venue': 'Time zone',
  });
});

test("a staff member's screens meet WCAG AA in the dark theme", async ({ venue, devices }) => {
  const staff = await venue.addMember('staff');
  await recordPunch(staff, 'in', START_TIME);
  const page = await devices.createPage(staff);
  await page.emulateMedia({ colorScheme: 'dark' });

  await expectScreensAccessible(page, {
    '/': 'No checklists today',
    '/more': 'Noticeboard',
    '/my-hours': 'Shifts worked',
    '/time-off': 'No time off coming up',
    '/settings': 'Sign out',
    '/settings/notifications': 'Shift reminders',
  });
});
