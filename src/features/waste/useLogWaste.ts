import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ItemRead, Unit } from '@/api/generated';
import { useApiMutation } from '@/api/useApiMutation';
import { showSuccessToast } from '@/components/toast';
import { getReasonLabel } from '@/features/inventory/movementLabels';
import { needsWasteApproval } from '@/features/inventory/stockRules';
import { formatStock } from '@/features/inventory/units';
import { useReverseMovement } from '@/features/inventory/useReverseMovement';
import { joinDetails } from '@/lib/joinDetails';
import { useQueuedWrite } from '@/offline/useQueuedWrite';
import { useHasRole } from '@/store/activeVenue';

import type { WasteValues } from './wasteSchema';

const EXCEEDS_STOCK_CODE = 'WASTE_EXCEEDS_STOCK';

interface WasteEntry {
  item: ItemRead;
  values: WasteValues & { unit: Unit; answerId?: string; isConfirmed?: boolean };
}

/** Queues waste. A manager's entry above stock waits for `confirmEntry`. */
export function useLogWaste(onLogged: () => void) {
  const { t } = useTranslation(['waste', 'inventory']);
  const isManager = useHasRole('manager');
  const submitWrite = useQueuedWrite();
  const reverseMovement = useReverseMovement();
  const [isLogged, setIsLogged] = useState(false);
  const [unconfirmedEntry, setUnconfirmedEntry] = useState<WasteEntry>();

  async function submitEntry(entry: WasteEntry): Promise<void> {
    const { item, values } = entry;
    if (isManager && needsWasteApproval(item, values)) {
      return setUnconfirmedEntry(entry);
    }
    const id = randomUUID();
    const quantity = formatStock(values.qty, values.unit);
    const description = t('inventory:itemQuantity', { name: item.name, quantity });
    const outcome = await submitWrite(
      {
        operation: 'createMovement',
        body: { ...values, id, kind: 'waste' },
        topics: ['inventory', 'waste', 'approvals'],
        title: t('form.queueTitle'),
        detail: joinDetails(description, getReasonLabel(values.reason), values.note),
      },
      { handledErrorCodes: [EXCEEDS_STOCK_CODE] },
    );
    if (outcome.status === 'refused') {
      // The server's stock can be lower than the stock that this device last saw.
      if (outcome.error.code === EXCEEDS_STOCK_CODE) setUnconfirmedEntry(entry);
      return;
    }
    const needsApproval =
      outcome.status === 'queued'
        ? needsWasteApproval(item, values)
        : outcome.status === 'pendingReview';
    const stockChange = needsApproval ? undefined : { itemId: item.id, qty: values.qty };
    showSuccessToast(t(`form.outcomes.${outcome.status}`, { description }), {
      onUndo: () => reverseMovement({ movementId: id, description, stockChange }),
    });
    setIsLogged(true);
    onLogged();
  }

  const { mutate: logWaste, isPending } = useApiMutation({ mutationFn: submitEntry });
  const cancelEntry = () => setUnconfirmedEntry(undefined);

  function confirmEntry() {
    if (!unconfirmedEntry) return;
    cancelEntry();
    logWaste({ ...unconfirmedEntry, values: { ...unconfirmedEntry.values, isConfirmed: true } });
  }

  return {
    logWaste,
    // It stays true while the screen closes, so that a second tap logs nothing.
    isPending: isPending || isLogged,
    isConfirming: unconfirmedEntry !== undefined,
    confirmEntry,
    cancelEntry,
  };
}
