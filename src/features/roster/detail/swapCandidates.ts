import type { MemberRead, ShiftRead } from '@/api/generated';

import { findOverlappingShift, isUpcoming } from '../shiftRules';

/** Returns the colleagues' shifts that both sides could work in exchange for `shift`. */
export function listSwapCandidates(
  shift: ShiftRead,
  shifts: readonly ShiftRead[],
  members: readonly Pick<MemberRead, 'id' | 'departmentIds'>[],
  now: Date,
): ShiftRead[] {
  function canWorkShift(ownShift: ShiftRead, newShift: ShiftRead): boolean {
    const member = members.find(({ id }) => id === ownShift.memberId);
    if (!member?.departmentIds.includes(newShift.departmentId)) return false;
    return !findOverlappingShift({ ...ownShift, start: newShift.start, end: newShift.end }, shifts);
  }

  return shifts.filter(
    (other) =>
      other.memberId !== shift.memberId &&
      isUpcoming(other, now) &&
      canWorkShift(shift, other) &&
      canWorkShift(other, shift),
  );
}
