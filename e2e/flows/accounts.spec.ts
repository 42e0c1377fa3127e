import type { Page } from '@playwright/test';

import {
  expect,
  expectAccessible,
  getButton,
  getInput,
  recordPunch,
  START_TIME,
  submitSignIn,
  submitSignUp,
  test,
} from '../support';
import type { TestServer } from '../support/server';

const getHomeTab = (page: Page) => page.getByRole('tab', { name: 'Home' });

async function receiveMail(server: TestServer, email: string) {
  await server.runTasks();
  const text = (await server.listMail(email)).at(-1)?.text ?? '';
  return { code: /\d{6}/.exec(text)?.[0] ?? '', token: /#token=(\S+)/.exec(text)?.[1] };
}

test(
  'a redeemed invite adds the user to Team as staff',
  { tag: '@acceptance' },
  async ({ venue, openApp }) => {
    const managerPage = await openApp(await venue.addMember('manager'), '/team');
    await getButton(managerPage, 'Invite people').click();
    await getButton(managerPage, 'Create invite code').click();
    const code = await managerPage.getByTestId('invite-code').innerText();
    await getButton(managerPage, 'Close').click();
    await getButton(managerPage, 'Back').click();

    const page = await openApp(null, '/sign-up');
    await submitSignUp(page, 'Nadia Rahman');
    await getButton(page, /Join with a code/).click();
    await getInput(page, 'Invite code').fill(code.toLowerCase());
    await getButton(page, 'Join').click();

    await expect(getHomeTab(page)).toBeVisible();
    await expect(getButton(managerPage, /Nadia Rahman/)).toContainText('Staff');
    await expectAccessible(managerPage);
  },
);

test(
  "staff see no hourly rate on a colleague's profile",
  { tag: '@acceptance' },
  async ({ venue, openApp }) => {
    const colleague = await venue.addMember('staff', {
      displayName: 'Mei Chen',
      hourlyRate: 17.35,
    });
    const ownerPage = await openApp(venue.owner, `/team/${colleague.member.id}`);
    await expect(ownerPage.getByText('£17.35 an hour')).toBeVisible();

    const page = await openApp(await venue.addMember('staff'), '/team');
    await getButton(page, /Mei Chen/).click();

    await expect(page.getByRole('heading', { name: 'Mei Chen' })).toBeVisible();
    await expect(page.getByText(/17\.35|an hour|rate/i)).toHaveCount(0);
  },
);

test(
  'deleting my data ends the account and leaves "Former member"',
  { tag: '@acceptance' },
  async ({ venue, openApp, setTime }) => {
    const staff = await venue.addMember('staff');
    const endTime = '2027-01-12T17:00:00Z';
    await recordPunch(staff, 'in', START_TIME);
    await setTime(endTime);
    await recordPunch(staff, 'out', endTime);
    const page = await openApp(staff, '/settings');

    await getButton(page, /Delete my data/).click();
    await page.getByRole('checkbox', { name: /permanent/ }).click();
    await getButton(page, 'Delete my data').click();

    await submitSignIn(page, staff.user.email);
    await expect(page.getByText(/email and password don't match/)).toBeVisible();
    const ownerPage = await openApp(venue.owner, `/timesheets/${staff.member.id}`);
    await expect(ownerPage.getByText('Former member').first()).toBeVisible();
    await expect(ownerPage.getByText('8.00 h').first()).toBeVisible();
  },
);

test('a mailed link signs in once and asks for a new password', async ({
  venue,
  openApp,
  server,
}) => {
  const { email } = venue.owner.user;
  const page = await openApp(null, '/sign-in');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expectAccessible(page);
  await getInput(page, 'Email').fill(email);
  await getButton(page, 'Email me a sign-in link').click();
  await expect(page.getByText('Check your email')).toBeVisible();
  const { token } = await receiveMail(server, email);

  await page.goto(`/magic?token=${token}`);
  await getInput(page, 'New password').fill('a new password');
  await getButton(page, 'Save password').click();

  await expect(getHomeTab(page)).toBeVisible();
  const secondPage = await openApp(null, `/magic?token=${token}`);
  await expect(secondPage.getByText(/already been used/)).toBeVisible();
});

test('an owner deletes the venue with a mailed code', async ({ venue, openApp, server }) => {
  const page = await openApp(venue.owner, '/settings');
  await getButton(page, /^Delete venue/).click();
  await getButton(page, 'Email me a code instead').click();
  await expect(getInput(page, '6-digit code')).toBeVisible();
  const { code } = await receiveMail(server, venue.owner.user.email);

  await getInput(page, '6-digit code').fill(code);
  await getButton(page, 'Delete venue forever').click();

  await expect(page.getByText('Hello, Olivia Owens')).toBeVisible();
});
