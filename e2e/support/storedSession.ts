import type { TestMember, TestUser } from './venue';

/** Returns the browser storage of a device on which `user` signed in earlier. */
export function buildStorageState(origin: string, user: TestMember | TestUser) {
  const localStorage = [{ name: 'sessionToken', value: user.token }];
  return { cookies: [], origins: [{ origin, localStorage }] };
}
