import { createAdministrationHandlers } from './handlers/administration';
import { createApprovalsHandlers } from './handlers/approvals';
import { createAuthHandlers } from './handlers/auth';
import { createChecklistsHandlers } from './handlers/checklists';
import { createDashboardHandlers } from './handlers/dashboard';
import { createInventoryHandlers } from './handlers/inventory';
import { createKioskHandlers } from './handlers/kiosk';
import { createNotificationsHandlers } from './handlers/notifications';
import { createPhotosHandlers } from './handlers/photos';
import { createPostsHandlers } from './handlers/posts';
import { createReportsHandlers } from './handlers/reports';
import { createRosterHandlers } from './handlers/roster';
import { createSopsHandlers } from './handlers/sops';
import { createTeamHandlers } from './handlers/team';
import { createTimeClockHandlers } from './handlers/time_clock';
import { createTimesheetsHandlers } from './handlers/timesheets';
import { createVenuesHandlers } from './handlers/venues';
import { createWasteHandlers } from './handlers/waste';
import type { FakeState } from './state';
import type { Handlers } from './types';

const HANDLER_FACTORIES = [
  createAdministrationHandlers,
  createApprovalsHandlers,
  createAuthHandlers,
  createChecklistsHandlers,
  createDashboardHandlers,
  createInventoryHandlers,
  createKioskHandlers,
  createNotificationsHandlers,
  createPhotosHandlers,
  createPostsHandlers,
  createReportsHandlers,
  createRosterHandlers,
  createSopsHandlers,
  createTeamHandlers,
  createTimeClockHandlers,
  createTimesheetsHandlers,
  createVenuesHandlers,
  createWasteHandlers,
];

export function createHandlers(state: FakeState): Handlers<string> {
  const healthHandlers: Handlers<'health'> = { getHealth: () => ({ status: 'ok' }) };
  return Object.assign(healthHandlers, ...HANDLER_FACTORIES.map((create) => create(state)));
}
