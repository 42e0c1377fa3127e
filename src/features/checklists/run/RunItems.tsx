import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { RowGroup } from '@/components/RowGroup';
import { useRepeatedTapFilter } from '@/components/useRepeatedTapFilter';
import { joinDetails } from '@/lib/joinDetails';
import { useHasRole } from '@/store/activeVenue';

import { type ChecklistItem, isItemComplete } from '../itemRules';
import type { Run } from '../runRules';
import { useTemplates } from '../useTemplates';
import { AnswerCard } from './AnswerCard';
import type { AnswerDraft } from './answerDraft';
import { ItemRow } from './ItemRow';
import { PhotoItemRow } from './PhotoItemRow';
import type { AnswerEditor } from './useAnswerEditor';

interface RunItemsProps {
  run: Run;
  editor: AnswerEditor;
}

function UnsavedDraftBanner({ draft: { item, text, note } }: { draft: AnswerDraft }) {
  const { t } = useTranslation('checklists');
  const entry = joinDetails(item.label, text.trim(), note.trim());
  return <Banner isInline message={t('run.unsavedDraft', { entry })} />;
}

/** The items in order: rows, around the card of the one that is open for typing. */
export function RunItems({ run, editor }: RunItemsProps) {
  const isManager = useHasRole('manager');
  const template = useTemplates().data?.find(({ id }) => id === run.templateId);
  const { draft, unsavedDraft, isReadOnly, saveUntypedAnswer } = editor;
  const openIndex = run.items.findIndex(({ id }) => id === (draft ?? unsavedDraft)?.item.id);
  // The row of an unsaved draft shows the stored answer, above the banner.
  const leadingRowCount = unsavedDraft ? openIndex + 1 : Math.max(openIndex, 0);
  const isRepeatedTap = useRepeatedTapFilter();

  function toggleTick(item: ChecklistItem) {
    if (isRepeatedTap(item.id)) return;
    void saveUntypedAnswer(item, { value: !isItemComplete(run, item) });
  }

  function getPressHandler(item: ChecklistItem) {
    if (isReadOnly) {
      const trendPath = `/templates/trend?templateId=${run.templateId}&itemId=${item.id}`;
      const hasTrend = item.kind === 'number' && template?.items.some(({ id }) => id === item.id);
      return isManager && hasTrend ? () => router.navigate(trendPath) : undefined;
    }
    if (item.kind !== 'tick') return () => editor.moveToItem(item);
    return () => toggleTick(item);
  }

  function renderRow(item: ChecklistItem) {
    return item.kind === 'photo' ? (
      <PhotoItemRow
        key={item.id}
        run={run}
        item={item}
        isReadOnly={isReadOnly}
        onPhoto={(photoId) => saveUntypedAnswer(item, { photoId })}
      />
    ) : (
      <ItemRow key={item.id} run={run} item={item} onPress={getPressHandler(item)} />
    );
  }

  return (
    <>
      <RowGroup>{run.items.slice(0, leadingRowCount).map(renderRow)}</RowGroup>
      {unsavedDraft && <UnsavedDraftBanner draft={unsavedDraft} />}
      {draft && (
        <AnswerCard
          key={draft.item.id}
          draft={draft}
          editor={editor}
          isFirstItem={openIndex === 0}
        />
      )}
      <RowGroup>{run.items.slice(openIndex + 1).map(renderRow)}</RowGroup>
    </>
  );
}
