import type { FakeState } from '../state';
import type { Handlers } from '../types';

export function createPhotosHandlers(state: FakeState): Handlers<'photos'> {
  return {};
}
