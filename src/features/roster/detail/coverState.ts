import type { MemberRead, ShiftCover, ShiftRead } from '@/api/generated';

import { isUpcoming } from '../shiftRules';

/** Where a shift stands in the offer, claim and swap flow, as one member sees it. */
export type CoverState =
  | 'canOffer'
  | 'offered'
  | 'swapProposed'
  | 'offerAccepted'
  | 'swapReceived'
  | 'canClaim'
  | 'clashes'
  | 'claimed'
  | 'claimedByOther';

export function getCoverState(
  shift: ShiftRead,
  cover: ShiftCover | undefined,
  member: MemberRead,
  now: Date,
): CoverState | null {
  if (!cover) return shift.memberId === member.id && isUpcoming(shift, now) ? 'canOffer' : null;

  const isOwnOffer = cover.shift.memberId === member.id;
  if (cover.claimantId === member.id) return 'claimed';
  if (cover.claimantId) return isOwnOffer ? 'offerAccepted' : 'claimedByOther';
  if (isOwnOffer) return cover.swapShift ? 'swapProposed' : 'offered';
  if (cover.swapShift) return cover.swapShift.memberId === member.id ? 'swapReceived' : null;
  if (cover.canClaim) return 'canClaim';
  return member.departmentIds.includes(shift.departmentId) ? 'clashes' : null;
}
