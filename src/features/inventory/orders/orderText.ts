import type { ItemRead } from '@/api/generated';
import { i18n } from '@/i18n';

import { groupItems } from '../stockRules';
import { formatStock } from '../units';

/** Returns the order as a message: a heading, then each supplier's items. */
export function formatOrder(
  heading: string,
  items: readonly ItemRead[],
  getQty: (item: ItemRead) => number,
): string {
  const blocks = groupItems(items, 'supplier').map((group) => {
    const lines = group.items.map((item) => {
      const quantity = formatStock(getQty(item), item.unit);
      return `- ${i18n.t('inventory:itemQuantity', { name: item.name, quantity })}`;
    });
    return [group.name, ...lines].filter(Boolean).join('\n');
  });
  return [heading, ...blocks].join('\n\n');
}
