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
  | 'hasConflict'
  | 'claimed'
  | 'claimedByOther'
  | 'offeredByOther'
  | 'swapProposedByOther'
  | 'swapAcceptedByOther';

export function getCoverState(
  shift: ShiftRead,
  cover: ShiftCover | undefined,
  member: Pick<MemberRead, 'id' | 'departmentIds'>,
  now: Date,
): CoverState | null {
  if (!cover) return shift.memberId === member.id && isUpcoming(shift, now) ? 'canOffer' : null;

  const { claimantId, swapShift } = cover;
  if (claimantId === member.id) return 'claimed';
  if (cover.shift.memberId === member.id) {
    if (claimantId) return 'offerAccepted';
    return swapShift ? 'swapProposed' : 'offered';
  }
  if (swapShift) {
    if (swapShift.memberId === member.id) return 'swapReceived';
    return claimantId ? 'swapAcceptedByOther' : 'swapProposedByOther';
  }
  if (claimantId) return 'claimedByOther';
  if (cover.canClaim) return 'canClaim';
  if (member.departmentIds.includes(shift.departmentId)) return 'hasConflict';
  return shift.memberId ? 'offeredByOther' : null;
}
