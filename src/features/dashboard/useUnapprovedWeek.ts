import { useQuery } from '@tanstack/react-query';

import { listTimesheetsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { addDays, type DateRange, getWeekRange } from '@/lib/dates';
import { useHasRole } from '@/store/activeVenue';
import { useVenueFormat } from '@/store/useVenueFormat';

export interface UnapprovedWeek {
  range: DateRange;
  readyCount: number;
}

/** Its `data` is last week if that has timesheets to approve, otherwise null. Managers only. */
export function useUnapprovedWeekQuery() {
  const { today, weekStartDay } = useVenueFormat();
  const range = getWeekRange(addDays(today, -7), weekStartDay);
  return useQuery({
    ...listTimesheetsOptions({ query: { weekStart: range.startDate } }),
    enabled: useHasRole('manager'),
    select(timesheets): UnapprovedWeek | null {
      const readyCount = timesheets.filter(({ isReadyToApprove }) => isReadyToApprove).length;
      return readyCount > 0 ? { range, readyCount } : null;
    },
  });
}

/** Returns last week if it has timesheets that the member can approve, otherwise null. */
export function useUnapprovedWeek(): UnapprovedWeek | null {
  const { data = null } = useUnapprovedWeekQuery();
  return useHasRole('manager') ? data : null;
}
