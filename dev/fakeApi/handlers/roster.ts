import type { FakeState } from '../state';
import type { Handlers } from '../types';

export function createRosterHandlers(state: FakeState): Handlers<'roster'> {
  return {};
}
