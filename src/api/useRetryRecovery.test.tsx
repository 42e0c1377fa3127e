import { screen } from '@testing-library/react-native';

import type { FakeApi } from '@dev/fakeApi/FakeApi';
import { createSession, FAKE_PASSWORD } from '@dev/fakeApi/state';
import { Refusal } from '@dev/fakeApi/types';
import { addDayShift } from '@dev/testing/addDayShift';
import { enterText, pressControl } from '@dev/testing/interactions';
import { renderApp } from '@dev/testing/renderApp';

type Operation = Parameters<FakeApi['injectFault']>[0];

/** The first press times out, and the server refuses the second with `code`. */
async function retryAfterTimeout(api: FakeApi, operation: Operation, label: string, code: string) {
  api.injectFault(operation, { kind: 'timeout' });
  await pressControl(label);
  api.injectFault(operation, { kind: 'refuse', code, message: 'Refused' });
  await pressControl(label);
}

describe('the topics of a mutation', () => {
  it('are refetched after a lost reply', async () => {
    const { api } = await renderApp({ role: 'staff', path: '/noticeboard/post-leak' });
    api.injectFault('updatePost', { kind: 'loseReply' });

    await pressControl('Mark as fixed');

    expect(screen.queryByRole('button', { name: 'Mark as fixed' })).not.toBeOnTheScreen();
  });

  it('are refetched after a refused retry', async () => {
    const { api } = await renderApp({ role: 'staff', path: '/noticeboard/post-leak' });
    await screen.findByRole('button', { name: 'Mark as fixed' });
    const requestCount = api.getRequests('getPost').length;

    await retryAfterTimeout(api, 'updatePost', 'Mark as fixed', 'NOT_FOUND');

    expect(api.getRequests('getPost')).toHaveLength(requestCount + 2);
  });
});

describe('changing the password', () => {
  async function fillPasswordForm(currentPassword: string, newPassword: string) {
    const { api } = await renderApp({ role: 'staff', path: '/settings' });
    let storedPassword = FAKE_PASSWORD;
    api.setHandler('updatePassword', ({ body, member }) => {
      if (body.currentPassword !== storedPassword) {
        throw new Refusal('WRONG_PASSWORD', "That password isn't right.", 403);
      }
      storedPassword = body.newPassword;
      return createSession(member).user;
    });
    await pressControl(/Change how you sign in/);
    await enterText('Current password', currentPassword);
    await enterText('New password', newPassword);
    return api;
  }

  it('succeeds on a retry after a lost reply', async () => {
    const api = await fillPasswordForm(FAKE_PASSWORD, 'a new password');
    api.injectFault('updatePassword', { kind: 'loseReply' });
    await pressControl('Save password');

    await pressControl('Save password');

    expect(screen.getByText('Password saved')).toBeOnTheScreen();
  });

  it('refuses a wrong current password on a retry', async () => {
    const api = await fillPasswordForm('wrong', 'a new password');
    api.injectFault('updatePassword', { kind: 'timeout' });
    await pressControl('Save password');

    await pressControl('Save password');

    expect(screen.getByText("That password isn't right.")).toBeOnTheScreen();
  });

  it('does not repeat a refused recovery', async () => {
    const api = await fillPasswordForm('wrong', 'a new password');
    api.injectFault('updatePassword', { kind: 'timeout' });
    await pressControl('Save password');
    await pressControl('Save password');
    const requestCount = api.getRequests('updatePassword').length;

    await pressControl('Save password');

    expect(api.getRequests('updatePassword')).toHaveLength(requestCount + 1);
  });

  it('sends a refused first attempt once', async () => {
    const api = await fillPasswordForm('wrong', FAKE_PASSWORD);

    await pressControl('Save password');

    expect(api.getRequests('updatePassword')).toHaveLength(1);
  });
});

describe('a retry after a lost reply', () => {
  it('signs in to the account that the first attempt created', async () => {
    const { api, getPathname } = await renderApp({ role: null, path: '/sign-up' });
    await enterText('Your name', 'Olivia Grant');
    await enterText('Email', 'owner@shiftbell.test');
    await enterText('Password', FAKE_PASSWORD);

    await retryAfterTimeout(api, 'signUp', 'Create account', 'EMAIL_TAKEN');

    expect(getPathname()).toBe('/');
  });

  it('reports a taken email if the account has another password', async () => {
    const { api } = await renderApp({ role: null, path: '/sign-up' });
    await enterText('Your name', 'Olivia Grant');
    await enterText('Email', 'owner@shiftbell.test');
    await enterText('Password', 'another password');

    await retryAfterTimeout(api, 'signUp', 'Create account', 'EMAIL_TAKEN');

    expect(screen.getByText('Refused')).toBeOnTheScreen();
  });

  it('reports the ownership transfer', async () => {
    const { api } = await renderApp({ role: 'owner', path: '/settings' });
    await pressControl(/Transfer ownership/);
    await pressControl('New owner');
    await pressControl('Marcus Reid');
    await enterText('Your password', FAKE_PASSWORD);

    await retryAfterTimeout(api, 'transferOwnership', 'Transfer ownership', 'FORBIDDEN');

    expect(screen.getByText('Ownership transferred')).toBeOnTheScreen();
  });

  it('reports the deletion of the venue', async () => {
    const { api } = await renderApp({ role: 'owner', path: '/settings' });
    await pressControl(/Delete venue/);
    await enterText('Your password', FAKE_PASSWORD);

    await retryAfterTimeout(api, 'deleteVenue', 'Delete venue forever', 'NOT_A_MEMBER');

    expect(screen.getByText('Venue deleted')).toBeOnTheScreen();
  });

  it('leaves the screen of a deleted post', async () => {
    const { api, getPathname } = await renderApp({ path: '/noticeboard' });
    await pressControl(/Wedding on Saturday/);
    api.injectFault('deletePost', { kind: 'timeout' });
    await pressControl('Delete post');
    await pressControl('Delete');
    api.injectFault('deletePost', { kind: 'refuse', code: 'NOT_FOUND', message: 'Refused' });

    await pressControl('Delete post');
    await pressControl('Delete');

    expect(getPathname()).toBe('/noticeboard');
  });

  it('reports the swap request', async () => {
    const { api } = await renderApp({
      role: 'staff',
      path: '/shifts/own',
      arrange({ api }) {
        addDayShift(api, '2027-01-20', { id: 'own', status: 'published' });
        addDayShift(api, '2027-01-21', { status: 'published', memberId: 'member-supervisor' });
      },
    });
    api.injectFault('offerShift', { kind: 'loseReply' });
    await pressControl('Swap');
    await pressControl(/Thu 21 Jan/, 'radio');
    await pressControl('Ask to swap');

    await pressControl('Ask to swap');

    expect(screen.getByText('Swap request sent')).toBeOnTheScreen();
  });
});
