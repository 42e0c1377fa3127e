import { act, fireEvent, screen } from '@testing-library/react-native';

import type { ChecklistRunSummary, OpenSession, Overview, Role } from '@/api/generated';
import { buildAttention, buildDashboard } from '@dev/fakeApi/handlers/dashboard';
import { buildPost } from '@dev/fakeApi/handlers/posts';
import { addPunch } from '@dev/fakeApi/handlers/time_clock';
import { getMemberByRole } from '@dev/fakeApi/state';
import { pressControl } from '@dev/testing/interactions';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

const OVERDUE_RUN = {
  id: 'run-bar',
  name: 'Bar opening',
  dueAt: '2027-01-12T08:00:00Z',
  itemCount: 8,
  completedItemCount: 3,
} as ChecklistRunSummary;

const NEW_VENUE_SETUP = {
  hasDepartments: false,
  hasTeam: false,
  hasItems: false,
  hasChecklists: false,
  hasShifts: false,
};

function renderOverview(overview: Partial<Overview>, role: Role = 'manager') {
  return renderApp({
    role,
    path: '/',
    arrange: ({ api }) => api.setHandler('getDashboard', () => buildDashboard(overview)),
  });
}

describe('manager Home', () => {
  it('shows the set-up cards and no figures for a new venue', async () => {
    await renderOverview({ setup: NEW_VENUE_SETUP });

    expect(await screen.findByText('Set up · 0 of 4 done')).toBeOnTheScreen();
    expect(screen.getByText('No shifts yet')).toBeOnTheScreen();
    expect(screen.queryByText('Waste today')).toBeNull();
  });

  it('lists the first roster above the tiles in the first week', async () => {
    await renderApp({
      role: 'manager',
      path: '/',
      arrange({ api }) {
        api.state.venue.createdAt = '2027-01-11T09:00:00Z';
        const setup = { ...NEW_VENUE_SETUP, hasItems: true };
        api.setHandler('getDashboard', () => buildDashboard({ setup }));
      },
    });

    const labels = await screen.findAllByText(/^(No shifts yet|Below par)$/);

    expect(labels[0]).toHaveTextContent('No shifts yet');
  });

  it('clocks in at a new venue', async () => {
    const { api } = await renderOverview({ setup: NEW_VENUE_SETUP });
    await screen.findByText('No shifts yet');

    await pressControl('Clock In');

    expect(api.getRequests('createPunch')).toHaveLength(1);
  });

  it('names the first items below par', async () => {
    await renderOverview({
      stock: {
        lowStockCount: 4,
        lowStockNames: ['Milk', 'Lemons'],
        wasteCostToday: 0,
        wasteCostThisWeek: 0,
      },
    });

    expect(await screen.findByText('Milk, Lemons +2')).toBeOnTheScreen();
  });

  it('shows the hours worked today with two decimals', async () => {
    await renderOverview({ labour: { workedHours: 23.1, rosteredHours: 40, cost: null } });

    expect(await screen.findByText('23.10 h')).toBeOnTheScreen();
  });

  it('does not round a small excess of labour cost to zero', async () => {
    const cost = { worked: 120.3, rostered: 120, isRateMissing: false };

    await renderOverview({ labour: { workedHours: 8.02, rosteredHours: 8, cost } });

    expect(await screen.findByText('£0.30 over the roster')).toBeOnTheScreen();
  });

  it.each([
    ['On shift', '/roster'],
    ['Checklists', '/checklists'],
    ['Below par', '/stock'],
    ['Waste today', '/waste/report'],
  ])('opens the module of the %s tile', async (label, expectedPath) => {
    const { getPathname } = await renderOverview({});

    await pressControl(new RegExp(`^${label}`));

    expect(getPathname()).toBe(expectedPath);
  });

  it('lists an overdue checklist before a fault', async () => {
    await renderOverview({
      attention: buildAttention({
        openFaults: [buildPost({ title: 'Tap is leaking' })],
        overdueRuns: [OVERDUE_RUN],
      }),
    });

    const titles = await screen.findAllByText(/^Overdue · |is leaking$/);

    expect(titles.map(({ props }) => props.children)).toEqual([
      'Overdue · Bar opening',
      'Tap is leaking',
    ]);
  });

  it('shows a fault although several checklists are overdue', async () => {
    await renderOverview({
      attention: buildAttention({
        openFaults: [buildPost({ title: 'Tap is leaking' })],
        overdueRuns: ['a', 'b', 'c'].map((id) => ({ ...OVERDUE_RUN, id })),
      }),
    });

    expect(await screen.findByText('Tap is leaking')).toBeOnTheScreen();
    expect(screen.getAllByText('Overdue · Bar opening')).toHaveLength(2);
  });

  it('describes shifts that have no role', async () => {
    const start = '2027-01-12T08:00:00Z';
    const member = { memberId: 'member-staff', displayName: 'Amara Okafor', roleLabel: '' };
    await renderOverview({
      attention: buildAttention({ lateShifts: [{ ...member, shiftId: 'shift-1', start }] }),
      onShift: [{ ...member, id: 'session-1', clockInAt: start, breakMinutes: 0 } as OpenSession],
    });

    expect(await screen.findByText('Shift started at 08:00')).toBeOnTheScreen();
    expect(screen.getByText('Rostered · since 08:00')).toBeOnTheScreen();
  });

  it('shows a change that a live event announces', async () => {
    const { api } = await renderOverview({});
    await screen.findByText('All clear');
    const attention = buildAttention({ overdueRuns: [OVERDUE_RUN] });
    api.setHandler('getDashboard', () => buildDashboard({ attention }));

    await act(async () => api.publishEvent('checklists'));

    expect(await screen.findByText('Overdue · Bar opening')).toBeOnTheScreen();
  });

  it('refetches when the next checklist is due, with no event', async () => {
    const nextDueAt = '2027-01-12T09:00:20Z';
    const { api } = await renderOverview({
      checklists: { runCount: 1, doneCount: 0, completionPercent: 0, nextDueAt },
    });
    await screen.findByText('All clear');
    await advanceTime(1000);
    const attention = buildAttention({ overdueRuns: [OVERDUE_RUN] });
    api.setHandler('getDashboard', () => buildDashboard({ attention }));

    await advanceTime(20_000);

    expect(await screen.findByText('Overdue · Bar opening')).toBeOnTheScreen();
  });

  it('shows the cached figures after a restart before the server replies', async () => {
    const { api, restartApp } = await renderOverview({
      attention: buildAttention({ overdueRuns: [OVERDUE_RUN] }),
    });
    await screen.findByText('Overdue · Bar opening');
    await advanceTime(5000);
    api.injectFault('getDashboard', { kind: 'timeout' }, Infinity);

    await restartApp();

    expect(await screen.findByText('Overdue · Bar opening')).toBeOnTheScreen();
  });

  it('shows no live status without figures', async () => {
    await renderApp({
      role: 'manager',
      path: '/',
      arrange: ({ api }) => api.injectFault('getDashboard', { kind: 'fail' }, Infinity),
    });

    await advanceTime(1000);

    expect(screen.getByText('Tuesday 12 January')).toBeOnTheScreen();
  });

  it('says when the figures were updated while offline', async () => {
    const { setOnline } = await renderOverview({});
    await screen.findByText('All clear');

    await setOnline(false);

    expect(await screen.findByText('Updated 09:00')).toBeOnTheScreen();
  });
});

describe('supervisor Home', () => {
  it('explains the empty figures to a supervisor with no department', async () => {
    await renderApp({
      role: 'supervisor',
      path: '/',
      arrange({ api }) {
        getMemberByRole(api.state, 'supervisor').departmentIds = [];
      },
    });

    expect(await screen.findByText(/^You're not in a department yet/)).toBeOnTheScreen();
  });

  it('shows labour hours without cost', async () => {
    await renderApp({ role: 'supervisor', path: '/' });

    expect(await screen.findByText('Labour today')).toBeOnTheScreen();
    expect(screen.queryByText('Cost')).toBeNull();
  });

  it.each([
    ['member-staff', '/timesheets/member-staff'],
    ['member-server', '/'],
  ])('opens only a timesheet of their departments (%s)', async (memberId, expectedPath) => {
    const session = { id: 's1', memberId, displayName: 'Sam', clockInAt: '2027-01-12T08:00Z' };
    const onShift = [{ ...session, breakMinutes: 0 } as OpenSession];
    const { getPathname } = await renderOverview({ onShift }, 'supervisor');
    await advanceTime(1000);

    fireEvent.press(screen.getByText('Sam'));

    expect(getPathname()).toBe(expectedPath);
  });

  it('clocks in while the dashboard is still loading', async () => {
    const { api } = await renderApp({
      role: 'supervisor',
      path: '/',
      arrange: ({ api }) => api.injectFault('getDashboard', { kind: 'timeout' }, Infinity),
    });

    await pressControl('Clock In');

    expect(api.getRequests('createPunch')).toHaveLength(1);
  });

  it('keeps the clock-out sheet open when the dashboard loads', async () => {
    await renderApp({
      role: 'supervisor',
      path: '/',
      arrange({ api }) {
        const effectiveAt = '2027-01-12T08:00:00Z';
        addPunch(api.state, { memberId: 'member-supervisor', type: 'in', effectiveAt });
        api.injectFault('getDashboard', { kind: 'delay', durationMs: 10_000 });
      },
    });
    await pressControl('Clock Out');

    await advanceTime(10_000);

    expect(screen.getByText('Labour today', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(screen.getByText('Clock out?')).toBeOnTheScreen();
  });
});
