import type { ChecklistAnswerRead, ChecklistItemOutput, ChecklistRunRead } from '@/api/generated';
import { NUMBER_LIMIT, roundDecimal } from '@/lib/numbers';

export type ChecklistItem = ChecklistItemOutput;
export type Range = Pick<ChecklistItem, 'min' | 'max'>;
type AnsweredItems = Pick<ChecklistRunRead, 'items' | 'answers'>;

/** The server stores up to 9 digits and 3 decimals. */
export function isStorableNumber(value: number): boolean {
  return Math.abs(value) < NUMBER_LIMIT && roundDecimal(value, 3) === value;
}

/** Both bounds are inclusive, and either may be absent. */
export function isOutOfRange({ min, max }: Range, value: number): boolean {
  return (min !== null && value < min) || (max !== null && value > max);
}

export function isTypedItem({ kind }: ChecklistItem): boolean {
  return kind === 'number' || kind === 'text';
}

export function findAnswer(run: AnsweredItems, itemId: string): ChecklistAnswerRead | undefined {
  return run.answers.find((answer) => answer.itemId === itemId);
}

export function isItemComplete(run: AnsweredItems, item: ChecklistItem): boolean {
  const answer = findAnswer(run, item.id);
  if (!answer) return false;
  if (item.kind === 'photo') return answer.photoId !== null;
  return answer.value !== null && answer.value !== false;
}

export function listIncompleteItems(run: AnsweredItems): ChecklistItem[] {
  return run.items.filter((item) => !isItemComplete(run, item));
}

/** Returns the answer to a leading text item, such as a room number, which identifies the run. */
export function getSubject(run: AnsweredItems): string {
  const [item] = run.items;
  const value = item && findAnswer(run, item.id)?.value;
  return typeof value === 'string' ? value : '';
}
