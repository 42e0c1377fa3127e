import type { ShiftRead, TimeOffRead } from '@/api/generated';
import {
  addDays,
  getMinutesBetween,
  type LocalDate,
  type LocalTime,
  toInstant,
  toLocalTime,
} from '@/lib/dates';
import { roundDecimal } from '@/lib/numbers';

export const MAX_SHIFT_HOURS = 16;

export type Interval = Pick<ShiftRead, 'start' | 'end'>;

/** A cell of the week grid. A null `memberId` is the row of open shifts. */
export interface ShiftTarget {
  memberId: string | null;
  date: LocalDate;
}

/** `memberId` takes `shift` and, in a swap, gives up `releasedShift`. */
export interface ShiftTransfer {
  memberId: string;
  shift: ShiftRead;
  releasedShift?: ShiftRead | null;
}

/** An `endTime` before `startTime` is on the day after `date`. */
export function buildInterval(
  date: LocalDate,
  startTime: LocalTime,
  endTime: LocalTime,
  timezone: string,
): Interval {
  return {
    start: toInstant(date, startTime, timezone),
    end: toInstant(endTime < startTime ? addDays(date, 1) : date, endTime, timezone),
  };
}

export function getIntervalHours({ start, end }: Interval): number {
  return getMinutesBetween(start, end) / 60;
}

/** Returns `shift` at `target`, with the same local times. */
export function moveShift(shift: ShiftRead, target: ShiftTarget, timezone: string): ShiftRead {
  const startTime = toLocalTime(shift.start, timezone);
  const endTime = toLocalTime(shift.end, timezone);
  return { ...shift, ...target, ...buildInterval(target.date, startTime, endTime, timezone) };
}

/** Intervals that only touch do not overlap. */
export function hasOverlap(first: Interval, second: Interval): boolean {
  return (
    Date.parse(first.start) < Date.parse(second.end) &&
    Date.parse(second.start) < Date.parse(first.end)
  );
}

/** Returns another shift of the same member that overlaps `shift`. Open shifts never overlap. */
export function findOverlappingShift(shift: ShiftRead, shifts: readonly ShiftRead[]) {
  if (shift.memberId === null) return undefined;
  return shifts.find(
    (other) =>
      other.id !== shift.id && other.memberId === shift.memberId && hasOverlap(other, shift),
  );
}

export function isUpcoming(shift: ShiftRead, now: Date): boolean {
  return shift.status === 'published' && Date.parse(shift.start) > now.getTime();
}

export function sumHours(shifts: readonly ShiftRead[]): number {
  const totalHours = shifts.reduce((total, shift) => total + shift.hours, 0);
  return roundDecimal(totalHours, 2);
}

export function isOvertime(weekHours: number, thresholdHours: number | null): boolean {
  return thresholdHours !== null && weekHours > thresholdHours;
}

/** Returns the member's new total for the week of `shift`, or null unless it adds overtime. */
export function findOvertimeTotal(
  { memberId, shift, releasedShift }: ShiftTransfer,
  weekShifts: readonly ShiftRead[],
  thresholdHours: number | null,
): number | null {
  const memberShifts = weekShifts.filter((other) => other.memberId === memberId);
  const keptShifts = memberShifts.filter(({ id }) => id !== shift.id && id !== releasedShift?.id);
  const hours = sumHours([...keptShifts, shift]);
  return hours > sumHours(memberShifts) && isOvertime(hours, thresholdHours) ? hours : null;
}

export function countMembers(shifts: readonly ShiftRead[]): number {
  return new Set(shifts.flatMap((shift) => shift.memberId ?? [])).size;
}

export function isOnTimeOff(period: TimeOffRead, date: LocalDate): boolean {
  return period.startDate <= date && date <= period.endDate;
}
