import type { CountRead, ImportResult, MovementCreate, MemberRead, Unit } from '@/api/generated';
import { exceedsStock } from '@/features/inventory/stockRules';
import { addDays, listDates, toLocalDate } from '@/lib/dates';
import { isRoleAtLeast } from '@/store/activeVenue';

import { buildItem } from '../items';
import { addMovement, listMovements } from '../ledger';
import type { FakeState } from '../state';
import { findRecord, getRecord, type Handlers, Refusal } from '../types';
import { addRequest } from './approvals';

function buildImportResult(dryRun = false): ImportResult {
  const row = {
    name: 'Sea salt',
    unit: 'kg',
    costPerUnit: 3.9,
    par: 3,
    area: 'Dry store',
  } as const;
  return {
    isApplied: !dryRun,
    createdCount: 1,
    updatedCount: 0,
    rows: [{ ...row, row: 2, action: 'create', supplier: '', openingStock: 4 }],
    rowErrors: [],
    ignoredColumns: [],
    sheetName: null,
    ignoredSheets: [],
  };
}

function requireCurrentUnit(state: FakeState, itemId: string, enteredUnit?: Unit | null): void {
  const { name, unit } = getRecord(state.items, itemId);
  if (enteredUnit && enteredUnit !== unit) {
    const message = `The unit of ${name} changed from ${enteredUnit} to ${unit}.`;
    throw new Refusal('UNIT_CHANGED', `${message} Enter the quantity again.`);
  }
}

function addWaste(state: FakeState, member: MemberRead, write: Omit<MovementCreate, 'unit'>) {
  const item = getRecord(state.items, write.itemId);
  const isManager = isRoleAtLeast(member.role, 'manager');
  const waste = { ...write, qty: -write.qty };
  if (!exceedsStock(item, write.qty) || (isManager && write.isConfirmed)) {
    return addMovement(state, member, waste);
  }
  if (isManager) throw new Refusal('WASTE_EXCEEDS_STOCK', "That's more than is in stock.");
  const summary = `${item.name}: ${write.qty} ${item.unit} wasted`;
  addRequest(state, {
    id: write.id,
    kind: 'waste_above_stock',
    member,
    subjectId: item.id,
    summary,
  });
  return addMovement(state, member, { ...waste, reviewStatus: 'pending' });
}

export function createInventoryHandlers(state: FakeState): Handlers<'inventory'> {
  const counts: CountRead[] = [];
  const findMovement = (movementId: string) => findRecord(state.movements, movementId);
  const listItemMovements = (itemId: string) =>
    listMovements(state).filter((movement) => movement.itemId === itemId);

  return {
    listItems: ({ query: { archived = false } }) =>
      state.items
        .filter((item) => item.archived === archived)
        .sort((left, right) => left.name.localeCompare(right.name)),
    createItem({ body, member }) {
      const existingItem = findRecord(state.items, body.id);
      if (existingItem) return existingItem;
      const { onHand, ...fields } = body;
      const item = buildItem({
        ...fields,
        venueId: state.venue.id,
        id: body.id ?? `item-${state.items.length + 1}`,
      });
      state.items.push(item);
      if (onHand) {
        addMovement(state, member, {
          itemId: item.id,
          kind: 'receive',
          qty: onHand,
          isOpeningStock: true,
        });
      }
      return item;
    },
    updateItem({ path, body }) {
      const item = Object.assign(getRecord(state.items, path.item_id), body);
      return Object.assign(item, buildItem(item));
    },
    getItem({ path }) {
      const item = getRecord(state.items, path.item_id);
      const endDate = toLocalDate(Date.now(), state.venue.timezone);
      const dates = listDates({ startDate: addDays(endDate, -29), endDate });
      return {
        ...item,
        hasMovements: listItemMovements(item.id).length > 0,
        stockLevels: dates.map((date) => ({ date, onHand: item.onHand })),
      };
    },
    listItemMovements: ({ path }) => ({ items: listItemMovements(path.item_id), nextCursor: null }),
    createMovement({ body, member }) {
      const storedMovement = findMovement(body.id);
      if (storedMovement) return storedMovement;
      const { unit, ...write } = body;
      requireCurrentUnit(state, body.itemId, unit);
      return (write.kind === 'waste' ? addWaste : addMovement)(state, member, write);
    },
    reverseMovement({ path, body, member }) {
      const original = getRecord(state.movements, path.movement_id);
      if (original.reviewStatus) {
        getRecord(state.approvalRequests, original.id).status = 'withdrawn';
        return Object.assign(original, { reviewStatus: 'withdrawn' });
      }
      Object.assign(original, { isReversed: true, canReverse: false });
      const reversal = { ...original, id: body.id, qty: -original.qty, reversesId: original.id };
      return findMovement(body.id) ?? addMovement(state, member, reversal);
    },
    receiveDelivery({ body, member }) {
      for (const { itemId, unit } of body.lines) requireCurrentUnit(state, itemId, unit);
      return body.lines.map(({ id, itemId, qty, costPerUnit }) => {
        const item = getRecord(state.items, itemId);
        item.costPerUnit = costPerUnit ?? item.costPerUnit;
        return findMovement(id) ?? addMovement(state, member, { id, itemId, qty, kind: 'receive' });
      });
    },
    createStockCount({ body: { id, area, lines: writtenLines }, member }) {
      if (counts.some((count) => count.id === id)) return getRecord(counts, id);
      const currentLines = writtenLines.filter(
        ({ itemId, unit }) => !unit || unit === getRecord(state.items, itemId).unit,
      );
      if (currentLines.length === 0) {
        for (const { itemId, unit } of writtenLines) requireCurrentUnit(state, itemId, unit);
      }
      const lines = currentLines.flatMap(({ itemId, counted, deviceAt: countedAt }) => {
        if (typeof counted !== 'number') return [];
        const {
          name: itemName,
          unit,
          onHand: expected,
          costPerUnit,
        } = getRecord(state.items, itemId);
        const variance = counted - expected;
        if (variance)
          addMovement(state, member, { itemId, kind: 'count_adjust', qty: variance, countId: id });
        const varianceCost = variance * costPerUnit;
        return { itemId, itemName, unit, expected, counted, variance, varianceCost, countedAt };
      });
      const now = new Date().toISOString();
      counts.unshift({
        id,
        area,
        lines,
        memberName: member.displayName,
        startedAt: now,
        completedAt: now,
        venueId: state.venue.id,
        lineCount: lines.length,
        varianceCost: lines.reduce((total, line) => total + line.varianceCost, 0),
      });
      return getRecord(counts, id);
    },
    listStockCounts: () => ({ items: counts, nextCursor: null }),
    getStockCount: ({ path }) => getRecord(counts, path.count_id),
    importItems: ({ query }) => buildImportResult(query.dryRun),
    importPastedItems: ({ query }) => buildImportResult(query.dryRun),
    exportItems: () => 'Item,Unit\r\nChicken breast,kg\r\n',
  };
}
