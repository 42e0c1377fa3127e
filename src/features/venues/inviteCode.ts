import { toApiError } from '@/api/ApiError';
import { type MembershipRead, redeemInvite } from '@/api/generated';

export const INVITE_CODE_LENGTH = 8;

const CODE_PATTERN = new RegExp(`\\b[2-9A-HJKMNP-Z]{${INVITE_CODE_LENGTH}}\\b`, 'g');

/**
 * Returns the codes in `text`, which is typed, or pasted with the whole invitation around it.
 * The order is reversed, because the venue's name precedes the codes and can match `CODE_PATTERN`.
 */
export function extractInviteCodes(text: string): string[] {
  const characters = text.replace(/[^a-z0-9]/gi, '').toUpperCase();
  return text.match(CODE_PATTERN)?.reverse() ?? [characters.slice(0, INVITE_CODE_LENGTH)];
}

/** Redeems the first unused code, since every recipient of an invitation pastes the same codes. */
export async function redeemFirstUnusedCode(codes: string[]): Promise<MembershipRead> {
  const [code = '', ...remainingCodes] = codes;
  try {
    return (await redeemInvite({ body: { code } })).data;
  } catch (error) {
    if (toApiError(error).code !== 'INVITE_USED' || remainingCodes.length === 0) throw error;
    return redeemFirstUnusedCode(remainingCodes);
  }
}
