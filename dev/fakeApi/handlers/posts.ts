import type { FakeState } from '../state';
import type { Handlers } from '../types';

export function createPostsHandlers(state: FakeState): Handlers<'posts'> {
  return {};
}
