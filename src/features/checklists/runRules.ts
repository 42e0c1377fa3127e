import { addHours } from 'date-fns/addHours';

import type {
  ChecklistAnswerCreate,
  ChecklistAnswerRead,
  ChecklistRunRead,
  ChecklistRunStatus,
  ChecklistRunSummary,
  ChecklistTemplateRead,
  MemberRead,
} from '@/api/generated';
import { getMinutesBetween, type Instant, toLocalDate } from '@/lib/dates';

import { findAnswer, getSubject, isOutOfRange, listIncompleteItems } from './itemRules';

const ON_DEMAND_DURATION_HOURS = 2;

type Author = Pick<MemberRead, 'id' | 'displayName'>;

/** A run with this device's queued writes applied. */
export interface Run extends ChecklistRunRead {
  isPendingSync?: boolean;
}

/** Derived from `now`, so that a run turns overdue without a refetch, offline too. */
export function getRunStatus(run: ChecklistRunSummary, now: Instant): ChecklistRunStatus {
  if (run.completedAt) return 'done';
  return getMinutesBetween(run.dueAt, now) >= 0 ? 'overdue' : run.status;
}

export function isRunClosed({ completedAt, isMissed }: ChecklistRunSummary): boolean {
  return completedAt !== null || isMissed;
}

/** Returns the run that the server creates when `template` is started on demand. */
export function buildOnDemandRun(
  template: ChecklistTemplateRead,
  { id, deviceAt }: { id: string; deviceAt: string },
  timezone: string,
): ChecklistRunRead {
  return {
    id,
    templateId: template.id,
    departmentId: template.departmentId,
    name: template.name,
    subject: '',
    date: toLocalDate(deviceAt, timezone),
    dueAt: addHours(deviceAt, ON_DEMAND_DURATION_HOURS).toISOString(),
    status: 'open',
    isMissed: false,
    itemCount: template.items.length,
    completedItemCount: 0,
    hasOutOfRangeAnswer: false,
    completedBy: null,
    completedByName: null,
    completedAt: null,
    isCompletedLate: false,
    sopId: template.sopId,
    sopVersion: null,
    items: template.items,
    answers: [],
    earlierAnswers: [],
  };
}

/** The last write wins per item. An answer that `run` already holds changes nothing. */
export function applyAnswer(run: Run, body: ChecklistAnswerCreate, author: Author): Run {
  const item = run.items.find(({ id }) => id === body.itemId);
  const isKnown = [...run.answers, ...run.earlierAnswers].some(({ id }) => id === body.id);
  if (!item || isKnown) return run;

  const answer: ChecklistAnswerRead = {
    id: body.id,
    itemId: item.id,
    value: body.value ?? null,
    photoId: body.photoId ?? null,
    photoUri: null,
    note: body.note ?? '',
    outOfRange: typeof body.value === 'number' && isOutOfRange(item, body.value),
    memberId: author.id,
    memberName: author.displayName,
    effectiveAt: body.deviceAt,
    isSyncedLate: false,
  };
  const storedAnswer = findAnswer(run, item.id);
  // The author's own stored answer is always the earlier one, even if the device's clock is slow.
  const isSuperseded =
    storedAnswer !== undefined &&
    storedAnswer.memberId !== author.id &&
    getMinutesBetween(answer.effectiveAt, storedAnswer.effectiveAt) > 0;
  const [currentAnswer, replacedAnswer] = isSuperseded
    ? [storedAnswer, answer]
    : [answer, storedAnswer];
  const answers = [...run.answers.filter(({ itemId }) => itemId !== item.id), currentAnswer];
  return {
    ...run,
    answers,
    earlierAnswers: replacedAnswer ? [...run.earlierAnswers, replacedAnswer] : run.earlierAnswers,
    subject: getSubject({ items: run.items, answers }),
    status: run.status === 'open' ? 'in_progress' : run.status,
    completedItemCount: run.itemCount - listIncompleteItems({ items: run.items, answers }).length,
    hasOutOfRangeAnswer: run.hasOutOfRangeAnswer || answer.outOfRange,
  };
}

export function applySubmission(run: Run, submittedAt: string, author: Author): Run {
  if (run.completedAt) return run;
  return {
    ...run,
    status: 'done',
    isMissed: false,
    completedBy: author.id,
    completedByName: author.displayName,
    completedAt: submittedAt,
    isCompletedLate: getRunStatus(run, submittedAt) === 'overdue',
  };
}
