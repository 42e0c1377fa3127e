import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Attention } from '@/api/generated';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';

import { AllClearGate } from './AllClearGate';
import { listAttentionEntries, selectLeadingEntries } from './attentionEntries';
import { AttentionRow } from './AttentionRow';
import { useUnapprovedWeek } from './useUnapprovedWeek';

const MIN_LEADING_ENTRY_COUNT = 3;

export function AttentionSection({ attention }: { attention: Attention }) {
  const { t } = useTranslation('dashboard');
  const entries = listAttentionEntries(attention, useUnapprovedWeek());
  const leadingEntries = selectLeadingEntries(entries, MIN_LEADING_ENTRY_COUNT);
  const seeAll = {
    label: t('seeAll', { count: entries.length }),
    onPress: () => router.navigate('/attention'),
  };

  return (
    <>
      <SectionHeader
        title={t('attention.title')}
        action={entries.length > leadingEntries.length ? seeAll : undefined}
      />
      <RowGroup>
        {leadingEntries.map((entry) => (
          <AttentionRow key={entry.id} entry={entry} />
        ))}
      </RowGroup>
      {entries.length === 0 && (
        <AllClearGate>
          <RowGroup>
            <ListRow
              icon="checkmark"
              iconTone="success"
              title={t('attention.emptyTitle')}
              subtitle={t('attention.emptyMessage')}
            />
          </RowGroup>
        </AllClearGate>
      )}
    </>
  );
}
