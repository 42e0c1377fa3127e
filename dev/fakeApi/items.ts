import type { ItemRead } from '@/api/generated';

export const CHICKEN_ID = 'item-chicken';
export const LEMONS_ID = 'item-lemons';

export function buildItem(
  fields: Pick<ItemRead, 'id' | 'venueId' | 'name'> & Partial<ItemRead>,
): ItemRead {
  const { onHand = 0, par = 0 } = fields;
  const defaults = { unit: 'kg', costPerUnit: 4, area: 'Walk-in', supplier: '' } as const;
  return { ...defaults, archived: false, ...fields, onHand, par, isLowStock: onHand < par };
}

export function createItems(venueId: string): ItemRead[] {
  return [
    buildItem({ venueId, id: CHICKEN_ID, name: 'Chicken breast', onHand: 10, par: 7.5 }),
    buildItem({
      venueId,
      id: LEMONS_ID,
      name: 'Lemons',
      unit: 'each',
      costPerUnit: 0.22,
      onHand: 18,
      par: 60,
      supplier: 'Greenacre',
    }),
    buildItem({
      venueId,
      id: 'item-oil',
      name: 'Olive oil',
      unit: 'l',
      costPerUnit: 8.4,
      onHand: 6,
      par: 10,
      area: 'Dry store',
      supplier: 'Coastal',
    }),
  ];
}
