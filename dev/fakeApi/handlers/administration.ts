import type { FakeState } from '../state';
import type { Handlers } from '../types';

export function createAdministrationHandlers(state: FakeState): Handlers<'administration'> {
  return {};
}
