import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { playHaptic } from '@/lib/haptics';

import { type ChecklistItem, isItemComplete, isTypedItem, listIncompleteItems } from '../itemRules';
import { isRunClosed, type Run } from '../runRules';
import { type AnswerDraft, appendSentence, createDraft, parseDraft } from './answerDraft';
import type { SaveAnswer } from './useRunWrites';

export type AnswerEditor = ReturnType<typeof useAnswerEditor>;

export function openWasteForm(answerId: string): void {
  router.navigate(`/waste/new?answerId=${answerId}`);
}

/**
 * The one number or text item that is open for typing. Until the user picks one, it is the first
 * incomplete item. Moving to another item saves it, or stays on it while it is invalid.
 */
export function useAnswerEditor(run: Run, saveAnswer: SaveAnswer) {
  const { t } = useTranslation('checklists');
  const [chosenDraft, setChosenDraft] = useState<AnswerDraft | null>(null);
  const [isEdited, setIsEdited] = useState(false);
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  // A second tap can arrive before the saved draft has closed.
  const savedDraftRef = useRef<AnswerDraft | null>(null);

  const incompleteItems = listIncompleteItems(run);
  const createTypedDraft = (item: ChecklistItem | undefined) =>
    item && isTypedItem(item) ? createDraft(run, item) : null;
  const isReadOnly = isRunClosed(run);
  const draft = isReadOnly ? null : (chosenDraft ?? createTypedDraft(incompleteItems[0]));
  const parsedDraft = draft && parseDraft(draft);
  const isValid = Object.keys(parsedDraft?.errors ?? {}).length === 0;
  // A blank draft of an incomplete item has no answer to clear.
  const hasUnsavedEdit =
    isEdited &&
    chosenDraft !== null &&
    (chosenDraft.text.trim() !== '' || isItemComplete(run, chosenDraft.item));
  const isDirty = hasUnsavedEdit && !isReadOnly;

  function selectDraft(nextDraft: AnswerDraft | null) {
    setChosenDraft(nextDraft);
    setIsEdited(false);
    setAreErrorsShown(false);
  }

  function editDraft(nextDraft: AnswerDraft) {
    savedDraftRef.current = null;
    setChosenDraft(nextDraft);
    setIsEdited(true);
  }

  async function saveDraft(savedDraft: AnswerDraft, id?: string) {
    const isSaved = await saveAnswer(savedDraft.item, { id, ...parseDraft(savedDraft).input });
    if (!isSaved) editDraft(savedDraft);
  }

  /** Saves any edit and opens `item`. Returns false, and shows why, if the edit is invalid. */
  function moveToItem(item: ChecklistItem | undefined): boolean {
    if (isDirty && !isValid) {
      playHaptic('error');
      setAreErrorsShown(true);
      return false;
    }
    if (isDirty && draft && draft !== savedDraftRef.current) {
      savedDraftRef.current = draft;
      void saveDraft(draft);
    }
    selectDraft(createTypedDraft(item));
    return true;
  }

  function moveToNextItem() {
    const index = run.items.findIndex(({ id }) => id === draft?.item.id);
    moveToItem(run.items.slice(index + 1).find((item) => incompleteItems.includes(item)));
  }

  /** Saves the answer to a tick or photo item, and with it a valid edit that is still open. */
  function saveUntypedAnswer(...args: Parameters<SaveAnswer>) {
    if (isDirty && isValid) moveToItem(undefined);
    return saveAnswer(...args);
  }

  function saveAndLogWaste(wasteDraft: AnswerDraft) {
    if (wasteDraft === savedDraftRef.current) return;
    savedDraftRef.current = wasteDraft;
    const answerId = randomUUID();
    const note = appendSentence(wasteDraft.note, t('run.wasteNote'));
    void saveDraft({ ...wasteDraft, note }, answerId);
    selectDraft(null);
    openWasteForm(answerId);
  }

  return {
    draft,
    /** The edit that was still open when `run` closed, and can no longer be saved. */
    unsavedDraft: hasUnsavedEdit && isReadOnly ? chosenDraft : null,
    isReadOnly,
    isDirty,
    isValid,
    isOutOfRange: parsedDraft?.isOutOfRange ?? false,
    errors: (areErrorsShown && parsedDraft?.errors) || {},
    /** False for the item that opened by itself, which must not raise the keyboard. */
    isChosen: chosenDraft !== null,
    editDraft,
    moveToItem,
    moveToNextItem,
    saveUntypedAnswer,
    saveAndLogWaste,
  };
}
