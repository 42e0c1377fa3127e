import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { useHasRole } from '@/store/activeVenue';

export function NoItemsView() {
  const { t } = useTranslation('inventory');
  if (!useHasRole('manager')) {
    return <EmptyView icon="cube-outline" title={t('empty.title')} message={t('empty.forStaff')} />;
  }
  return (
    <EmptyView
      icon="cube-outline"
      title={t('empty.title')}
      message={t('empty.forManagers')}
      action={{
        label: t('empty.addItem'),
        icon: 'add',
        onPress: () => router.navigate('/items/new'),
      }}
    >
      <Button
        variant="text"
        size="small"
        label={t('import.open')}
        onPress={() => router.navigate('/items/import')}
      />
    </EmptyView>
  );
}
