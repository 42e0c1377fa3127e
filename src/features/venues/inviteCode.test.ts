import { extractInviteCodes } from './inviteCode';

describe('extractInviteCodes', () => {
  it.each([
    ['k7wm-3qxd', 'K7WM3QXD'],
    ['Join THEBAKER on Shiftbell and enter:\n\nK7WM3QXD\n\nIt expires on 19 January.', 'K7WM3QXD'],
  ])('returns the invite code of %j first', (text, expectedCode) => {
    expect(extractInviteCodes(text)[0]).toBe(expectedCode);
  });
});
