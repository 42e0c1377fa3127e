import type { TestMember, TestUser } from './venue';

/** Returns the browser storage of a device on which `account` signed in earlier. */
export function buildStorageState(origin: string, account: TestMember | TestUser) {
  const memberships = 'venue' in account ? [{ venue: account.venue, member: account.member }] : [];
  const activeVenueId = memberships[0]?.venue.id ?? null;
  const profile = { user: account.user, memberships, activeVenueId, kiosk: null };
  const localStorage = [
    { name: 'secure.token', value: account.token },
    { name: 'session.v1', value: JSON.stringify(profile) },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}
