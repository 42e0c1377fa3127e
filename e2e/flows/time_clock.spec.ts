import { getClockStatus } from '@/api/generated';

import {
  countTaps,
  expect,
  expectAccessible,
  goOffline,
  goOnline,
  pressButton,
  recordPunch,
  test,
} from '../support';

test(
  '8.5 hours with a 30-minute break give 8.00 h',
  { tag: '@acceptance' },
  async ({ venue, openApp, setTime }) => {
    const page = await openApp(await venue.addMember('staff', { hourlyRate: 15 }));
    const steps = [
      { time: '09:00', buttons: ['Clock In'], result: 'Clocked in at 09:00' },
      { time: '12:00', buttons: ['Start break'], result: 'Break started at 12:00' },
      { time: '12:30', buttons: ['End break'], result: 'Break ended at 12:30' },
      { time: '17:30', buttons: ['Clock Out', 'Clock Out'], result: 'Clocked out at 17:30' },
    ];

    const tapCounts = [];
    for (const { time, buttons, result } of steps) {
      await page.getByRole('button', { name: buttons[0] }).waitFor();
      await setTime(`2027-01-12T${time}:00Z`);
      const tapCount = await countTaps(page, async () => {
        for (const name of buttons) await pressButton(page, name);
      });
      tapCounts.push(tapCount);
      await expect(page.getByText(result, { exact: true })).toBeVisible();
    }

    expect(tapCounts).toEqual([1, 1, 1, 2]);
    const timesheets = await openApp(venue.owner, '/timesheets');
    await expect(timesheets.getByRole('button', { name: /Sam Stewart/ })).toContainText(
      /30 min break.*8\.00 h.*£120\.00/,
    );
    await expectAccessible(timesheets);
  },
);

test(
  'a second Clock In is refused and adds no punch',
  { tag: '@acceptance' },
  async ({ venue, openApp }) => {
    const staff = await venue.addMember('staff');
    const page = await openApp(staff, '/clock');
    await pressButton(page, 'Clock In');
    await expect(page.getByText('Synced')).toBeVisible();

    await pressButton(page, 'Clock In');

    await expect(page.getByText('Already clocked in')).toBeVisible();
    expect((await getClockStatus({ client: staff.client })).data.punches).toHaveLength(1);
    await expectAccessible(page);
  },
);

test('the clock-out confirmation stays open after a double tap', async ({ venue, openApp }) => {
  const page = await openApp(await venue.addMember('staff'), '/clock');
  await pressButton(page, 'Clock In');
  await expect(page.getByText('Synced')).toBeVisible();

  await page.getByRole('button', { name: 'Clock Out' }).dblclick();

  await expect(page.getByRole('dialog')).toBeVisible();
});

test(
  'an offline clock-in is pending, then synced and on the dashboard',
  { tag: '@acceptance' },
  async ({ venue, openApp }) => {
    const page = await openApp(await venue.addMember('staff'), '/clock');
    const dashboard = await openApp(venue.owner, '/');
    await expect(page.getByText("You haven't clocked in today")).toBeVisible();
    await goOffline(page);

    await pressButton(page, 'Clock In');
    await expect(page.getByText('Pending sync', { exact: true }).last()).toBeVisible();
    await goOnline(page);

    await expect(page.getByText('Synced')).toBeVisible();
    await expect(dashboard.getByText('Sam Stewart')).toBeVisible();
  },
);

test('a toast is below the offline banner', async ({ venue, openApp }) => {
  const page = await openApp(await venue.addMember('staff'), '/clock');
  await expect(page.getByText("You haven't clocked in today")).toBeVisible();
  await goOffline(page);

  await pressButton(page, 'Clock In');

  const banner = page.getByText(/^You're offline/).last();
  const toast = page.getByRole('alert').filter({ hasText: 'saved on this device' });
  const getBannerBottom = () => banner.evaluate((node) => node.getBoundingClientRect().bottom);
  const getToastTop = () => toast.evaluate((node) => node.getBoundingClientRect().top);
  await expect
    .poll(async () => (await getToastTop()) - (await getBannerBottom()))
    .toBeGreaterThan(0);
});

test("a member's correction is decided in 2 taps from Home", async ({ venue, openApp }) => {
  const staff = await venue.addMember('staff');
  await recordPunch(staff, 'in', '2027-01-11T09:00:00Z');
  const page = await openApp(staff);
  await pressButton(page, 'Add time');
  await page.getByLabel('Clock out').fill('1700');
  await page.getByLabel('Reason').fill('My phone died');
  await pressButton(page, 'Send request');
  await expect(page.getByText('Request sent')).toBeVisible();
  const home = await openApp(venue.owner);
  await home.getByText('Time correction · Sam Stewart').waitFor();

  const tapCount = await countTaps(home, async () => {
    await pressButton(home, /Time correction/);
    await pressButton(home, 'Approve');
  });

  expect(tapCount).toBe(2);
  await expect(page.getByRole('button', { name: /09:00 – 17:00/ })).toContainText('8.00 h');
});

test("last week's clean timesheets are approved in 5 taps from Home", async ({
  venue,
  openApp,
}) => {
  for (const role of ['staff', 'supervisor'] as const) {
    const member = await venue.addMember(role, { hourlyRate: 15 });
    await recordPunch(member, 'in', '2027-01-05T09:00:00Z');
    await recordPunch(member, 'out', '2027-01-05T17:00:00Z');
  }
  const page = await openApp(venue.owner);
  const moreTab = page.getByRole('tab', { name: 'More' });
  await moreTab.waitFor();

  const tapCount = await countTaps(page, async () => {
    await moreTab.click();
    for (const name of [/^Timesheets/, 'Previous week', 'Approve 2 timesheets', 'Approve']) {
      await pressButton(page, name);
    }
  });

  expect(tapCount).toBe(5);
  await expect(page.getByText('2 of 2 approved')).toBeVisible();
});

test("the payroll export's custom range is shown without scrolling on a small phone", async ({
  venue,
  openApp,
}) => {
  const page = await openApp(venue.owner, '/timesheets');
  await page.setViewportSize({ width: 320, height: 568 });

  await pressButton(page, 'Export for payroll');

  await expect(page.getByText('Custom', { exact: true })).toBeInViewport();
});
