import type { Page } from '@playwright/test';

import {
  createItem,
  createMember,
  createPost,
  createShift,
  getClockStatus,
  listItems,
  listKiosks,
  listPendingRequests,
  publishShifts,
  revokeKiosk,
} from '@/api/generated';

import {
  expect,
  expectAccessible,
  goOffline,
  goOnline,
  pressButton,
  submitSignIn,
  test,
} from '../support';
import { enterPin, startKiosk, unlockKiosk } from '../support/kiosk';

async function clockIn(page: Page, name: string) {
  await unlockKiosk(page, name);
  await pressButton(page, 'Clock In');
}

test('a member without an email address clocks in and logs waste', async ({ venue, openApp }) => {
  const { client } = venue.owner;
  await createMember({ client, body: { displayName: 'Pat Porter', pin: '1234' } });
  await createItem({
    client,
    body: { name: 'Tomatoes', unit: 'kg', costPerUnit: 4, par: 0, area: 'Fridge', onHand: 10 },
  });
  const manager = await venue.addMember('manager');
  const page = await openApp(manager, '/settings/kiosks');
  await startKiosk(page);
  await expectAccessible(page);

  await clockIn(page, 'Pat Porter');
  await unlockKiosk(page, 'Pat Porter, On shift');
  await pressButton(page, 'Log waste');
  await pressButton(page, 'Item');
  await page.getByRole('button', { name: 'Tomatoes' }).click();
  await page.getByLabel('How much?').fill('2');
  await page.getByRole('radio', { name: 'Spoiled' }).click();
  await pressButton(page, 'Save waste');
  await pressButton(page, 'Back to names');
  await pressButton(page, 'Leave kiosk mode');
  await submitSignIn(page, manager.user.email, 'Sign in and leave');

  await expect(page.getByRole('tab', { name: 'Roster' })).toBeVisible();
  expect((await listItems({ client })).data).toMatchObject([{ onHand: 8 }]);
  expect((await listKiosks({ client })).data).toEqual([]);
});

test('a member without an email address asks to correct a missing clock-out', async ({
  venue,
  openApp,
  setTime,
}) => {
  const { client } = venue.owner;
  await createMember({ client, body: { displayName: 'Pat Porter', pin: '1234' } });
  const page = await openApp(await venue.addMember('manager'), '/settings/kiosks');
  await startKiosk(page);
  await clockIn(page, 'Pat Porter');
  await page.getByRole('button', { name: 'Pat Porter, On shift' }).waitFor();
  await setTime('2027-01-13T09:00:00Z');

  await unlockKiosk(page, 'Pat Porter');
  await pressButton(page, 'Add time');
  await page.getByLabel('Clock out', { exact: true }).fill('17:00');
  await page.getByLabel('Reason').fill('Forgot to clock out');
  await pressButton(page, 'Send request');

  await expect
    .poll(async () => (await listPendingRequests({ client })).data)
    .toMatchObject([{ kind: 'punch_correction', memberName: 'Pat Porter' }]);
});

test('a tablet in landscape shows a handover note and every shortcut without scrolling', async ({
  venue,
  openApp,
}) => {
  const { client } = venue.owner;
  const departmentId = venue.department.id;
  await venue.addMember('staff', { pin: '1234' });
  await createPost({ client, body: { kind: 'handover', departmentId, body: 'Out of lemons' } });
  const page = await openApp(await venue.addMember('manager'), '/settings/kiosks');
  await page.setViewportSize({ width: 1180, height: 820 });
  await startKiosk(page);

  await unlockKiosk(page, 'Sam Stewart');

  await expect(page.getByText('Out of lemons')).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Requests' })).toBeInViewport({ ratio: 1 });
});

test("a manager's PIN approves an early clock-in", async ({ venue, openApp }) => {
  const { client } = venue.owner;
  const staff = await venue.addMember('staff', { pin: '1234' });
  const manager = await venue.addMember('manager', { pin: '9876' });
  const shift = { start: '2027-01-12T12:00:00Z', end: '2027-01-12T20:00:00Z', roleLabel: 'Chef' };
  await createShift({
    client,
    body: { ...shift, memberId: staff.member.id, departmentId: venue.department.id },
  });
  await publishShifts({ client, body: { startDate: '2027-01-12', endDate: '2027-01-12' } });
  const page = await openApp(manager, '/settings/kiosks');
  await startKiosk(page);

  await clockIn(page, 'Sam Stewart');
  await pressButton(page, "Approve with a manager's PIN");
  await enterPin(page, '9876');

  await expect(page.getByText('Approved by a manager.')).toBeVisible();
  const { data: clock } = await getClockStatus({ client: staff.client });
  expect(clock.punches).toMatchObject([{ source: 'kiosk', reviewStatus: 'approved' }]);
});

test('a punch left on a revoked kiosk reaches a manager', async ({ venue, openApp }) => {
  const { client } = venue.owner;
  await venue.addMember('staff', { pin: '1234' });
  const manager = await venue.addMember('manager');
  const page = await openApp(manager, '/settings/kiosks');
  await startKiosk(page);
  await goOffline(page);
  await clockIn(page, 'Sam Stewart');
  await expect(page.getByText("You're offline. 1 change will sync later.")).toBeVisible();

  for (const { id } of (await listKiosks({ client })).data) {
    await revokeKiosk({ client, path: { kiosk_id: id } });
  }
  await goOnline(page);
  await submitSignIn(page, manager.user.email);

  await expect
    .poll(async () => (await listPendingRequests({ client })).data)
    .toMatchObject([{ kind: 'late_punch', memberName: 'Sam Stewart' }]);
});
