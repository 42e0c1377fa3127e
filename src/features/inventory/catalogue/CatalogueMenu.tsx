import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { exportItems } from '@/api/generated';
import { getCsvFormat, useShareExport } from '@/api/useShareExport';
import { ActionSheet } from '@/components/ActionSheet';

interface CatalogueMenuProps {
  isVisible: boolean;
  onClose: () => void;
}

export function CatalogueMenu(sheetProps: CatalogueMenuProps) {
  const { t } = useTranslation('inventory');
  const shareExport = useShareExport();
  const query = { csvFormat: getCsvFormat() };

  return (
    <ActionSheet
      {...sheetProps}
      title={t('menu.title')}
      actions={[
        { label: t('form.newTitle'), icon: 'add', onPress: () => router.navigate('/items/new') },
        {
          label: t('import.open'),
          description: t('menu.importDescription'),
          icon: 'document-text-outline',
          onPress: () => router.navigate('/items/import'),
        },
        {
          label: t('menu.export'),
          description: t('menu.exportDescription'),
          icon: 'share-outline',
          onPress: () => shareExport.mutate((options) => exportItems({ ...options, query })),
        },
        {
          label: t('archive.title'),
          icon: 'archive-outline',
          onPress: () => router.navigate('/items/archived'),
        },
      ]}
    />
  );
}
