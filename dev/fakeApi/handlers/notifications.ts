import type { FakeState } from '../state';
import type { Handlers } from '../types';

export function createNotificationsHandlers(state: FakeState): Handlers<'notifications'> {
  return {};
}
