import type { FakeState } from '../state';
import type { Handlers } from '../types';

export function createTeamHandlers(state: FakeState): Handlers<'team'> {
  return {
    listMembers: () => state.members,
  };
}
