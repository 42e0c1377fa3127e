import type { FakeState } from '../state';
import type { Handlers } from '../types';

export function createVenuesHandlers(state: FakeState): Handlers<'venues'> {
  return {
    listMemberships: ({ member }) => [{ venue: state.venue, member }],
    listDepartments: () => state.departments,
  };
}
