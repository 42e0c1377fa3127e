import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChecklistAnswerCreate } from '@/api/generated';
import { playHaptic } from '@/lib/haptics';
import { joinDetails } from '@/lib/joinDetails';
import { formatMeasure } from '@/lib/numbers';
import { useQueuedWrite } from '@/offline/useQueuedWrite';

import { getRunTitle } from '../descriptions';
import type { ChecklistItem } from '../itemRules';
import type { Run } from '../runRules';

export type AnswerInput = Partial<Pick<ChecklistAnswerCreate, 'id' | 'value' | 'note' | 'photoId'>>;
/** Resolves to false if the answer was refused. */
export type SaveAnswer = (item: ChecklistItem, input: AnswerInput) => Promise<boolean>;

/** The queued writes of `run`. The first one also starts an `isUnstarted` on-demand run. */
export function useRunWrites(run: Run, isUnstarted: boolean) {
  const { t } = useTranslation('checklists');
  const submitWrite = useQueuedWrite();
  const isStartQueuedRef = useRef(false);
  const isSubmittingRef = useRef(false);
  const path = { run_id: run.id };

  async function startRun() {
    if (!isUnstarted || isStartQueuedRef.current) return;
    isStartQueuedRef.current = true;
    const outcome = await submitWrite({
      operation: 'startChecklistRun',
      body: { id: run.id, templateId: run.templateId },
      topics: ['checklists'],
      title: getRunTitle(run),
      detail: t('run.started'),
    });
    // The server refuses every write to a run that does not exist, so the next one retries the start.
    if (outcome.status === 'refused') isStartQueuedRef.current = false;
  }

  async function saveAnswer(item: ChecklistItem, input: AnswerInput): Promise<boolean> {
    const { value, note } = input;
    const text = typeof value === 'number' ? formatMeasure(value, item.unit) : value;
    playHaptic('selection');
    void startRun();
    const outcome = await submitWrite({
      operation: 'createChecklistAnswer',
      path,
      body: { itemId: item.id, ...input },
      topics: ['checklists'],
      title: getRunTitle(run),
      detail: joinDetails(item.label, typeof text === 'string' && text, note),
    });
    return outcome.status !== 'refused';
  }

  /** Calls `onStored` once the submission is on the device. A refusal then goes to "Not saved". */
  async function submitRun(onStored: () => void) {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    void startRun();
    await submitWrite(
      {
        operation: 'submitChecklistRun',
        path,
        body: {},
        topics: ['checklists'],
        title: getRunTitle(run),
        detail: t('run.submitted'),
      },
      { onStored },
    );
    isSubmittingRef.current = false;
  }

  return { saveAnswer, submitRun };
}
