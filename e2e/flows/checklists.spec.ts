import type { Page } from '@playwright/test';

import {
  type ChecklistItemInput,
  createChecklistTemplate,
  createItem,
  exportInspectionCsv,
  listChecklistRuns,
} from '@/api/generated';

import {
  countTaps,
  expect,
  expectAccessible,
  goOffline,
  goOnline,
  test,
  type TestVenue,
} from '../support';
import { startKiosk, unlockKiosk } from '../support/kiosk';

const FRIDGE: ChecklistItemInput = {
  kind: 'number',
  label: 'Walk-in fridge',
  min: 0,
  max: 5,
  unit: '°C',
};
const HAVE_ENOUGH_DATA = 4;
const TICK_LABELS = ['Seals clean', 'Labels checked', 'Floor dry'];
const TICKS = TICK_LABELS.map((label): ChecklistItemInput => ({ kind: 'tick', label }));

async function addFridgeCheck({ owner, department }: TestVenue, items: ChecklistItemInput[]) {
  await createChecklistTemplate({
    client: owner.client,
    body: {
      name: 'Fridge check',
      departmentId: department.id,
      schedule: { kind: 'daily' },
      dueTime: '10:00',
      items,
    },
  });
}

async function getRun({ owner }: TestVenue) {
  return (await listChecklistRuns({ client: owner.client })).data[0];
}

function pressButtonContaining(page: Page, name: string) {
  return page.getByRole('button', { name }).click();
}

test(
  'an out-of-range reading needs a note, and the run is done and flagged',
  { tag: '@acceptance' },
  async ({ venue, openApp }) => {
    await addFridgeCheck(venue, [FRIDGE]);
    const page = await openApp(await venue.addMember('staff'), '/checklists');
    await pressButtonContaining(page, 'Fridge check');

    await page.getByRole('textbox', { name: 'Walk-in fridge' }).fill('8');
    await pressButtonContaining(page, '1 required item left');
    await expect(page.getByText('Say what you did about this reading')).toBeVisible();
    await expectAccessible(page);
    await pressButtonContaining(page, 'Moved food');
    await pressButtonContaining(page, 'Save reading');
    await pressButtonContaining(page, 'Submit');

    await expect(
      page.getByRole('button', { name: /Fridge check Done .* Out of range/ }),
    ).toBeVisible();
    await expect
      .poll(() => getRun(venue))
      .toMatchObject({
        status: 'done',
        hasOutOfRangeAnswer: true,
        answers: [{ value: 8, note: 'Moved food' }],
      });
  },
);

test(
  'an unfinished run becomes overdue on the manager dashboard at its due time',
  { tag: '@acceptance' },
  async ({ venue, openApp, setTime, server }) => {
    await addFridgeCheck(venue, [FRIDGE]);
    const page = await openApp(venue.owner);
    await expect(page.getByText('0%')).toBeVisible();
    await expect(page.getByText('Overdue · Fridge check')).toBeHidden();

    await setTime('2027-01-12T10:00:00Z');
    await server.runTasks();

    await expect(page.getByText('Overdue · Fridge check')).toBeVisible();
  },
);

test('a checklist of 3 ticks takes 5 taps from Home', async ({ venue, openApp }) => {
  await addFridgeCheck(venue, TICKS);
  const page = await openApp(await venue.addMember('staff'));

  const tapCount = await countTaps(page, async () => {
    await pressButtonContaining(page, 'Fridge check');
    for (const name of TICK_LABELS) await page.getByRole('checkbox', { name }).click();
    await pressButtonContaining(page, 'Submit');
  });

  expect(tapCount).toBe(5);
  await expect.poll(() => getRun(venue)).toMatchObject({ status: 'done' });
});

test("two people on one run see each other's answers", async ({ venue, openApp }) => {
  await addFridgeCheck(venue, TICKS);
  const path = `/runs/${(await getRun(venue))?.id}`;
  const staffPage = await openApp(await venue.addMember('staff'), path);
  const ownerPage = await openApp(venue.owner, path);
  await expect(ownerPage.getByText('3 required items left')).toBeVisible();

  await staffPage.getByRole('checkbox', { name: 'Floor dry' }).click();

  await expect(ownerPage.getByRole('checkbox', { name: 'Floor dry Sam Stewart' })).toBeChecked();
});

test('a run with a photo is completed offline and syncs on reconnect', async ({
  venue,
  openApp,
}) => {
  await addFridgeCheck(venue, [FRIDGE, { kind: 'photo', label: 'Top shelf' }]);
  const page = await openApp(await venue.addMember('staff'), '/checklists');
  await expect(page.getByText('Fridge check')).toBeVisible();
  await goOffline(page);

  await pressButtonContaining(page, 'Fridge check');
  await page.getByRole('textbox', { name: 'Walk-in fridge' }).fill('3,5');
  await pressButtonContaining(page, 'Save reading');
  await pressButtonContaining(page, 'Take photo');
  // A browser reports its camera ready before the first frame has arrived.
  await expect(page.locator('video')).toHaveJSProperty('readyState', HAVE_ENOUGH_DATA);
  await pressButtonContaining(page, 'Capture');
  await pressButtonContaining(page, 'Submit');
  await expect(page.getByRole('button', { name: /Fridge check .* Pending sync/ })).toBeVisible();
  await goOnline(page);

  await expect
    .poll(() => getRun(venue))
    .toMatchObject({
      status: 'done',
      answers: [{ value: 3.5 }, { photoId: expect.any(String) }],
    });
});

test("a photo item's row extends under its camera button", async ({ venue, openApp }) => {
  await addFridgeCheck(venue, [{ kind: 'photo', label: 'Top shelf' }]);
  const page = await openApp(venue.owner, `/runs/${(await getRun(venue))?.id}`);

  const getRightEdge = (name: string) =>
    page.getByRole('button', { name }).evaluate((button) => button.getBoundingClientRect().right);

  expect(await getRightEdge('Top shelf')).toBeGreaterThan(await getRightEdge('Take photo'));
});

test('a manager sets up a ready-made checklist', async ({ venue, openApp }) => {
  const page = await openApp(venue.owner, '/checklists');

  await pressButtonContaining(page, 'Create checklist');
  await pressButtonContaining(page, 'Fridge temperatures');
  await expectAccessible(page);
  await pressButtonContaining(page, 'Save checklist');

  await expect(page.getByRole('button', { name: 'Fridge temperatures Due' })).toHaveCount(3);
});

test('waste logged from a reading on a kiosk reaches the inspection record', async ({
  venue,
  openApp,
}) => {
  const { client } = venue.owner;
  await addFridgeCheck(venue, [FRIDGE]);
  await createItem({
    client,
    body: { name: 'Cream', unit: 'l', costPerUnit: 4, par: 0, onHand: 10 },
  });
  await venue.addMember('staff', { pin: '1234' });
  const page = await openApp(await venue.addMember('manager'), '/settings/kiosks');
  await startKiosk(page);
  await unlockKiosk(page, 'Sam Stewart');
  await pressButtonContaining(page, 'Checklists');

  await pressButtonContaining(page, 'Fridge check');
  await page.getByRole('textbox', { name: 'Walk-in fridge' }).fill('8');
  await pressButtonContaining(page, 'Log waste');
  await page.getByRole('button', { name: 'Item', exact: true }).click();
  await pressButtonContaining(page, 'Cream');
  await page.getByRole('textbox', { name: 'How much?' }).fill('2');
  await page.getByRole('radio', { name: 'Spoiled' }).click();
  await pressButtonContaining(page, 'Save waste');
  await pressButtonContaining(page, 'Submit');

  await expect.poll(() => getRun(venue)).toMatchObject({ completedByName: 'Sam Stewart' });
  const query = { startDate: '2027-01-12', endDate: '2027-01-12' };
  const { data: csv } = await exportInspectionCsv({ client, query });
  expect(csv).toContain('8,Yes,Threw food away,"Cream, 2 L",Sam Stewart');
});
