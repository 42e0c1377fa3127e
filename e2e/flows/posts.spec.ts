import { createPost } from '@/api/generated';

import { expect, expectAccessible, test } from '../support';

test('an announcement reaches staff live, and its author sees that it was read', async ({
  venue,
  openApp,
}) => {
  const staffPage = await openApp(await venue.addMember('staff'), '/noticeboard');
  const ownerPage = await openApp(venue.owner, '/noticeboard');

  await ownerPage.getByRole('button', { name: 'New post' }).click();
  await ownerPage.getByLabel('Title').fill('Wedding on Saturday');
  await ownerPage.getByRole('button', { name: 'Post announcement' }).click();
  await staffPage.getByRole('button', { name: /Wedding on Saturday/ }).click();
  await staffPage.getByLabel('Write a comment').fill('What time?');
  await staffPage.getByRole('button', { name: 'Send comment' }).click();
  await ownerPage.getByRole('button', { name: /Wedding on Saturday.*1 comment/ }).click();

  await expect(ownerPage.getByText('What time?')).toBeVisible();
  await expect(ownerPage.getByText('Read by 1 of 1')).toBeVisible();
  await expectAccessible(ownerPage);
});

test('a handover note is shown to the next shift at clock-in', async ({ venue, openApp }) => {
  const { client } = await venue.addMember('supervisor');
  const departmentId = venue.department.id;
  await createPost({ client, body: { kind: 'handover', departmentId, body: 'Out of lemons' } });
  const page = await openApp(await venue.addMember('staff'));

  await page.getByRole('button', { name: 'Clock In' }).click();
  await expect(page.getByText('Out of lemons')).toBeVisible();
  await page.getByRole('button', { name: 'Got it' }).click();

  await expect(page.getByText('Out of lemons')).toBeHidden();
});
