import { useQuery } from '@tanstack/react-query';

import type {
  DepartmentRead,
  ShiftRead,
  TeamMemberRead,
  TimeOffRead,
  UnavailabilityRead,
} from '@/api/generated';
import {
  listShiftsOptions,
  listTimeOffOptions,
  listUnavailabilityOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { combineQueries } from '@/api/queryState';
import { invalidateTopics } from '@/api/topics';
import { useMembers } from '@/features/team/useMembers';
import { useDepartments } from '@/features/venues/useDepartments';
import { addDays, type DateRange } from '@/lib/dates';
import { useActiveVenue } from '@/store/activeVenue';

export interface RosterWeek {
  range: DateRange;
  shifts: ShiftRead[];
  members: TeamMemberRead[];
  /** The user's own come first. */
  departments: DepartmentRead[];
  timeOff: TimeOffRead[];
  unavailability: UnavailabilityRead[];
}

export function addWeeks({ startDate, endDate }: DateRange, weekCount: number): DateRange {
  return { startDate: addDays(startDate, 7 * weekCount), endDate: addDays(endDate, 7 * weekCount) };
}

/** Shifts are always fetched by whole week, so that every screen shares one offline copy. */
export function useWeekShifts(range: DateRange) {
  return useQuery(listShiftsOptions({ query: range }));
}

/** Combines the queries of one week into one state for `QueryView`. */
export function useRosterWeek(range: DateRange) {
  const { departmentIds } = useActiveVenue().member;
  const shifts = useWeekShifts(range);
  const members = useMembers({ includeInactive: true });
  const departments = useDepartments({ includeArchived: true });
  const timeOff = useQuery(listTimeOffOptions({ query: range }));
  const unavailability = useQuery(listUnavailabilityOptions());

  const data: RosterWeek | undefined = shifts.data &&
    members.data &&
    departments.data && {
      range,
      shifts: shifts.data,
      members: members.data,
      departments: [
        ...departments.data.filter(({ id }) => departmentIds.includes(id)),
        ...departments.data.filter(({ id }) => !departmentIds.includes(id)),
      ],
      timeOff: timeOff.data ?? [],
      unavailability: unavailability.data ?? [],
    };
  const { error, fetchStatus } = combineQueries(shifts, members, departments);
  // The topics include the absences and the planned cost, which fail in the same outage.
  const refetch = () => invalidateTopics(['roster', 'team', 'venues']);
  // `data` omits the absences that `absencesQuery` has not loaded.
  const absencesQuery = combineQueries(timeOff, unavailability);
  return { data, error, fetchStatus, refetch, absencesQuery };
}
