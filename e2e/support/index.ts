export { expect } from '@playwright/test';

export { START_TIME } from '@dev/testing/startTime';

export { submitSignIn, submitSignUp } from './auth';
export { test } from './fixtures';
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
export { createEmptyVenue, type TestMember, type TestVenue } from './venue';
