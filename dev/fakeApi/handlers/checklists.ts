import type { FakeState } from '../state';
import type { Handlers } from '../types';

export function createChecklistsHandlers(state: FakeState): Handlers<'checklists'> {
  return {};
}
