export { expect } from '@playwright/test';

export { submitSignIn, submitSignUp } from './auth';
export { START_TIME, test } from './fixtures';
export {
  countTaps,
  expectAccessible,
  getButton,
  getInput,
  goOffline,
  goOnline,
  openTab,
  pressButton,
} from './page';
export { addPublishedShift, recordPunch } from './records';
export { defineScenes, pressButtons } from './scenes';
export {
  createEmptyVenue,
  generateEmail,
  PASSWORD,
  type TestMember,
  type TestVenue,
} from './venue';
