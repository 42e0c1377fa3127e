import {
  listDepartmentsOptions,
  listMembersOptions,
  listShiftsOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/api/queryClient';
import { getWeekRange, toLocalDate } from '@/lib/dates';
import type { ActiveVenue } from '@/store/activeVenue';

import { addWeeks } from './useRosterWeek';

/** Caches this week and the next, with the names that they need. */
export function prefetchRoster({ venue }: ActiveVenue): Promise<unknown> {
  const range = getWeekRange(toLocalDate(new Date(), venue.timezone), venue.weekStartDay);
  return Promise.all([
    queryClient.prefetchQuery(listShiftsOptions({ query: range })),
    queryClient.prefetchQuery(listShiftsOptions({ query: addWeeks(range, 1) })),
    queryClient.prefetchQuery(listMembersOptions()),
    queryClient.prefetchQuery(listDepartmentsOptions()),
  ]);
}
