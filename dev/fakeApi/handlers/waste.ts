import type { FakeState } from '../state';
import type { Handlers } from '../types';

export function createWasteHandlers(state: FakeState): Handlers<'waste'> {
  return {};
}
