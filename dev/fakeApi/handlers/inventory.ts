import type { FakeState } from '../state';
import type { Handlers } from '../types';

export function createInventoryHandlers(state: FakeState): Handlers<'inventory'> {
  return {};
}
