import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/components/AppBar';
import { EmptyView } from '@/components/EmptyView';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';

import { ShiftDetail } from './ShiftDetail';
import { useShift } from './useShift';

export function ShiftDetailScreen() {
  const { t } = useTranslation('roster');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useShift(id);

  if (query.data && !query.isMissing) return <ShiftDetail shift={query.data} />;
  return (
    <Screen title={t('detail.title')}>
      {query.isMissing ? (
        <EmptyView
          icon="calendar-outline"
          title={t('detail.missingTitle')}
          message={t('detail.missingMessage')}
          action={{ label: t('detail.goBack'), variant: 'secondary', onPress: navigateBack }}
        />
      ) : (
        <QueryView query={query}>{() => null}</QueryView>
      )}
    </Screen>
  );
}
