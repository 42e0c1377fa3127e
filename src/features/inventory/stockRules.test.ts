import { buildItem } from '@dev/fakeApi/items';
import { VENUE_ID } from '@dev/fakeApi/state';

import { exceedsStock, getOrderQty, getStockValue } from './stockRules';

const ITEM = buildItem({ venueId: VENUE_ID, id: 'item-1', name: 'Basil' });

it.each([
  [2.001, false],
  [2.002, true],
])('decides whether waste of %d exceeds a stock of 2', (wastedQty, expected) => {
  expect(exceedsStock({ ...ITEM, onHand: 2 }, wastedQty)).toBe(expected);
});

it.each([
  ['kg', 2.4],
  ['each', 3],
  ['case', 3],
] as const)('orders a shortfall of 2.4 %s as %d', (unit, expected) => {
  expect(getOrderQty({ ...ITEM, unit, par: 4, onHand: 1.6 })).toBe(expected);
});

it('gives negative stock no value', () => {
  const items = [3, -1].map((onHand) => ({ ...ITEM, costPerUnit: 4, onHand }));

  expect(getStockValue(items)).toBe(12);
});
