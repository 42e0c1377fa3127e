import type { FakeState } from '../state';
import type { Handlers } from '../types';

export function createDashboardHandlers(state: FakeState): Handlers<'dashboard'> {
  return {};
}
