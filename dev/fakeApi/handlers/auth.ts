import { createSession, FAKE_PASSWORD, type FakeState, getEmail, getMemberByRole } from '../state';
import { type Handlers, Refusal } from '../types';

export function createAuthHandlers(state: FakeState): Handlers<'auth'> {
  return {
    signUp: () => createSession(getMemberByRole(state, 'owner')),
    logIn({ body }) {
      const member = state.members.find((candidate) => getEmail(candidate) === body.email);
      if (member && body.password === FAKE_PASSWORD) return createSession(member);
      throw new Refusal('INVALID_CREDENTIALS', "That email and password don't match.", 401);
    },
    logOut: () => undefined,
    requestMagicLink: () => null,
    redeemMagicLink: () => createSession(getMemberByRole(state, 'owner')),
    getCurrentUser: ({ member }) => createSession(member).user,
    updatePassword: ({ member }) => createSession(member).user,
  };
}
