import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { openChecklistRunOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useVenueFormat } from '@/store/useVenueFormat';

import { buildOnDemandRun } from '../runRules';
import { useQueuedRunWrites } from '../useQueuedRunWrites';
import { useRuns } from '../useRuns';
import { useTemplates } from '../useTemplates';

/**
 * One run with the queue applied, from its own query or today's list, whichever is newer.
 *
 * With `templateId`, a run that does not exist yet is an on-demand run: `isUnstarted` is true
 * until its first write, so that opening it by mistake leaves no record.
 */
export function useRun(runId: string, templateId?: string) {
  const { today, timezone } = useVenueFormat();
  const [openedAt] = useState(() => new Date().toISOString());
  const listQuery = useRuns(today);
  const listedRun = listQuery.data?.find(({ id }) => id === runId);
  const template = useTemplates().data?.find(({ id }) => id === templateId);
  const { data, dataUpdatedAt, error, fetchStatus, refetch } = useQuery({
    ...openChecklistRunOptions({ path: { run_id: runId } }),
    enabled: !template || listedRun !== undefined,
  });
  const applyQueuedWrites = useQueuedRunWrites(dataUpdatedAt);

  const newRun =
    template && buildOnDemandRun(template, { id: runId, deviceAt: openedAt }, timezone);
  const ownRun = data ?? newRun;
  const isListNewer = listedRun !== undefined && listQuery.dataUpdatedAt > dataUpdatedAt;
  return {
    data: isListNewer ? listedRun : ownRun && applyQueuedWrites(ownRun),
    isUnstarted: !data && !listedRun,
    error,
    fetchStatus,
    refetch,
  };
}
