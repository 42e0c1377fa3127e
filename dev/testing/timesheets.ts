import type { MemberTimesheet, Role } from '@/api/generated';

import { renderApp } from './renderApp';
import type { FakeApi } from '../fakeApi/FakeApi';
import { addPunch } from '../fakeApi/handlers/time_clock';
import { createTimesheetsHandlers } from '../fakeApi/handlers/timesheets';

export const LAST_WEEK = '?date=2027-01-04';
export const MEMBER_PATH = `/timesheets/member-staff${LAST_WEEK}`;
export const PENDING_CLOCK_OUT = {
  type: 'out',
  effectiveAt: '2027-01-05T17:00Z',
  reviewStatus: 'pending',
} as const;

/** Last week Amara worked 8 hours, and Lucía did not clock out. */
export function arrangeLastWeek({ api }: { api: FakeApi }) {
  addPunch(api.state, { memberId: 'member-staff', type: 'in', effectiveAt: '2027-01-04T09:00Z' });
  addPunch(api.state, { memberId: 'member-staff', type: 'out', effectiveAt: '2027-01-04T17:00Z' });
  addPunch(api.state, { memberId: 'member-server', type: 'in', effectiveAt: '2027-01-05T09:00Z' });
}

export function renderLastWeek(role: Role, path = `/timesheets${LAST_WEEK}`) {
  return renderApp({ role, path, arrange: arrangeLastWeek });
}

export function renderMemberWeek(role: Role, fields: Partial<MemberTimesheet>) {
  return renderApp({
    role,
    path: MEMBER_PATH,
    arrange({ api }) {
      arrangeLastWeek({ api });
      const { getMemberTimesheet } = createTimesheetsHandlers(api.state);
      api.setHandler('getMemberTimesheet', (request) => ({
        ...getMemberTimesheet(request),
        ...fields,
      }));
    },
  });
}
