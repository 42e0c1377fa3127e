import { createInvite, createPost, redeemInvite } from '@/api/generated';

import { createEmptyVenue, expect, test } from '../support';

test('a push from another venue opens its screen there from a cold start', async ({
  venue,
  openApp,
  server,
}) => {
  const staff = await venue.addMember('staff');
  const { client } = await createEmptyVenue(server, { name: 'The Anchor' });
  const { data: invite } = await createInvite({ client, body: { role: 'staff' } });
  await redeemInvite({ client: staff.client, body: { code: invite.code } });
  const page = await openApp(staff, 'about:blank');
  const registration = page.waitForResponse('**/me/push-token');
  await page.goto('/');
  const { token } = (await registration).request().postDataJSON();

  await createPost({ client, body: { kind: 'announcement', title: 'Quiz night' } });
  await server.runTasks();
  const [push] = await server.listPushes(token);
  await page.evaluate(
    (data) => localStorage.setItem('openedPush', data),
    JSON.stringify(push?.data),
  );
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Quiz night' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('The Anchor')).toBeVisible();
});
