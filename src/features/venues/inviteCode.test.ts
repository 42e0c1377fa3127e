import { extractInviteCode } from './inviteCode';

describe('extractInviteCode', () => {
  it.each([
    ['k7wm-3qxd', 'K7WM3QXD'],
    ['Join THEBAKER on Shiftbell and enter:\n\nK7WM3QXD\n\nIt expires on 19 January.', 'K7WM3QXD'],
  ])('extracts the invite code from %j', (text, expectedCode) => {
    expect(extractInviteCode(text)).toBe(expectedCode);
  });
});
