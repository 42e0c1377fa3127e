import type { Page } from '@playwright/test';

import {
  claimShift,
  createDepartment,
  createShift,
  listShifts,
  offerShift,
  updateDepartment,
  updateVenue,
} from '@/api/generated';

import {
  addPublishedShift,
  countTaps,
  expect,
  expectAccessible,
  getButton,
  goOffline,
  openTab,
  test,
} from '../support';
import { holdAndDrag } from '../support/holdAndDrag';

const THIS_WEEK = { startDate: '2027-01-11', endDate: '2027-01-17' };
const NEXT_WEEK = { startDate: '2027-01-18', endDate: '2027-01-24' };
const SAM_WEDNESDAY = 'Sam Stewart, Wed 13 Jan, 09:00 – 17:00';
const BODY_LINE_HEIGHT = 21;

async function dragShift(page: Page, sourceName: string, targetName: string) {
  await holdAndDrag(page, getButton(page, sourceName), getButton(page, targetName));
  await page.mouse.up();
}

test(
  'a published shift reaches its member, and an overlapping one is rejected',
  { tag: '@acceptance' },
  async ({ venue, openApp }) => {
    const staff = await venue.addMember('staff');
    const managerPage = await openApp(venue.owner, '/roster');
    await getButton(managerPage, 'Add shift: Sam Stewart, Wed 13 Jan').click();
    await getButton(managerPage, 'Add shift').click();
    await expect(getButton(managerPage, `${SAM_WEDNESDAY}, draft`)).toBeVisible();
    const staffPage = await openApp(staff, '/roster');
    await expect(staffPage.getByText('No shifts for you yet')).toBeVisible();

    await getButton(managerPage, 'Publish').click();
    await getButton(managerPage, 'Publish 1 shift').click();
    await expect(staffPage.getByText('09:00 – 17:00')).toBeVisible();

    await getButton(managerPage, 'Add shift: Sam Stewart, Thu 14 Jan').click();
    await managerPage.getByRole('checkbox', { name: 'Thursday 14 January' }).click();
    await managerPage.getByRole('checkbox', { name: 'Wednesday 13 January' }).click();
    await managerPage.getByLabel('Start', { exact: true }).fill('16:00');
    await managerPage.getByLabel('End', { exact: true }).fill('20:00');
    await getButton(managerPage, 'Add shift').click();
    await expect(
      managerPage.getByText('Sam Stewart already has a shift on Wed 13 Jan, 09:00 – 17:00.'),
    ).toBeVisible();
  },
);

test('dragging moves a shift to another day and member', async ({ venue, openApp }) => {
  const staff = await venue.addMember('staff');
  const supervisor = await venue.addMember('supervisor');
  await addPublishedShift(venue.owner, staff, '2027-01-13');
  const page = await openApp(supervisor, '/roster');

  await dragShift(page, SAM_WEDNESDAY, 'Add shift: Sofia Silva, Fri 15 Jan');

  await expect(page.getByText('Shift moved and staff notified')).toBeVisible();
  await expect(getButton(page, 'Sofia Silva, Fri 15 Jan, 09:00 – 17:00')).toBeVisible();
  const { data: shifts } = await listShifts({ client: staff.client, query: THIS_WEEK });
  expect(shifts).toMatchObject([{ memberId: supervisor.member.id, start: '2027-01-15T09:00:00Z' }]);
});

test('a refused drag returns the shift and says why', async ({ venue, openApp }) => {
  const staff = await venue.addMember('staff');
  await addPublishedShift(venue.owner, staff, '2027-01-13');
  await addPublishedShift(venue.owner, staff, '2027-01-14');
  const page = await openApp(venue.owner, '/roster');
  await expect(getButton(page, SAM_WEDNESDAY)).toBeVisible();
  await expectAccessible(page);

  await dragShift(page, SAM_WEDNESDAY, 'Sam Stewart, Thu 14 Jan, 09:00 – 17:00');
  await expect(page.getByText('Sam Stewart already has a shift on Thu 14 Jan')).toBeVisible();
  await expect(page.getByTestId('drag-layer')).toBeHidden();

  await goOffline(page);
  await dragShift(page, SAM_WEDNESDAY, 'Add shift: Sam Stewart, Sat 16 Jan');
  await expect(page.getByTestId('drag-layer')).toBeHidden();
  await expect(getButton(page, SAM_WEDNESDAY)).toBeVisible();
});

test('filling next week from this one and publishing takes 5 taps', async ({ venue, openApp }) => {
  const staff = await venue.addMember('staff');
  await addPublishedShift(venue.owner, staff, '2027-01-13');
  const page = await openApp(venue.owner);

  const tapCount = await countTaps(page, async () => {
    await openTab(page, 'Roster');
    await getButton(page, 'Next week').click();
    await getButton(page, 'Copy last week').click();
    await getButton(page, 'Publish').click();
    await getButton(page, 'Publish 1 shift').click();
  });

  await expect(page.getByText('1 shift published')).toBeVisible();
  expect(tapCount).toBe(5);
  const { data: shifts } = await listShifts({ client: staff.client, query: NEXT_WEEK });
  expect(shifts).toMatchObject([{ start: '2027-01-20T09:00:00Z', status: 'published' }]);
});

test('a swap that is reviewed during its shift warns of overtime', async ({
  venue,
  openApp,
  setTime,
}) => {
  const staff = await venue.addMember('staff');
  const colleague = await venue.addMember('staff', { displayName: 'Casey Cook' });
  const { client } = venue.owner;
  await updateVenue({ client, body: { overtimeThresholdHours: 6 } });
  const shift = await addPublishedShift(venue.owner, staff, '2027-01-13');
  const swapShift = await addPublishedShift(venue.owner, colleague, '2027-01-20');
  const path = { shift_id: shift.id };
  await offerShift({ client: staff.client, path, body: { swapShiftId: swapShift.id } });
  await claimShift({ client: colleague.client, path });
  await setTime('2027-01-13T10:00:00Z');

  const page = await openApp(venue.owner, '/requests');
  await getButton(page, /Shift swap/).click();

  await expect(page.getByText(/^Casey Cook would have 8 h/)).toBeVisible();
});

test('a swap takes effect once the colleague accepts and a manager approves', async ({
  venue,
  openApp,
}) => {
  const staff = await venue.addMember('staff');
  const colleague = await venue.addMember('staff', { displayName: 'Casey Cook' });
  const shift = await addPublishedShift(venue.owner, staff, '2027-01-13');
  await addPublishedShift(venue.owner, colleague, '2027-01-15');

  const staffPage = await openApp(staff, `/shifts/${shift.id}`);
  await getButton(staffPage, 'Swap').click();
  await staffPage.getByRole('radio', { name: 'Fri 15 Jan' }).click();
  await getButton(staffPage, 'Ask to swap').click();
  const colleaguePage = await openApp(colleague, '/roster');
  await getButton(colleaguePage, /Sam Stewart/).click();
  await getButton(colleaguePage, 'Accept swap').click();
  const managerPage = await openApp(venue.owner, `/shifts/${shift.id}`);
  await getButton(managerPage, 'Review request').click();
  await getButton(managerPage, /^Approve/).click();

  await expect(staffPage.getByText("You'd work instead")).toBeHidden();
  await expect(staffPage.getByText('Casey Cook', { exact: true })).toBeVisible();
});

test("a shift's department stays on one line on a small phone", async ({ venue, openApp }) => {
  await updateDepartment({
    client: venue.owner.client,
    path: { department_id: venue.department.id },
    body: { name: 'Housekeeping' },
  });
  await venue.addMember('staff');
  const page = await openApp(venue.owner, '/roster');
  await page.setViewportSize({ width: 320, height: 568 });

  await getButton(page, 'Add shift: Sam Stewart, Wed 13 Jan').click();

  const departmentName = getButton(page, 'Department').getByText('Housekeeping');
  await expect(departmentName).toHaveCSS('height', `${BODY_LINE_HEIGHT}px`);
});

test('the selected times stay in view after a change of department', async ({ venue, openApp }) => {
  const { client } = venue.owner;
  const { data: bar } = await createDepartment({ client, body: { name: 'Bar', color: '#0ea5e9' } });
  // Presets are ordered by latest start, so 09:00 is last for the kitchen and first for the bar.
  const startHoursByDepartment = { [venue.department.id]: [11, 10, 9], [bar.id]: [9, 8, 7] };
  for (const [departmentId, startHours] of Object.entries(startHoursByDepartment)) {
    for (const hour of startHours) {
      const start = new Date(Date.UTC(2027, 0, 14, hour)).toISOString();
      const body = { memberId: null, departmentId, start, end: '2027-01-14T17:00:00Z' };
      await createShift({ client, body });
    }
  }
  await venue.addMember('staff');
  const page = await openApp(venue.owner, '/roster');
  await page.setViewportSize({ width: 320, height: 844 });
  await getButton(page, 'Add shift: Sam Stewart, Wed 13 Jan').click();
  const selectedChip = page.getByRole('radio', { name: '09:00 – 17:00' });
  await expect(selectedChip).toBeInViewport({ ratio: 1 });

  await getButton(page, 'Department').click();
  await page.getByRole('dialog').getByText('Bar', { exact: true }).click();

  await expect(page.getByRole('radio', { name: '08:00 – 17:00' })).toBeVisible();
  await expect(selectedChip).toBeInViewport({ ratio: 1 });
});
