import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/EmptyView';

import { AllClearGate } from './AllClearGate';
import { listAttentionEntries } from './attentionEntries';
import { AttentionRow } from './AttentionRow';
import { OverviewListScreen } from './OverviewListScreen';
import { useUnapprovedWeek } from './useUnapprovedWeek';

export function AttentionScreen() {
  const { t } = useTranslation('dashboard');
  const unapprovedWeek = useUnapprovedWeek();

  return (
    <OverviewListScreen
      title={t('attention.title')}
      listItems={({ attention }) => listAttentionEntries(attention, unapprovedWeek)}
      renderItem={(entry) => <AttentionRow entry={entry} />}
      empty={
        <AllClearGate>
          <EmptyView
            icon="checkmark"
            tone="success"
            title={t('attention.emptyTitle')}
            message={t('attention.emptyMessage')}
          />
        </AllClearGate>
      }
    />
  );
}
