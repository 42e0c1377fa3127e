import { useState } from 'react';

import type { ItemRead } from '@/api/generated';
import { formatDecimalInput } from '@/lib/numbers';

import { getOrderQty } from '../stockRules';
import { optionalStockLevelSchema } from '../units';

/** The quantity to order of each item. `isDirty` is true while an edit has not been shared. */
export function useOrderQuantities(items: readonly ItemRead[]) {
  const [textsByItemId, setTextsByItemId] = useState<Record<string, string>>({});
  const [unsharedItemIds, setUnsharedItemIds] = useState<string[]>([]);

  const getText = (item: ItemRead) =>
    textsByItemId[item.id] ?? formatDecimalInput(getOrderQty(item));
  const parseQty = (item: ItemRead) => optionalStockLevelSchema.safeParse(getText(item));

  function setText({ id }: ItemRead, text: string) {
    setTextsByItemId((texts) => ({ ...texts, [id]: text }));
    setUnsharedItemIds((itemIds) => (itemIds.includes(id) ? itemIds : [...itemIds, id]));
  }

  function markShared(sharedItems: readonly ItemRead[]) {
    setUnsharedItemIds((itemIds) =>
      itemIds.filter((itemId) => sharedItems.every(({ id }) => id !== itemId)),
    );
  }

  return {
    getText,
    getQty: (item: ItemRead) => parseQty(item).data ?? 0,
    getError: (item: ItemRead) => parseQty(item).error?.issues[0]?.message,
    setText,
    markShared,
    isDirty: items.some(({ id }) => unsharedItemIds.includes(id)),
  };
}
