import { useQuery } from '@tanstack/react-query';

import type { ChecklistRunRead } from '@/api/generated';
import { listChecklistRunsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { addDays, getMinutesBetween, type LocalDate, toLocalDate } from '@/lib/dates';
import { usePendingWrites } from '@/offline/usePendingWrites';
import { useActiveVenue } from '@/store/activeVenue';

import { buildOnDemandRun } from './runRules';
import { useQueuedRunWrites } from './useQueuedRunWrites';
import { useTemplates } from './useTemplates';

function useQueuedOnDemandRuns(dataUpdatedAt: number): ChecklistRunRead[] {
  const { timezone } = useActiveVenue().venue;
  const { data: templates } = useTemplates();
  return usePendingWrites('startChecklistRun', dataUpdatedAt).flatMap(({ body }) => {
    const template = templates?.find(({ id }) => id === body.templateId);
    return template ? [buildOnDemandRun(template, body, timezone)] : [];
  });
}

/**
 * The member's runs of `date` by due time, with the queue applied. Today's list also has
 * yesterday's unfinished runs. Pass the result to `QueryView`.
 */
export function useRuns(date: LocalDate) {
  const { venue } = useActiveVenue();
  const previousDate = addDays(date, -1);
  const { data, dataUpdatedAt, error, fetchStatus, refetch } = useQuery(
    listChecklistRunsOptions({ query: { date } }),
  );
  const previousQuery = useQuery({
    ...listChecklistRunsOptions({ query: { date: previousDate } }),
    enabled: false,
  });
  const applyQueuedWrites = useQueuedRunWrites(dataUpdatedAt);
  const onDemandRuns = useQueuedOnDemandRuns(dataUpdatedAt);

  // A list that was cached before its day began lacks the previous day's unfinished runs.
  const isCachedInAdvance = toLocalDate(dataUpdatedAt, venue.timezone) < date;
  const previousRuns = isCachedInAdvance ? (previousQuery.data ?? []) : [];
  const runsById = new Map(
    [...onDemandRuns, ...previousRuns, ...(data ?? [])].map((run) => [run.id, run]),
  );
  const runs = [...runsById.values()]
    .map(applyQueuedWrites)
    .filter((run) => run.date === date || (run.date === previousDate && !run.completedAt))
    .sort((left, right) => getMinutesBetween(right.dueAt, left.dueAt));

  return { data: data && runs, dataUpdatedAt, error, fetchStatus, refetch };
}
