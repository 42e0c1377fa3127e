import type { Page } from '@playwright/test';

import {
  expect,
  expectAccessible,
  getButton,
  getInput,
  openTab,
  pressButton,
  submitSignUp,
  test,
} from '../support';

const SETUP_TITLES = ['Add departments', 'Invite team', 'Add items', 'Create first checklist'];

const enterText = (page: Page, name: string, text: string) => getInput(page, name).fill(text);

async function signUp(page: Page, name: string) {
  await pressButton(page, 'Create an account');
  await submitSignUp(page, name);
}

async function createVenue(page: Page) {
  await signUp(page, 'Olivia Owens');
  await pressButton(page, /^Create a venue/);
  await enterText(page, 'Venue name', 'The Old Mill');
  await pressButton(page, 'Create venue');
}

async function createKitchenInvite(page: Page) {
  await pressButton(page, /^Add departments/);
  await pressButton(page, 'Kitchen');
  await page.getByText('Kitchen saved').waitFor();
  await pressButton(page, 'Back');
  await pressButton(page, /^Invite team/);
  await page.getByRole('checkbox', { name: 'Kitchen' }).click();
  await pressButton(page, 'Create invite code');
  const code = await page.getByTestId('invite-code').innerText();
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  return code;
}

async function joinVenue(page: Page, code: string) {
  await signUp(page, 'Sam Stewart');
  await pressButton(page, /^Join with a code/);
  await enterText(page, 'Invite code', code);
  await pressButton(page, 'Join');
}

async function publishTodayShift(page: Page) {
  await pressButton(page, 'Create roster');
  await pressButton(page, 'Add shift: Sam Stewart, Tue 12 Jan');
  await enterText(page, 'Role', 'Cook');
  await pressButton(page, 'Add shift');
  await pressButton(page, 'Publish');
  await pressButton(page, 'Publish 1 shift');
  await openTab(page, 'Home');
}

async function createFridgeChecklist(page: Page) {
  await pressButton(page, /^Create first checklist/);
  await pressButton(page, /^Fridge temperatures/);
  await pressButton(page, 'Save checklist');
}

async function receiveChicken(page: Page) {
  await pressButton(page, /^Add items/);
  await pressButton(page, 'Add an item');
  await enterText(page, 'Name', 'Chicken breast');
  await enterText(page, 'Cost per unit', '4');
  await enterText(page, 'Par level', '9');
  await pressButton(page, 'Save item');
  await pressButton(page, 'Receive');
  await pressButton(page, 'Chicken breast');
  await enterText(page, 'Quantity of Chicken breast', '10');
  await pressButton(page, 'Save delivery');
  await openTab(page, 'Home');
}

async function completeFridgeChecklist(page: Page) {
  await pressButton(page, /^Fridge temperatures Due 10:00/);
  await page.getByRole('checkbox', { name: 'Door seals clean' }).click();
  const readings = { 'Prep fridge': '3', Freezer: '-20', 'Walk-in fridge': '8' };
  for (const [label, reading] of Object.entries(readings)) {
    await enterText(page, label, reading);
    await page.keyboard.press('Enter');
  }
  await pressButton(page, 'Moved food');
  await pressButton(page, 'Save reading');
  await page.getByRole('checkbox', { name: 'Date labels checked' }).click();
  await pressButton(page, 'Submit');
}

async function logSpoiledChicken(page: Page) {
  await pressButton(page, 'Log waste');
  await page.getByRole('radio', { name: 'Chicken breast' }).click();
  await enterText(page, 'How much?', '2');
  await page.getByRole('radio', { name: 'Spoiled' }).click();
  await pressButton(page, 'Save waste');
}

test(
  'a new venue shows the set-up cards and no data',
  { tag: '@acceptance' },
  async ({ openApp }) => {
    const page = await openApp(null);

    await createVenue(page);

    await expect(page.getByText('Set up · 0 of 4 done')).toBeVisible();
    for (const title of SETUP_TITLES) await expect(page.getByText(title)).toBeVisible();
    await expect(page.getByText('No shifts yet')).toBeVisible();
    await expect(page.getByText(/On shift|Below par|Waste today/)).toHaveCount(0);
    await expectAccessible(page);
  },
);

test("two users work a day in a new venue, and the manager's Home follows it live", async ({
  openApp,
  setTime,
}) => {
  test.slow();
  const managerPage = await openApp(null);
  const staffPage = await openApp(null);
  await createVenue(managerPage);
  await joinVenue(staffPage, await createKitchenInvite(managerPage));
  await expect(staffPage.getByText('No shifts coming up')).toBeVisible();

  await test.step('the manager prepares the day', async () => {
    await publishTodayShift(managerPage);
    await expect(staffPage.getByText('09:00 – 17:00')).toBeVisible();
    await createFridgeChecklist(managerPage);
    await receiveChicken(managerPage);
    await expect(getButton(managerPage, /^Below par 0/)).toBeVisible();
  });

  await test.step('staff clock in', async () => {
    await setTime('2027-01-12T09:30:00Z');
    await pressButton(staffPage, 'Clock In');
    await expect(getButton(managerPage, /Sam Stewart Cook · since 09:30/)).toBeVisible();
  });

  await test.step('staff complete a checklist with an out-of-range reading', async () => {
    await completeFridgeChecklist(staffPage);
    await expect(getButton(managerPage, /^Walk-in fridge at 8 °C.*Moved food/)).toBeVisible();
    await expect(getButton(managerPage, /^Checklists 33%/)).toBeVisible();
  });

  await test.step('staff log waste', async () => {
    await logSpoiledChicken(staffPage);
    await expect(getButton(managerPage, /^Waste today £8\.00/)).toBeVisible();
    await expect(getButton(managerPage, /^Below par 1 Chicken breast/)).toBeVisible();
  });

  await test.step('staff take a break', async () => {
    await setTime('2027-01-12T13:00:00Z');
    await pressButton(staffPage, 'Start break');
    await expect(getButton(managerPage, /^On shift 1 1 on break/)).toBeVisible();
    await setTime('2027-01-12T13:30:00Z');
    await pressButton(staffPage, 'End break');
    await expect(getButton(managerPage, /^On shift 1 Nobody on break/)).toBeVisible();
  });

  await test.step('staff clock out', async () => {
    await setTime('2027-01-12T17:00:00Z');
    await pressButton(staffPage, 'Clock Out');
    await pressButton(staffPage, 'Clock Out');
    await expect(getButton(managerPage, /^On shift 0/)).toBeVisible();
    await expect(getButton(managerPage, /^Hours 7(\.\d+)? h/)).toBeVisible();
  });
});
