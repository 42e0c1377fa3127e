import type { FakeState } from '../state';
import type { Handlers } from '../types';

export function createTimesheetsHandlers(state: FakeState): Handlers<'timesheets'> {
  return {};
}
