import type { FakeState } from '../state';
import type { Handlers } from '../types';

export function createTimeClockHandlers(state: FakeState): Handlers<'time_clock'> {
  return {};
}
