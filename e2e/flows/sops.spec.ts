import { createSop } from '@/api/generated';

import { expect, expectAccessible, goOffline, test } from '../support';
import { applyFontScale } from '../support/fontScale';

const HANDWASHING = { title: 'Handwashing', steps: [{ text: 'Rinse.' }, { text: 'Use soap.' }] };

/** Runs in the page. Equal for two texts of one font size that share a baseline. */
function getTextBottom(element: HTMLElement): number {
  const range = document.createRange();
  range.selectNodeContents(element);
  return range.getBoundingClientRect().bottom;
}

test('a procedure with a photo reaches staff, and the manager sees that they read it', async ({
  venue,
  openApp,
}) => {
  const staffPage = await openApp(await venue.addMember('staff'), '/sops');
  const managerPage = await openApp(venue.owner, '/sops/new');

  await managerPage.getByLabel('Title').fill('Handwashing');
  await managerPage.getByLabel('Step 1 instructions').fill('Scrub for 20 seconds.');
  const fileChooser = managerPage.waitForEvent('filechooser');
  await managerPage.getByRole('button', { name: 'Choose photo' }).click();
  await (await fileChooser).setFiles('assets/icon.png');
  await expect(managerPage.getByText('Photo added')).toBeVisible();
  await expectAccessible(managerPage);
  await managerPage.getByRole('button', { name: 'Publish' }).click();

  await staffPage.getByRole('button', { name: 'Handwashing' }).click();
  await expect(staffPage.getByRole('img', { name: 'Step 1' })).toHaveJSProperty('complete', true);
  await expectAccessible(staffPage);
  await staffPage.getByRole('button', { name: "I've read this" }).click();

  await managerPage.getByRole('button', { name: 'More actions' }).click();
  await managerPage.getByRole('button', { name: 'Who has read it' }).click();
  await expect(managerPage.getByText('Read by 2 of 2')).toBeVisible();
});

test('dragging a step publishes a version in the new order', async ({ venue, openApp }) => {
  const { data: sop } = await createSop({ client: venue.owner.client, body: HANDWASHING });
  const page = await openApp(venue.owner, `/sops/${sop.id}/edit`);

  await page.getByTestId('reorder-handle').first().hover();
  await page.mouse.down();
  await page.mouse.move(40, 560, { steps: 10 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Publish version 2' }).click();

  await expect(page.getByText('Whole venue · Version 2')).toBeVisible();
  await expect(page.getByText(/^(Rinse|Use soap)\.$/)).toHaveText(['Use soap.', 'Rinse.']);
});

test("a step's field grows to fit its text", async ({ venue, openApp }) => {
  const page = await openApp(venue.owner, '/sops/new');
  const stepField = page.getByLabel('Step 1 instructions');

  await stepField.fill('Scrub between the fingers and under the nails. '.repeat(10));

  expect(await stepField.evaluate((field) => field.scrollHeight - field.clientHeight)).toBe(0);
});

test("a step's number shares the baseline of its text at 200% text size", async ({
  venue,
  openApp,
}) => {
  const { data: sop } = await createSop({ client: venue.owner.client, body: HANDWASHING });
  const page = await openApp(venue.owner, `/sops/${sop.id}`);
  const stepText = page.getByText('Rinse.');
  await expect(stepText).toBeVisible();

  await applyFontScale(page, 2);

  const numberBottom = await page.getByText('1', { exact: true }).evaluate(getTextBottom);
  expect(numberBottom).toBeCloseTo(await stepText.evaluate(getTextBottom), 0);
});

test('a procedure opens offline', async ({ venue, openApp }) => {
  await createSop({ client: venue.owner.client, body: HANDWASHING });
  const page = await openApp(await venue.addMember('staff'), '/sops');
  await expect(page.getByRole('button', { name: 'Handwashing' })).toBeVisible();

  await goOffline(page);
  await page.getByRole('button', { name: 'Handwashing' }).click();

  await expect(page.getByText('Use soap.')).toBeVisible();
});
