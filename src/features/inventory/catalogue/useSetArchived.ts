import { useTranslation } from 'react-i18next';

import { type ItemUpdate, updateItem } from '@/api/generated';
import { useApiMutation } from '@/api/useApiMutation';

export function useSetArchived() {
  const { t } = useTranslation('inventory');
  return useApiMutation({
    mutationFn: ({ id, ...body }: ItemUpdate & { id: string; archived: boolean }) =>
      updateItem({ path: { item_id: id }, body }),
    topics: ['inventory'],
    successMessage: ({ data: { name, archived } }) =>
      t(archived ? 'archive.archivedToast' : 'archive.restoredToast', { name }),
  });
}
