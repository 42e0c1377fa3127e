import { useTranslation } from 'react-i18next';

import { updateItem } from '@/api/generated';
import { useApiMutation } from '@/api/useApiMutation';

export function useSetArchived() {
  const { t } = useTranslation('inventory');
  return useApiMutation({
    mutationFn: ({ id, archived }: { id: string; archived: boolean }) =>
      updateItem({ path: { item_id: id }, body: { archived } }),
    topics: ['inventory'],
    successMessage: ({ data: { name, archived } }) =>
      t(archived ? 'archive.archivedToast' : 'archive.restoredToast', { name }),
  });
}
