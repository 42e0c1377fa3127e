import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/EmptyView';

import { OnShiftRow } from './OnShiftRow';
import { OverviewListScreen } from './OverviewListScreen';

export function OnShiftScreen() {
  const { t } = useTranslation('dashboard');

  return (
    <OverviewListScreen
      title={t('onShift.title')}
      listItems={({ onShift }) => onShift}
      renderItem={(session) => <OnShiftRow session={session} />}
      empty={
        <EmptyView
          icon="people-outline"
          title={t('onShift.emptyTitle')}
          message={t('onShift.emptyMessage')}
        />
      }
    />
  );
}
