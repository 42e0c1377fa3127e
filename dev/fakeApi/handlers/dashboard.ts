import type { Attention, Dashboard, Overview } from '@/api/generated';
import { toLocalDate } from '@/lib/dates';

import { listRequests } from './approvals';
import type { FakeState } from '../state';
import type { Handlers } from '../types';

export function buildAttention(fields: Partial<Attention> = {}): Attention {
  return {
    outOfRangeReadings: [],
    overdueRuns: [],
    lateShifts: [],
    requests: [],
    missingClockOuts: [],
    openFaults: [],
    ...fields,
  };
}

/** A manager's dashboard with every setup step done and no attention entries. */
export function buildDashboard(fields: Partial<Overview> = {}): Dashboard {
  return {
    date: toLocalDate(Date.now(), 'Europe/London'),
    updates: null,
    overview: {
      setup: {
        hasDepartments: true,
        hasTeam: true,
        hasItems: true,
        hasChecklists: true,
        hasShifts: true,
      },
      onShift: [],
      checklists: { runCount: 0, doneCount: 0, completionPercent: null, nextDueAt: null },
      stock: { lowStockCount: 0, lowStockNames: [], wasteCostToday: 0, wasteCostThisWeek: 0 },
      labour: { workedHours: 0, rosteredHours: 0, cost: null },
      attention: buildAttention(),
      ...fields,
    },
  };
}

export function createDashboardHandlers(state: FakeState): Handlers<'dashboard'> {
  return {
    getDashboard({ member }) {
      const requests = listRequests(state, member, true).filter(({ canDecide }) => canDecide);
      const dashboard = buildDashboard({ attention: buildAttention({ requests }) });
      const updates = { unreadPosts: [], unreadSops: [], openShifts: [] };
      return member.role === 'staff' ? { ...dashboard, overview: null, updates } : dashboard;
    },
  };
}
