import { getMemberTimesheetOptions } from '@/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/api/queryClient';
import { getWeekStart, toLocalDate } from '@/lib/dates';
import type { ActiveVenue } from '@/store/activeVenue';

/** Caches the member's timesheet of the current week. */
export function prefetchMyHours({ venue, member }: ActiveVenue): Promise<void> {
  const weekStart = getWeekStart(toLocalDate(new Date(), venue.timezone), venue.weekStartDay);
  return queryClient.prefetchQuery(
    getMemberTimesheetOptions({ path: { member_id: member.id }, query: { weekStart } }),
  );
}
