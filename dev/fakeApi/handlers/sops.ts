import type { FakeState } from '../state';
import type { Handlers } from '../types';

export function createSopsHandlers(state: FakeState): Handlers<'sops'> {
  return {};
}
