import { useQuery } from '@tanstack/react-query';

import { listTimesheetsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { addDays, type DateRange, getWeekRange } from '@/lib/dates';
import { useHasRole } from '@/store/activeVenue';
import { useVenueFormat } from '@/store/useVenueFormat';

export interface UnapprovedWeek {
  range: DateRange;
  readyCount: number;
}

/** Returns last week if it has timesheets that the member can approve, otherwise null. */
export function useUnapprovedWeek(): UnapprovedWeek | null {
  const isManager = useHasRole('manager');
  const { today, weekStartDay } = useVenueFormat();
  const range = getWeekRange(addDays(today, -7), weekStartDay);
  const { data: readyCount = 0 } = useQuery({
    ...listTimesheetsOptions({ query: { weekStart: range.startDate } }),
    enabled: isManager,
    select: (timesheets) => timesheets.filter(({ isReadyToApprove }) => isReadyToApprove).length,
  });
  return isManager && readyCount > 0 ? { range, readyCount } : null;
}
