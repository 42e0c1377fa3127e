import type { ChecklistRunRead } from '@/api/generated';
import { usePendingWrites } from '@/offline/usePendingWrites';
import { useActiveVenue } from '@/store/activeVenue';

import { applyAnswer, applySubmission, type Run } from './runRules';

/** Returns a function that applies the queue to a run fetched at `dataUpdatedAt`. */
export function useQueuedRunWrites(dataUpdatedAt: number): (run: ChecklistRunRead) => Run {
  const { member } = useActiveVenue();
  const answerEntries = usePendingWrites('createChecklistAnswer', dataUpdatedAt);
  const submissionEntries = usePendingWrites('submitChecklistRun', dataUpdatedAt);

  return function applyQueuedWrites(storedRun) {
    const answers = answerEntries.filter(({ path }) => path.run_id === storedRun.id);
    const submission = submissionEntries.find(({ path }) => path.run_id === storedRun.id);
    const run = answers.reduce<Run>((run, { body }) => applyAnswer(run, body, member), storedRun);
    return {
      ...(submission ? applySubmission(run, submission.body.deviceAt, member) : run),
      isPendingSync: [...answers, submission].some((entry) => entry?.status === 'pending'),
    };
  };
}
