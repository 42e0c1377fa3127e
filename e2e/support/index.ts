export { expect } from '@playwright/test';

export { START_TIME, test } from './fixtures';
export {
  countTaps,
  expectAccessible,
  getButton,
  getInput,
  goOffline,
  goOnline,
  pressButton,
} from './page';
export { defineScenes, pressButtons } from './scenes';
export {
  createEmptyVenue,
  generateEmail,
  PASSWORD,
  type TestMember,
  type TestVenue,
} from './venue';
