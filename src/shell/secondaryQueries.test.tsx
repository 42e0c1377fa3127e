import { screen } from '@testing-library/react-native';

import type { FakeApi } from '@dev/fakeApi/FakeApi';
import { buildDashboard } from '@dev/fakeApi/handlers/dashboard';
import { addPunch } from '@dev/fakeApi/handlers/time_clock';
import { LEMONS_ID } from '@dev/fakeApi/items';
import { getMemberByRole } from '@dev/fakeApi/state';
import { addDayShift } from '@dev/testing/addDayShift';
import { pressControl } from '@dev/testing/interactions';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { MEMBER_PATH, PENDING_CLOCK_OUT } from '@dev/testing/timesheets';

type Operation = Parameters<FakeApi['injectFault']>[0];
type RenderOptions = NonNullable<Parameters<typeof renderApp>[0]>;

const FAILURE_MESSAGE = 'Try later';
const FAULT = {
  kind: 'refuse',
  code: 'UNAVAILABLE',
  message: FAILURE_MESSAGE,
  status: 400,
} as const;

/** Renders the app with every request for `operation` failing. */
async function renderWithFailure(operation: Operation, options: RenderOptions) {
  await renderApp({
    ...options,
    arrange(context) {
      context.api.injectFault(operation, FAULT, Infinity);
      return options.arrange?.(context);
    },
  });
  await advanceTime(100);
}

function addOwnShift({ api }: { api: FakeApi }) {
  addDayShift(api, '2027-01-20', { id: 'own', status: 'published' });
}

describe('a picker whose options failed to load', () => {
  it.each<[string, Operation, (string | RegExp)[]]>([
    ['/settings', 'listMembers', [/Transfer ownership/, 'New owner']],
    ['/time-off', 'listMembers', ['Add time off', 'Who']],
    ['/roster', 'listDepartments', ['Filter by department']],
    ['/shifts/own', 'listMembers', ['Edit or move', 'Who']],
    ['/shifts/own', 'listDepartments', ['Edit or move', 'Department']],
    ['/sops/new', 'listDepartments', ['Department']],
    ['/templates/new', 'listDepartments', [/Start from scratch/, 'Department']],
    ['/templates/new', 'listSops', [/Start from scratch/, 'Linked procedure']],
    ['/checklists?segment=history', 'listChecklistTemplates', ['Checklist']],
  ])('on %s shows the failure of %s', async (path, operation, buttonNames) => {
    await renderWithFailure(operation, { role: 'owner', path, arrange: addOwnShift });
    // The screen behind the sheet can show the same failure.
    const initialCount = screen.queryAllByText(FAILURE_MESSAGE).length;

    for (const name of buttonNames) await pressControl(name);

    expect(screen.getAllByText(FAILURE_MESSAGE)).toHaveLength(initialCount + 1);
  });
});

describe('a screen whose secondary query failed', () => {
  it.each<[string, Operation, RegExp]>([
    ['/team/invite', 'listDepartments', /^Departments couldn't/],
    ['/checklists', 'listChecklistTemplates', /start when needed couldn't/],
    ['/roster?view=week', 'listTimeOff', /^Time off and availability couldn't/],
    ['/roster?view=mine', 'listShiftCover', /^Swap requests and shifts/],
    ['/shifts/own', 'listUnavailability', /^Time off and availability couldn't/],
    ['/shifts/own', 'listMembers', /^Names couldn't/],
    [`/items/${LEMONS_ID}`, 'getItem', /^The chart and editing/],
    ['/settings/kiosks', 'listMembers', /^The list of people without a PIN/],
    ['/requests', 'listShiftCover', /^Try later/],
    ['/time-off', 'listMembers', /^Try later/],
  ])('on %s offers Retry for %s', async (path, operation, expectedText) => {
    await renderWithFailure(operation, { path, arrange: addOwnShift });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it.each(['/', '/checklists'])(
    'on %s shows no empty state without the templates',
    async (path) => {
      await renderWithFailure('listChecklistTemplates', {
        role: 'staff',
        path,
        arrange: ({ api }) => api.setHandler('listChecklistRuns', () => []),
      });

      expect(await screen.findByText(FAILURE_MESSAGE)).toBeOnTheScreen();
      expect(screen.queryByText(/Nothing due today|No checklists today/)).not.toBeOnTheScreen();
    },
  );

  it.each(['/', '/attention'])('on %s omits "All clear" without the timesheets', async (path) => {
    await renderWithFailure('listTimesheets', {
      path,
      arrange: ({ api }) => api.setHandler('getDashboard', () => buildDashboard()),
    });

    expect(await screen.findByText(FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(screen.queryByText('All clear')).not.toBeOnTheScreen();
  });

  it("does not list a department's SOP under the whole venue", async () => {
    await renderWithFailure('listDepartments', { path: '/sops' });

    expect(await screen.findByText('Cooling cooked food')).toBeOnTheScreen();
    expect(screen.queryByText('Whole venue')).not.toBeOnTheScreen();
  });

  it('reports the missing featured posts while the feed has more pages', async () => {
    await renderWithFailure('listFeaturedPosts', {
      path: '/noticeboard',
      arrange({ api }) {
        api.setHandler('listPosts', ({ query }) => ({ items: [], nextCursor: `${query.cursor}+` }));
        api.injectFault('listPosts', { kind: 'delay', durationMs: 0 });
        api.injectFault('listPosts', { kind: 'timeout' });
      },
    });

    expect(await screen.findByText(/^Older pinned posts/)).toBeOnTheScreen();
  });

  it("warns that a member's invite can replace an open one", async () => {
    await renderWithFailure('listInvites', {
      path: '/team/member-staff',
      arrange: ({ api }) => (getMemberByRole(api.state, 'staff').userId = null),
    });

    expect(await screen.findByText(/Any earlier one will stop working/)).toBeOnTheScreen();
  });

  it('does not claim that there are no punches without the clock status', async () => {
    await renderWithFailure('getClockStatus', { role: 'staff', path: '/clock' });

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.queryByText("You haven't clocked in today")).not.toBeOnTheScreen();
  });

  it("offers Retry for the review of a shift's claim", async () => {
    await renderWithFailure('listPendingRequests', {
      path: '/shifts/open',
      arrange({ api }) {
        const shift = addDayShift(api, '2027-01-20', {
          id: 'open',
          memberId: null,
          status: 'published',
        });
        api.setHandler('listShiftCover', () => [
          { shift, swapShift: null, claimantId: 'member-staff', canClaim: false },
        ]);
      },
    });

    expect(await screen.findByText(/can't review them here yet/)).toBeOnTheScreen();
  });

  it('does not show "No shifts to swap with" without the members', async () => {
    await renderWithFailure('listMembers', {
      role: 'staff',
      path: '/shifts/own',
      arrange: addOwnShift,
    });

    await pressControl('Swap');

    expect(await screen.findByText(FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(screen.queryByText('No shifts to swap with')).not.toBeOnTheScreen();
  });

  it('lists no open invites without the members', async () => {
    await renderWithFailure('listMembers', { path: '/team/invite' });

    await pressControl(/Waiting/, 'tab');

    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  });

  it("offers Retry for a timesheet's pending requests", async () => {
    await renderWithFailure('listPendingRequests', {
      path: MEMBER_PATH,
      arrange: ({ api }) => addPunch(api.state, { ...PENDING_CLOCK_OUT, memberId: 'member-staff' }),
    });

    expect(await screen.findByText(/^The requests waiting/)).toBeOnTheScreen();
  });
});

it('lists the options of a picker after Retry', async () => {
  await renderApp({
    path: '/sops/new',
    arrange: ({ api }) => api.injectFault('listDepartments', { kind: 'fail' }, 2),
  });
  await advanceTime(5000);
  await pressControl('Department');

  await pressControl('Retry');

  expect(await screen.findByRole('button', { name: 'Kitchen' })).toBeOnTheScreen();
});
