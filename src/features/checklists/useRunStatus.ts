import { useTranslation } from 'react-i18next';

import type { ChecklistRunSummary } from '@/api/generated';
import { joinDetails } from '@/lib/joinDetails';
import { useNow } from '@/lib/useNow';
import { useVenueFormat } from '@/store/useVenueFormat';

import { getRunStatus } from './runRules';

export const STATUS_INTERVAL_MS = 10_000;

/**
 * Returns the live status of `run`, and a line such as "Due 10:00 · 3 of 6 done". The line names
 * the day unless the run's date is `contextDate`, which defaults to today.
 */
export function useRunStatus(run: ChecklistRunSummary, contextDate?: string) {
  const { t } = useTranslation('checklists');
  const { formatTimeOrDateTime } = useVenueFormat();
  const status = getRunStatus(run, useNow(STATUS_INTERVAL_MS));
  const formatInstant = (instant: string) => formatTimeOrDateTime(instant, contextDate);

  const progress =
    run.completedItemCount > 0
      ? t('progress', { done: run.completedItemCount, total: run.itemCount })
      : t('itemCount', { count: run.itemCount });
  const statusLine = run.completedAt
    ? t('doneBy', { time: formatInstant(run.completedAt), name: run.completedByName })
    : joinDetails(t('due', { time: formatInstant(run.dueAt) }), progress);
  return { status, statusLine };
}
