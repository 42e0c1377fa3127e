import type { MemberRead, ShiftRead } from '@/api/generated';

import { findOverlappingShift, isUpcoming } from '../shiftRules';

/** Returns the colleagues' shifts that both sides could work in exchange for `shift`. */
export function listSwapCandidates(
  shift: ShiftRead,
  shifts: readonly ShiftRead[],
  members: readonly Pick<MemberRead, 'id' | 'departmentIds'>[],
  now: Date,
): ShiftRead[] {
  function canTake(given: ShiftRead, taken: ShiftRead): boolean {
    const member = members.find(({ id }) => id === given.memberId);
    if (!member?.departmentIds.includes(taken.departmentId)) return false;
    return !findOverlappingShift({ ...given, start: taken.start, end: taken.end }, shifts);
  }

  return shifts.filter(
    (other) =>
      other.memberId !== shift.memberId &&
      isUpcoming(other, now) &&
      canTake(shift, other) &&
      canTake(other, shift),
  );
}
