import type { ShiftCover, ShiftRead, UnavailablePeriod } from '@/api/generated';
import { getWeekday, listDates, type LocalDate } from '@/lib/dates';

import { findUnavailabilityConflict, isAllDay } from '../absences/unavailability';
import { isOnTimeOff } from '../shiftRules';
import type { RosterWeek } from '../useRosterWeek';
import { findCover, getCoverStatus } from '../useShiftCover';

export interface GridWeek extends RosterWeek {
  coverEntries: ShiftCover[];
  timezone: string;
}

/** What is unsettled about a shift: its cover, or a conflict with its member's unavailability. */
export type ShiftMarker = 'cover' | 'conflict';

export type UnavailabilityExtent = 'allDay' | 'partDay';

export interface GridShift {
  shift: ShiftRead;
  color: string | undefined;
  marker: ShiftMarker | null;
}

export interface GridCell {
  date: LocalDate;
  shifts: GridShift[];
  timeOff: 'approved' | 'pending' | null;
  unavailability: UnavailabilityExtent | null;
}

function getMarker(week: GridWeek, shift: ShiftRead, periods: UnavailablePeriod[]) {
  if (getCoverStatus(findCover(week.coverEntries, shift.id))) return 'cover';
  return findUnavailabilityConflict(periods, shift.date, shift, week.timezone) ? 'conflict' : null;
}

/** Returns one cell per day for `memberId`, whose shifts in `week` are `shifts`. */
export function buildCells(
  week: GridWeek,
  memberId: string | null,
  shifts: ShiftRead[],
): GridCell[] {
  const timeOffPeriods = week.timeOff.filter((period) => period.memberId === memberId);
  const weeklyPeriods = week.unavailability.filter((period) => period.memberId === memberId);
  return listDates(week.range).map((date) => {
    const timeOff = timeOffPeriods.find((period) => isOnTimeOff(period, date));
    const timeOffStatus = timeOff?.reviewStatus === 'approved' ? 'approved' : 'pending';
    const weeklyPeriod = weeklyPeriods.find(({ weekday }) => weekday === getWeekday(date));
    const extent = weeklyPeriod && isAllDay(weeklyPeriod) ? 'allDay' : 'partDay';
    return {
      date,
      shifts: shifts
        .filter((shift) => shift.date === date)
        .map((shift) => ({
          shift,
          color: week.departments.find(({ id }) => id === shift.departmentId)?.color,
          marker: getMarker(week, shift, weeklyPeriods),
        })),
      timeOff: timeOff ? timeOffStatus : null,
      unavailability: weeklyPeriod ? extent : null,
    };
  });
}
