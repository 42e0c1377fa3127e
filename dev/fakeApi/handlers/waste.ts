import type { MovementEntry, WasteReport } from '@/api/generated';
import { WASTE_REASONS } from '@/features/waste/wasteSchema';
import { addDays, type DateRange, listDates, toLocalDate } from '@/lib/dates';

import { changeStock, listMovements } from '../ledger';
import type { FakeState } from '../state';
import { getRecord, type Handlers } from '../types';
import { decideRequest } from './approvals';

function sumField(entries: MovementEntry[], field: 'cost' | 'qty'): number {
  return entries.reduce((total, entry) => total + Math.abs(entry[field]), 0);
}

function sortByCost<Total extends { cost: number }>(totals: Total[]): Total[] {
  return totals.filter(({ cost }) => cost > 0).sort((left, right) => right.cost - left.cost);
}

function listWaste(state: FakeState, range?: DateRange): MovementEntry[] {
  return listMovements(state).filter(({ kind, isReversed, effectiveAt }) => {
    const date = toLocalDate(effectiveAt, state.venue.timezone);
    const isInRange = !range || (date >= range.startDate && date <= range.endDate);
    return kind === 'waste' && !isReversed && isInRange;
  });
}

function buildWasteReport(state: FakeState, range: DateRange): WasteReport {
  const entries = listWaste(state, range);
  const dates = listDates(range);
  const getCost = (startDate: string, endDate: string) =>
    sumField(listWaste(state, { startDate, endDate }), 'cost');
  return {
    totalCost: sumField(entries, 'cost'),
    previousTotalCost: getCost(
      addDays(range.startDate, -dates.length),
      addDays(range.startDate, -1),
    ),
    byDay: dates.map((date) => ({ date, cost: getCost(date, date) })),
    byReason: sortByCost(
      WASTE_REASONS.map((reason) => {
        const matches = entries.filter((entry) => entry.reason === reason);
        return { reason, cost: sumField(matches, 'cost'), entryCount: matches.length };
      }),
    ),
    byItem: sortByCost(
      state.items.map(({ id: itemId, name, unit }) => {
        const matches = entries.filter((entry) => entry.itemId === itemId);
        return {
          itemId,
          name,
          unit,
          qty: sumField(matches, 'qty'),
          cost: sumField(matches, 'cost'),
        };
      }),
    ),
  };
}

export function createWasteHandlers(state: FakeState): Handlers<'waste'> {
  return {
    listRecentWasteItems: () => [...new Set(listWaste(state).map(({ itemId }) => itemId))],
    getWasteReport: ({ query }) => buildWasteReport(state, query),
    listWasteEntries: ({ query }) => ({
      items: listWaste(state, query).filter(
        ({ reason, itemId }) =>
          reason === (query.reason ?? reason) && itemId === (query.itemId ?? itemId),
      ),
      nextCursor: null,
    }),
    exportWasteEntries: () => 'Date,Item,Cost\r\n2027-01-12,Chicken breast,8.00\r\n',
    decideWasteRequest({ path, body, member }) {
      const request = decideRequest(state, path.request_id, body, member);
      const movement = state.movements.find(({ id }) => id === request.id);
      if (movement && body.isApproved) {
        movement.reviewStatus = null;
        changeStock(getRecord(state.items, movement.itemId), movement.qty);
      }
      return request;
    },
  };
}
