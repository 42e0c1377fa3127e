import type { IdentityProof } from '@/api/generated';

import { FAKE_PASSWORD, type FakeState } from '../state';
import { getRecord, type Handlers, Refusal } from '../types';

function confirmIdentity({ password, code }: IdentityProof): void {
  if (code || password === FAKE_PASSWORD) return;
  throw new Refusal('WRONG_PASSWORD', "That password isn't right.", 403);
}

export function createAdministrationHandlers(state: FakeState): Handlers<'administration'> {
  function removeMember(memberId: string): void {
    state.members = state.members.filter(({ id }) => id !== memberId);
  }

  return {
    updateVenue: ({ body }) => Object.assign(state.venue, body),
    transferOwnership({ body, member }) {
      confirmIdentity(body);
      getRecord(state.members, body.memberId).role = 'owner';
      member.role = 'manager';
    },
    deleteVenue: ({ body }) => confirmIdentity(body),
    removeMember: ({ path }) => removeMember(path.member_id),
    deleteAccount: ({ member }) => removeMember(member.id),
    exportVenue: () => new Blob(['venue']),
    exportMyData: () => new Blob(['account']),
  };
}
