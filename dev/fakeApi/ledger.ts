import type { ItemRead, MemberRead, MovementEntry } from '@/api/generated';
import { setOnHand } from '@/features/inventory/stockRules';
import { roundDecimal } from '@/lib/numbers';

import type { FakeState } from './state';
import { getRecord } from './types';

type NewMovement = Pick<MovementEntry, 'itemId' | 'kind' | 'qty'> & Partial<MovementEntry>;

export function changeStock(item: ItemRead, qty: number): void {
  Object.assign(item, setOnHand(item, item.onHand + qty));
}

/** Stores a movement and, unless it waits for review, applies it to the item's stock. */
export function addMovement(state: FakeState, member: MemberRead, fields: NewMovement) {
  const item = getRecord(state.items, fields.itemId);
  const now = new Date().toISOString();
  const movement: MovementEntry = {
    id: `movement-${state.movements.length + 1}`,
    itemName: item.name,
    unit: item.unit,
    memberId: member.id,
    memberName: member.displayName,
    costAtTime: item.costPerUnit,
    cost: roundDecimal(Math.abs(fields.qty) * item.costPerUnit, 2),
    reason: null,
    note: '',
    photoId: null,
    photoUri: null,
    answerId: null,
    countId: null,
    reversesId: null,
    isOpeningStock: false,
    isReversed: false,
    isSyncedLate: false,
    isCountedAfter: false,
    canReverse: !fields.countId && !fields.reversesId,
    at: now,
    deviceAt: now,
    effectiveAt: fields.deviceAt ?? now,
    reviewStatus: null,
    ...fields,
  };
  state.movements.push(movement);
  if (!movement.reviewStatus) changeStock(item, movement.qty);
  return movement;
}

/** Returns the movements that changed the stock, newest first. */
export function listMovements(state: FakeState): MovementEntry[] {
  return state.movements.filter(({ reviewStatus }) => !reviewStatus).reverse();
}
