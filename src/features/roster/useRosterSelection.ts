import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { z } from 'zod';

import type { RosterRange } from '@/api/generated';
import { addDays, getWeekRange, type LocalDate } from '@/lib/dates';
import { useHasRole } from '@/store/activeVenue';
import { useVenueFormat } from '@/store/useVenueFormat';

export const ROSTER_VIEWS = ['week', 'day', 'mine'] as const;
type RosterView = (typeof ROSTER_VIEWS)[number];

const parametersSchema = z.object({
  view: z.enum(ROSTER_VIEWS).optional().catch(undefined),
  date: z.iso.date().optional().catch(undefined),
});

/** The view and the date are route parameters, so that a notification can open them. */
export function useRosterSelection() {
  const { today, weekStartDay } = useVenueFormat();
  const defaultView = useHasRole('supervisor') ? 'week' : 'mine';
  const { view = defaultView, date = today } = parametersSchema.parse(useLocalSearchParams());
  const [chosenDepartmentId, setDepartmentId] = useState<string>();

  const range = getWeekRange(date, weekStartDay);
  const departmentId = view === 'mine' ? undefined : chosenDepartmentId;
  const scope: RosterRange = { ...range, departmentId };
  const isTodayShown =
    view === 'day' ? date === today : range.startDate <= today && today <= range.endDate;

  return {
    view,
    date,
    range,
    departmentId,
    scope,
    isTodayShown,
    setDepartmentId,
    selectView: (newView: RosterView) => router.setParams({ view: newView }),
    selectDay: (newDate: LocalDate) => router.setParams({ view: 'day', date: newDate }),
    // Without `date`, the selection follows midnight.
    selectToday: () => router.setParams({ date: undefined }),
    stepDate: (direction: -1 | 1) =>
      router.setParams({ date: addDays(date, direction * (view === 'day' ? 1 : 7)) }),
  };
}

export type RosterSelection = ReturnType<typeof useRosterSelection>;
