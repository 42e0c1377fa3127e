import { router, useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { CountLineCreate, ItemRead } from '@/api/generated';
import { useApiMutation } from '@/api/useApiMutation';
import { navigateBack } from '@/components/AppBar';
import { showSuccessToast } from '@/components/toast';
import { useQueuedWrite } from '@/offline/useQueuedWrite';

import { formatStock } from '../units';
import { deleteDraft } from './countDrafts';

/** Queues the count and then shows its variance. A refusal keeps the draft. */
export function useSubmitCount(area: string, draftKey: string, items: readonly ItemRead[]) {
  const { t } = useTranslation('inventory');
  const submitWrite = useQueuedWrite();
  const navigation = useNavigation();

  function describeLine({ itemId, counted }: CountLineCreate): string | undefined {
    const item = items.find(({ id }) => id === itemId);
    if (!item || typeof counted !== 'number') return undefined;
    return t('itemQuantity', { name: item.name, quantity: formatStock(counted, item.unit) });
  }

  return useApiMutation({
    mutationFn: (lines: CountLineCreate[]) =>
      submitWrite({
        operation: 'createStockCount',
        body: { area, lines },
        topics: ['inventory'],
        title: t('count.title'),
        detail: [area || t('noArea'), ...lines.map(describeLine)].filter(Boolean).join('\n'),
      }),
    onSuccess(outcome) {
      if (outcome.status === 'refused') return;
      deleteDraft(draftKey);
      showSuccessToast(t(outcome.status === 'saved' ? 'count.saved' : 'count.queued'));
      if (!navigation.isFocused()) return;
      if (outcome.status === 'saved') router.replace(`/stock-counts/${outcome.data.id}`);
      else navigateBack();
    },
  });
}
