import type { FakeState } from '../state';
import type { Handlers } from '../types';

export function createApprovalsHandlers(state: FakeState): Handlers<'approvals'> {
  return {};
}
