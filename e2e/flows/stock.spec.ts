import { createItem, type ItemCreate, listItemMovements } from '@/api/generated';
import { DOUBLE_TAP_INTERVAL_MS } from '@/components/useDoubleTapGuard';

import {
  countTaps,
  expect,
  expectAccessible,
  goOffline,
  goOnline,
  test,
  type TestVenue,
} from '../support';

// Windows-1252, with semicolons and a decimal comma, as Excel saves it in much of Europe.
const EXCEL_CSV = Buffer.from(
  'Item;Unit;Cost (EUR);On hand\r\nCrème fraîche;Litres;4,50;3',
  'latin1',
);

async function addChicken(venue: TestVenue, fields: Partial<ItemCreate>) {
  const body = {
    name: 'Chicken breast',
    unit: 'kg',
    costPerUnit: 4,
    par: 7.5,
    area: 'Walk-in',
  } as const;
  return (await createItem({ client: venue.owner.client, body: { ...body, ...fields } })).data;
}

test(
  'waste logged in 4 taps lowers the stock and reaches the report',
  { tag: '@acceptance' },
  async ({ venue, openApp }) => {
    await addChicken(venue, { onHand: 10 });
    const managerPage = await openApp(venue.owner, '/stock');
    const page = await openApp(await venue.addMember('staff'));
    await page.getByRole('button', { name: 'Log waste' }).waitFor();

    const tapCount = await countTaps(page, async () => {
      await page.getByRole('button', { name: 'Log waste' }).click();
      await page.getByRole('radio', { name: 'Chicken breast' }).click();
      await page.getByRole('textbox', { name: 'How much?' }).fill('2');
      await page.getByRole('radio', { name: 'Spoiled' }).click();
      await expectAccessible(page);
      await page.getByRole('button', { name: 'Save waste' }).click();
    });

    expect(tapCount).toBe(4);
    await expect(managerPage.getByRole('button', { name: /^Chicken breast/ })).toContainText(
      '8 kg',
    );
    await managerPage.getByRole('button', { name: 'Wastage report' }).click();
    await managerPage.getByRole('radio', { name: 'Today' }).click();
    await expect(managerPage.getByText('Total waste').locator('..')).toContainText('£8.00');
    await expect(managerPage.getByRole('button', { name: /^Spoiled/ })).toContainText('£8.00');
    await expectAccessible(managerPage);
  },
);

test('a missing waste reason is shown without scrolling on a small phone', async ({
  venue,
  openApp,
}) => {
  const item = await addChicken(venue, { onHand: 10 });
  const page = await openApp(venue.owner, `/waste/new?itemId=${item.id}`);
  await page.setViewportSize({ width: 320, height: 568 });

  await page.getByRole('button', { name: 'Save waste' }).click();

  await expect(page.getByText('Choose a reason')).toBeInViewport();
});

test(
  'a count of 7 against 8 records an adjustment and shows low stock',
  { tag: '@acceptance' },
  async ({ venue, openApp }) => {
    const item = await addChicken(venue, { onHand: 8 });
    const page = await openApp(await venue.addMember('supervisor'), '/stock');

    await page.getByRole('button', { name: 'Count' }).click();
    await page.getByRole('button', { name: /^Walk-in/ }).click();
    await page.getByRole('textbox', { name: 'Chicken breast' }).fill('7');
    await page.getByRole('button', { name: 'Finish count' }).click();

    await expect(page.getByRole('button', { name: /Expected 8 kg/ })).toContainText('−1 kg');
    const { data } = await listItemMovements({
      client: venue.owner.client,
      path: { item_id: item.id },
    });
    expect(data.items[0]).toMatchObject({ kind: 'count_adjust', qty: -1 });
    await page.getByRole('button', { name: 'Back' }).click();
    await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('radio', { name: 'Low stock · 1' }).click();
    await expect(page.getByRole('button', { name: /^Chicken breast Low/ })).toContainText('7 kg');
    await expectAccessible(page);
  },
);

test('a count survives a restart with no signal and syncs afterwards', async ({
  venue,
  openApp,
}) => {
  await addChicken(venue, { onHand: 8 });
  const page = await openApp(venue.owner, '/stock-counts');
  await page.getByRole('button', { name: /^Walk-in/ }).click();
  await page.getByRole('textbox', { name: 'Chicken breast' }).fill('7');
  await page.waitForFunction(() => Object.values(localStorage).join().includes('Chicken breast'));

  await goOffline(page);
  await page.goto('/stock-counts');
  await page.getByRole('button', { name: /^Walk-in.*In progress/ }).click();
  await page.getByRole('button', { name: 'Finish count' }).click();
  await expect(page.getByRole('button', { name: /^Walk-in.*Pending sync/ })).toBeVisible();
  await goOnline(page);

  await expect(page.getByText('−£4.00')).toBeVisible();
});

test('a spreadsheet file is previewed and imported', async ({ venue, openApp }) => {
  const page = await openApp(venue.owner, '/stock');
  await page.getByRole('button', { name: 'Import from a spreadsheet' }).click();

  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'stock.csv', mimeType: 'text/csv', buffer: EXCEL_CSV });
  await page.getByRole('button', { name: 'Import 1 item' }).click();

  await expect(page.getByRole('button', { name: 'Crème fraîche £4.50/L 3 L' })).toBeVisible();
});
