import { useQuery } from '@tanstack/react-query';

import type { ShiftCover } from '@/api/generated';
import { listShiftCoverOptions } from '@/api/generated/@tanstack/react-query.gen';

export function useShiftCover(): ShiftCover[] {
  return useQuery(listShiftCoverOptions()).data ?? [];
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
