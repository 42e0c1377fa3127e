import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { showErrorToast, showInfoToast } from '@/components/toast';
import { useDoubleTapGuard } from '@/components/useDoubleTapGuard';
import { useCameraPermission } from '@/features/photos/useCameraPermission';

import { listIncompleteItems } from '../itemRules';
import type { Run } from '../runRules';
import type { AnswerEditor } from './useAnswerEditor';

interface RunFooterProps {
  run: Run;
  editor: AnswerEditor;
  onSubmit: () => void;
}

/** The next step: save what was typed, see what is left, or submit. */
export function RunFooter({ run, editor, onSubmit }: RunFooterProps) {
  const { t } = useTranslation(['checklists', 'photos']);
  const { isDenied: isCameraDenied } = useCameraPermission();
  const remainingItems = listIncompleteItems(run).filter(({ required }) => required);
  const [nextItem] = remainingItems;
  const { isGuardActive, startGuard } = useDoubleTapGuard();

  /** Submit replaces the Save button after the last required answer, and cannot be undone. */
  function saveAnswer() {
    startGuard();
    editor.moveToNextItem();
  }

  function explainRemainingItems() {
    if (!editor.moveToItem(nextItem)) return;
    if (isCameraDenied && remainingItems.some(({ kind }) => kind === 'photo')) {
      showErrorToast(t('photos:cameraOff'));
    } else {
      showInfoToast(t('run.nextItem', { label: nextItem?.label }));
    }
  }

  if (editor.isDirty && (editor.isValid || !nextItem)) {
    const label = t(editor.draft?.item.kind === 'number' ? 'run.saveReading' : 'run.saveAnswer');
    return <Button label={label} onPress={saveAnswer} />;
  }
  if (nextItem) {
    const label = t('run.itemsLeft', { count: remainingItems.length });
    return <Button variant="muted" label={label} onPress={explainRemainingItems} />;
  }
  return <Button label={t('run.submit')} isDisabled={isGuardActive} onPress={onSubmit} />;
}
