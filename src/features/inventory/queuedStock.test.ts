import type { CountCreate, MovementCreate } from '@/api/generated';
import { buildItem } from '@dev/fakeApi/items';
import { VENUE_ID } from '@dev/fakeApi/state';

import { applyStockWrites } from './queuedStock';

const ITEM = buildItem({ venueId: VENUE_ID, id: 'item-1', name: 'Basil' });
const COUNT: CountCreate = {
  id: 'count-1',
  area: '',
  lines: [{ itemId: ITEM.id, counted: 9, deviceAt: '2027-01-12T14:05:00Z' }],
  deviceAt: '2027-01-12T14:20:00Z',
};

function buildWaste(time: string): MovementCreate {
  const deviceAt = `2027-01-12T${time}:00Z`;
  return { id: 'waste-1', itemId: ITEM.id, kind: 'waste', qty: 2, deviceAt };
}

describe('a queued count of 9, typed at 14:05', () => {
  it.each([
    ['14:00', 9],
    ['14:10', 7],
  ])('with 2 wasted at %s leaves %d', (time, expected) => {
    const items = applyStockWrites([{ ...ITEM, onHand: 10 }], [buildWaste(time), COUNT]);

    expect(items).toMatchObject([{ onHand: expected }]);
  });

  it('is not reduced by waste that waits for a manager', () => {
    const items = applyStockWrites([{ ...ITEM, onHand: 1 }], [buildWaste('14:10'), COUNT]);

    expect(items).toMatchObject([{ onHand: 9 }]);
  });
});
