import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ItemRead } from '@/api/generated';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { EmptyView } from '@/components/EmptyView';
import { IconButton } from '@/components/IconButton';
import { NoMatchesView } from '@/components/NoMatchesView';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { MIN_SEARCHABLE_COUNT, SearchField } from '@/components/SearchField';
import { Text } from '@/components/Text';
import { showErrorToast } from '@/components/toast';
import { useActiveVenue } from '@/store/activeVenue';

import { ItemsGate } from '../ItemsGate';
import { useCanManageStock } from '../useCanManageStock';
import { useItemSearch } from '../useItemSearch';
import { deleteDraft, getDraftKey, parseDraft, useCountDrafts } from './countDrafts';
import { CountLines } from './CountLines';
import { useSubmitCount } from './useSubmitCount';

/** A notification can link to an area whose items have since been moved or archived. */
function EmptyAreaScreen({ title }: { title: string }) {
  const { t } = useTranslation('inventory');
  return (
    <Screen title={title}>
      <EmptyView
        icon="clipboard-outline"
        title={t('count.emptyTitle')}
        message={t('count.emptyMessage')}
        action={{ label: t('count.emptyAction'), onPress: () => router.dismissTo('/stock-counts') }}
      />
    </Screen>
  );
}

function CountForm({ allItems }: { allItems: ItemRead[] }) {
  const { t } = useTranslation('inventory');
  const { area = '' } = useLocalSearchParams<{ area?: string }>();
  const items = useMemo(() => allItems.filter((item) => item.area === area), [allItems, area]);
  const draftKey = getDraftKey(useActiveVenue().member.id, area);
  const draft = useCountDrafts((drafts) => drafts[draftKey]) ?? {};
  const [searchText, setSearchText] = useState('');
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const [openDialog, setOpenDialog] = useState<'partial' | 'clear'>();
  const matchingItems = useItemSearch(items, searchText);
  const submitCount = useSubmitCount(area, draftKey, items);

  const { lines, errorsByItemId } = parseDraft(draft, items);
  const title = area || t('noArea');
  const progress = t('count.progress', { count: lines.length, total: items.length });
  const closeDialog = () => setOpenDialog(undefined);

  function finishCount() {
    setAreErrorsShown(true);
    const invalidItem = items.find(({ id }) => errorsByItemId.has(id));
    if (invalidItem) showErrorToast(t('count.invalidLine', { name: invalidItem.name }));
    else if (lines.length === 0) showErrorToast(t('count.noLines'));
    else if (lines.length < items.length) setOpenDialog('partial');
    else submitCount.mutate(lines);
  }

  if (items.length === 0) return <EmptyAreaScreen title={title} />;

  return (
    <Screen
      title={title}
      subtitle={progress}
      accessory={<ProgressBar label={progress} progress={lines.length / items.length} />}
      actions={
        lines.length > 0 && (
          <IconButton
            icon="trash-outline"
            label={t('count.clear')}
            onPress={() => setOpenDialog('clear')}
          />
        )
      }
      footer={
        <Button
          label={t('count.finish')}
          variant={lines.length > 0 ? 'primary' : 'muted'}
          isLoading={submitCount.isPending}
          onPress={finishCount}
        />
      }
    >
      <Text variant="caption">{t('count.instructions')}</Text>
      {items.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
      )}
      <CountLines
        items={matchingItems}
        draftKey={draftKey}
        draft={draft}
        errorsByItemId={areErrorsShown ? errorsByItemId : undefined}
      />
      {matchingItems.length === 0 && <NoMatchesView />}
      <ConfirmDialog
        isVisible={openDialog === 'partial'}
        title={t('count.partialTitle', { count: items.length - lines.length })}
        message={t('count.partialMessage')}
        confirmLabel={t('count.partialConfirm')}
        cancelLabel={t('count.keepCounting')}
        onConfirm={() => {
          closeDialog();
          submitCount.mutate(lines);
        }}
        onCancel={closeDialog}
      />
      <ConfirmDialog
        isVisible={openDialog === 'clear'}
        title={t('count.clearTitle')}
        message={t('count.clearMessage')}
        confirmLabel={t('count.clear')}
        cancelLabel={t('count.keepCounting')}
        isDestructive
        onConfirm={() => {
          closeDialog();
          deleteDraft(draftKey);
        }}
        onCancel={closeDialog}
      />
    </Screen>
  );
}

export function CountScreen() {
  const { t } = useTranslation('inventory');
  return (
    <ItemsGate title={t('count.title')} isAllowed={useCanManageStock()}>
      {(items) => <CountForm allItems={items} />}
    </ItemsGate>
  );
}
