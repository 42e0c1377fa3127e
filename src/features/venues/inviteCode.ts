export const INVITE_CODE_LENGTH = 8;

const CODE_PATTERN = new RegExp(`\\b[2-9A-HJKMNP-Z]{${INVITE_CODE_LENGTH}}\\b`, 'g');

/** Returns the code in `text`, which is typed, or pasted with the whole invitation around it. */
export function extractInviteCode(text: string): string {
  const characters = text.replace(/[^a-z0-9]/gi, '').toUpperCase();
  return text.match(CODE_PATTERN)?.at(-1) ?? characters.slice(0, INVITE_CODE_LENGTH);
}
