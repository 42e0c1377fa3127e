import { i18n } from '@/i18n';
import { describeInvalidDecimal, formatDecimalInput, parseDecimal } from '@/lib/numbers';

import { type ChecklistItem, findAnswer, isOutOfRange, isStorableNumber } from '../itemRules';
import type { Run } from '../runRules';

const t = i18n.getFixedT(null, 'checklists');

/** What has been typed for a number or text item and is not saved yet. */
export interface AnswerDraft {
  item: ChecklistItem;
  text: string;
  note: string;
}

interface DraftErrors {
  text?: string;
  note?: string;
}

export function createDraft(run: Run, item: ChecklistItem): AnswerDraft {
  const { value = null, note = '' } = findAnswer(run, item.id) ?? {};
  const text = typeof value === 'number' ? formatDecimalInput(value) : String(value ?? '');
  return { item, text, note };
}

/** A blank draft has the value null, which clears the item. */
export function parseDraft({ item, text, note }: AnswerDraft) {
  const errors: DraftErrors = {};
  if (item.kind === 'text' || text.trim() === '') {
    return { input: { value: text.trim() || null, note: '' }, errors, isOutOfRange: false };
  }
  const value = parseDecimal(text);
  if (value === null || !isStorableNumber(value)) {
    errors.text = value === null ? describeInvalidDecimal(text) : t('numberLimit');
    return { input: {}, errors, isOutOfRange: false };
  }
  const needsNote = isOutOfRange(item, value);
  if (needsNote && note.trim() === '') errors.note = t('run.noteRequired');
  return { input: { value, note: needsNote ? note.trim() : '' }, errors, isOutOfRange: needsNote };
}

export function appendSentence(note: string, sentence: string): string {
  if (note.includes(sentence)) return note;
  return [note.trim().replace(/\.$/, ''), sentence].filter(Boolean).join('. ');
}
