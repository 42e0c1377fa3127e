import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/api/useApiMutation';
import { showSuccessToast } from '@/components/toast';
import type { StockChange } from '@/offline/queueEntry';
import { useQueuedWrite } from '@/offline/useQueuedWrite';

interface Reversal {
  movementId: string;
  description: string;
  /** Absent if the reversal leaves the stock unchanged. */
  stockChange?: StockChange;
}

/** Returns a function that undoes a movement. It queues behind the movement, so it works offline. */
export function useReverseMovement(): (reversal: Reversal) => void {
  const { t } = useTranslation('inventory');
  const submitWrite = useQueuedWrite();

  async function reverseMovement({
    movementId,
    description,
    stockChange,
  }: Reversal): Promise<void> {
    const { status } = await submitWrite({
      operation: 'reverseMovement',
      path: { movement_id: movementId },
      body: {},
      topics: ['inventory', 'waste', 'approvals'],
      title: t('movement.undo'),
      detail: description,
      stockChange,
    });
    if (status !== 'refused') showSuccessToast(t('movement.undoneToast', { description }));
  }

  return useApiMutation({ mutationFn: reverseMovement }).mutate;
}
