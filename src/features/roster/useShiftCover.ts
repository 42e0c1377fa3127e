import { useQuery } from '@tanstack/react-query';

import type { ShiftCover, ShiftRead } from '@/api/generated';
import { listShiftCoverOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useActiveVenue } from '@/store/activeVenue';

/** A swap that has no approval request until the member of `swapShift` answers. */
export interface ProposedSwap {
  id: string;
  shift: ShiftRead;
  swapShift: ShiftRead;
}

export function useShiftCoverQuery() {
  return useQuery(listShiftCoverOptions());
}

export function useShiftCover(): ShiftCover[] {
  return useShiftCoverQuery().data ?? [];
}

/** Returns the unanswered swaps that the member has sent and received. */
export function useProposedSwaps(): { sentSwaps: ProposedSwap[]; receivedSwaps: ProposedSwap[] } {
  const { member } = useActiveVenue();
  const swaps = useShiftCover().flatMap(({ shift, swapShift, claimantId }) =>
    swapShift && !claimantId ? [{ id: shift.id, shift, swapShift }] : [],
  );
  return {
    sentSwaps: swaps.filter(({ shift }) => shift.memberId === member.id),
    receivedSwaps: swaps.filter(({ swapShift }) => swapShift.memberId === member.id),
  };
}

/** Returns the entry in which `shiftId` is the offered shift, or the one asked for in exchange. */
export function findCover(entries: readonly ShiftCover[], shiftId: string) {
  return entries.find(({ shift, swapShift }) => shift.id === shiftId || swapShift?.id === shiftId);
}

/** Returns how far the shift's cover has got. An unclaimed open shift has no status. */
export function getCoverStatus(cover: ShiftCover | undefined) {
  if (cover?.claimantId) return 'awaitingApproval';
  if (cover?.swapShift) return 'swapProposed';
  return cover?.shift.memberId ? 'offered' : null;
}
