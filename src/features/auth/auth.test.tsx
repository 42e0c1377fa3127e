import { screen } from '@testing-library/react-native';

import { createSession, getMemberByRole } from '@dev/fakeApi/state';
import type { Fault } from '@dev/fakeApi/types';
import { enterText, pressControl } from '@dev/testing/interactions';
import { renderApp } from '@dev/testing/renderApp';

const EXPIRED_LINK = {
  kind: 'refuse',
  status: 403,
  code: 'INVALID_LINK',
  message: 'This link has expired.',
} as const;

const renderSignIn = () => renderApp({ role: null, path: '/sign-in' });

async function submitCredentials(password: string) {
  await enterText('Email', ' staff@shiftbell.test ');
  await enterText('Password', password);
  await pressControl('Sign in');
}

describe('sign in', () => {
  it("opens a user's only venue at once", async () => {
    const { getPathname } = await renderSignIn();

    await submitCredentials('password');

    expect(getPathname()).toBe('/');
  });

  it('shows a refusal and keeps the input', async () => {
    await renderSignIn();

    await submitCredentials('wrong');

    expect(screen.getByText(/email and password don't match/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('wrong');
  });

  it('opens the venue picker when the venues fail to load', async () => {
    const { api, getPathname } = await renderSignIn();
    api.injectFault('listMemberships', { kind: 'fail' });

    await submitCredentials('password');

    expect(getPathname()).toBe('/venues');
  });

  it('requires an address before it requests a link', async () => {
    const { api } = await renderSignIn();

    await pressControl('Email me a sign-in link');

    expect(screen.getByText('Enter your email, like name@example.com')).toBeOnTheScreen();
    expect(api.getRequests('requestMagicLink')).toEqual([]);
  });

  it('asks for a new password after the code for a forgotten one', async () => {
    const { api } = await renderSignIn();
    await enterText('Email', 'owner@shiftbell.test');
    await pressControl('Forgot password?');

    await enterText('6-digit code', '123456');
    await enterText('New password', 'a new password');
    await pressControl('Save password');

    expect(api.getRequests('updatePassword')[0]?.body).toEqual({ newPassword: 'a new password' });
  });
});

describe('a sign-in link', () => {
  function openLink(fault: Fault) {
    return renderApp({
      role: null,
      path: '/magic?token=abc',
      arrange: ({ api }) => api.injectFault('redeemMagicLink', fault),
    });
  }

  it('says that it has expired, and offers no retry', async () => {
    await openLink(EXPIRED_LINK);

    expect(await screen.findByText('This link has expired.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Sign in with this link' })).not.toBeOnTheScreen();
  });

  it('leads to the sign-in form once it has expired', async () => {
    const { getPathname } = await openLink(EXPIRED_LINK);

    await pressControl('Get a new link');

    expect(getPathname()).toBe('/sign-in');
  });

  it('can be retried after a server failure', async () => {
    const { getPathname } = await openLink({ kind: 'fail' });

    await pressControl('Sign in with this link');

    expect(getPathname()).toBe('/');
  });

  it('keeps a signed-in user signed in when it has expired', async () => {
    const { api, getPathname } = await renderApp({ role: 'staff', path: '/magic?token=abc' });
    api.injectFault('redeemMagicLink', EXPIRED_LINK);
    await pressControl('Sign in with this link');

    await pressControl('Stay signed in');

    expect(getPathname()).toBe('/');
  });

  it('revokes the session that it replaces', async () => {
    const { api } = await renderApp({ role: 'staff', path: '/magic?token=abc' });
    const { token } = createSession(getMemberByRole(api.state, 'staff'));

    await pressControl('Sign in with this link');

    expect(api.getRequests('logOut').map(({ headers }) => headers.Authorization)).toEqual([
      `Bearer ${token}`,
    ]);
  });

  it('asks for a new password after a reset link that starts the app', async () => {
    await renderApp({ role: null, path: '/magic?token=abc&reset=true' });

    expect(await screen.findByText('Choose a password')).toBeOnTheScreen();
  });

  it('does not redeem a link unasked while a user is signed in', async () => {
    const { api } = await renderApp({ role: 'staff', path: '/magic?token=abc' });

    expect(await screen.findByText(/already signed in as staff@/)).toBeOnTheScreen();
    expect(api.getRequests('redeemMagicLink')).toEqual([]);
  });
});

describe('first venue', () => {
  async function signUp() {
    const app = await renderApp({ role: null, path: '/sign-up' });
    const { api } = app;
    api.setHandler('listMemberships', () => []);
    await enterText('Your name', 'Olivia Grant');
    await enterText('Email', 'owner@shiftbell.test');
    await enterText('Password', 'a long password');
    await pressControl('Create account');
    return app;
  }

  it('takes the currency from the chosen time zone', async () => {
    const { api } = await signUp();
    await pressControl(/Create a venue/);
    await enterText('Venue name', 'La Plaza');
    await pressControl('Bar', 'radio');
    await pressControl('Time zone');
    await pressControl('Madrid, Spain');

    await pressControl('Create venue');

    expect(api.getRequests('createVenue')[0]?.body).toEqual({
      id: expect.any(String),
      name: 'La Plaza',
      type: 'bar',
      timezone: 'Europe/Madrid',
      currency: 'EUR',
    });
  });

  it('keeps a chosen currency when the time zone changes', async () => {
    const { api } = await signUp();
    await pressControl(/Create a venue/);
    await enterText('Venue name', 'La Plaza');
    await pressControl('Currency');
    await pressControl('US Dollar (USD)');
    await pressControl('Time zone');
    await pressControl('Madrid, Spain');

    await pressControl('Create venue');

    expect(api.getRequests('createVenue')[0]?.body.currency).toBe('USD');
  });

  it('lists a created venue whose reply was lost', async () => {
    const { api } = await signUp();
    await pressControl(/Create a venue/);
    await enterText('Venue name', 'La Plaza');
    await pressControl('Time zone');
    await pressControl('Madrid, Spain');
    api.injectFault('createVenue', { kind: 'loseReply' });
    api.setHandler('listMemberships', ({ member }) => [{ venue: api.state.venue, member }]);

    await pressControl('Create venue');
    await pressControl('Back');
    await pressControl('Discard');

    expect(screen.getByText(api.state.venue.name)).toBeOnTheScreen();
  });

  describe('with a pasted invitation that has several codes', () => {
    const USED_INVITE = {
      kind: 'refuse',
      code: 'INVITE_USED',
      message: 'That code has already been used.',
    } as const;

    async function submitInvitation(fault: Fault, faultCount: number) {
      const app = await signUp();
      const { api } = app;
      api.setHandler('redeemInvite', ({ member }) => ({ venue: api.state.venue, member }));
      api.injectFault('redeemInvite', fault, faultCount);
      await pressControl(/Join with a code/);
      await enterText('Invite code', 'Enter one of these. HARB2222 HARB2223 HARB2224 They expire.');
      await pressControl('Join');
      return app;
    }

    it('skips a used code and stops at the first unused one', async () => {
      const { api } = await submitInvitation(USED_INVITE, 1);

      const codes = api.getRequests('redeemInvite').map(({ body }) => body.code);

      expect(codes).toEqual(['HARB2224', 'HARB2223']);
    });

    it('shows the refusal when every code is used', async () => {
      await submitInvitation(USED_INVITE, 3);

      expect(screen.getByText('That code has already been used.')).toBeOnTheScreen();
    });

    it('sends no further code after any other error', async () => {
      const { api } = await submitInvitation({ kind: 'fail' }, 1);

      expect(api.getRequests('redeemInvite')).toHaveLength(1);
    });
  });

  it('shows why an invite code was refused', async () => {
    await signUp();
    await pressControl(/Join with a code/);
    await enterText('Invite code', 'aaaa 2222');

    await pressControl('Join');

    expect(screen.getByText("We don't recognise that code.")).toBeOnTheScreen();
  });

  it('lists the venue of a redemption whose reply was lost', async () => {
    const { api } = await signUp();
    await pressControl(/Join with a code/);
    await enterText('Invite code', 'aaaa 2222');
    api.injectFault('redeemInvite', { kind: 'fail' });
    api.setHandler('listMemberships', ({ member }) => [{ venue: api.state.venue, member }]);

    await pressControl('Join');
    await pressControl('Back');

    expect(screen.getByText(api.state.venue.name)).toBeOnTheScreen();
  });
});
