import { useTranslation } from 'react-i18next';

import { showSuccessToast } from '@/components/toast';
import { useQueuedWrite } from '@/offline/useQueuedWrite';

/** Returns a function that undoes a movement. It queues behind the movement, so it works offline. */
export function useReverseMovement() {
  const { t } = useTranslation('inventory');
  const submitWrite = useQueuedWrite();

  return async function reverseMovement(movementId: string, description: string): Promise<void> {
    const { status } = await submitWrite({
      operation: 'reverseMovement',
      path: { movement_id: movementId },
      body: {},
      topics: ['inventory', 'waste', 'approvals'],
      title: t('movement.undo'),
      detail: description,
    });
    if (status !== 'refused') showSuccessToast(t('movement.undoneToast', { description }));
  };
}
