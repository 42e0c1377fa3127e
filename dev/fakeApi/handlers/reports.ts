import type { FakeState } from '../state';
import type { Handlers } from '../types';

export function createReportsHandlers(state: FakeState): Handlers<'reports'> {
  return { listRosterWarnings: () => [] };
}
