import type { FakeState } from '../state';
import type { Handlers } from '../types';

export function createKioskHandlers(state: FakeState): Handlers<'kiosk'> {
  return {};
}
