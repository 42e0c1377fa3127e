import { screen } from '@testing-library/react-native';

import type { FakeApi } from '@dev/fakeApi/FakeApi';
import { createSession, FAKE_PASSWORD } from '@dev/fakeApi/state';
import { Refusal } from '@dev/fakeApi/types';
import { enterText, pressControl } from '@dev/testing/interactions';
import { renderApp } from '@dev/testing/renderApp';

/** As on the server, `currentPassword` is required once the reset has expired or been used. */
function arrangeReset(api: FakeApi, isResetOpen: boolean) {
  const account = { password: FAKE_PASSWORD, isResetOpen };
  api.setHandler('updatePassword', ({ body: { currentPassword, newPassword }, member }) => {
    if (!currentPassword && !account.isResetOpen) {
      const message = 'Enter your current password, or sign in with a new link.';
      throw new Refusal('INVALID_INPUT', message, 422, { currentPassword: message });
    }
    if (currentPassword && currentPassword !== account.password) {
      throw new Refusal('WRONG_PASSWORD', "That password isn't right.", 403);
    }
    Object.assign(account, { password: newPassword, isResetOpen: false });
    return createSession(member).user;
  });
}

async function enterNewPassword({ isResetOpen }: { isResetOpen: boolean }) {
  const app = await renderApp({
    role: null,
    path: '/magic?token=abc&reset=true',
    arrange: ({ api }) => arrangeReset(api, isResetOpen),
  });
  await enterText('New password', 'a new password');
  return app;
}

it('opens Home when a save is retried after its reply was lost', async () => {
  const { api, getPathname } = await enterNewPassword({ isResetOpen: true });
  api.injectFault('updatePassword', { kind: 'loseReply' });
  await pressControl('Save password');

  await pressControl('Save password');

  expect(getPathname()).toBe('/');
});

it('says how to start again once the reset has expired', async () => {
  await enterNewPassword({ isResetOpen: false });

  await pressControl('Save password');

  expect(screen.getByText(/has expired. Sign out, then tap/)).toBeOnTheScreen();
});
