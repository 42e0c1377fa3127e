import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import type { MemberTimesheet, Role } from '@/api/generated';
import { typography } from '@/theme/tokens';
import type { FakeApi } from '@dev/fakeApi/FakeApi';
import { addPunch } from '@dev/fakeApi/handlers/time_clock';
import { createTimesheetsHandlers } from '@dev/fakeApi/handlers/timesheets';
import { enterText, pickDate, pressControl } from '@dev/testing/interactions';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

const LAST_WEEK = '?date=2027-01-04';
const MEMBER_PATH = `/timesheets/member-staff${LAST_WEEK}`;
const PENDING_CLOCK_OUT = {
  type: 'out',
  effectiveAt: '2027-01-05T17:00Z',
  reviewStatus: 'pending',
} as const;

/** Last week Amara worked 8 hours, and Lucía did not clock out. */
function arrangeLastWeek({ api }: { api: FakeApi }) {
  addPunch(api.state, { memberId: 'member-staff', type: 'in', effectiveAt: '2027-01-04T09:00Z' });
  addPunch(api.state, { memberId: 'member-staff', type: 'out', effectiveAt: '2027-01-04T17:00Z' });
  addPunch(api.state, { memberId: 'member-server', type: 'in', effectiveAt: '2027-01-05T09:00Z' });
}

function renderLastWeek(role: Role, path = `/timesheets${LAST_WEEK}`) {
  return renderApp({ role, path, arrange: arrangeLastWeek });
}

function renderMemberWeek(role: Role, fields: Partial<MemberTimesheet>) {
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

async function changeClockOut(time: string) {
  await pressControl(/09:00 – 17:00/);
  await enterText('Clock out', time);
  await enterText('Reason', 'Left early');
}

it('approves only the clean timesheets', async () => {
  const { api } = await renderLastWeek('manager');

  await pressControl('Approve 1 timesheet');
  await pressControl('Approve');

  expect(api.getRequests('approveTimesheets').map(({ body }) => body)).toEqual([
    { weekStart: '2027-01-04', timesheets: [{ memberId: 'member-staff', hours: 8, cost: 120 }] },
  ]);
  expect(await screen.findByText('Locked')).toBeOnTheScreen();
  expect(screen.getByText('Missing clock-out')).toBeOnTheScreen();
});

it('sends the totals that were confirmed, not those of a later live update', async () => {
  const { api } = await renderLastWeek('manager');
  await pressControl('Approve 1 timesheet');
  addPunch(api.state, { memberId: 'member-staff', type: 'in', effectiveAt: '2027-01-06T09:00Z' });
  addPunch(api.state, { memberId: 'member-staff', type: 'out', effectiveAt: '2027-01-06T11:00Z' });
  api.publishEvent('timesheets');
  await advanceTime(5000);

  await pressControl('Approve');

  expect(api.getRequests('approveTimesheets')[0]?.body.timesheets[0]?.hours).toBe(8);
});

it("shows the team's cost with the precision of its rows", async () => {
  await renderApp({
    path: `/timesheets${LAST_WEEK}`,
    arrange({ api }) {
      arrangeLastWeek({ api });
      const { listTimesheets } = createTimesheetsHandlers(api.state);
      api.setHandler('listTimesheets', (request) =>
        listTimesheets(request)
          .slice(0, 2)
          .map((timesheet) => ({ ...timesheet, cost: 100.3 })),
      );
    },
  });

  expect(await screen.findByText('£200.60')).toBeOnTheScreen();
});

describe('in a window 320 points wide', () => {
  afterEach(() => jest.spyOn(Dimensions, 'get').mockRestore());

  it('reduces the font size of both tiles when only the cost is too long', async () => {
    jest
      .spyOn(Dimensions, 'get')
      .mockReturnValue({ width: 320, height: 568, scale: 2, fontScale: 1 });

    await renderMemberWeek('manager', { hours: 40, cost: 1200 });

    const { fontSize } = typography.heading;
    expect(await screen.findByText('£1,200.00')).toHaveStyle({ fontSize });
    expect(screen.getByText('40.00 h')).toHaveStyle({ fontSize });
  });
});

it('shows a supervisor neither cost nor approval', async () => {
  await renderLastWeek('supervisor');

  expect(await screen.findByText('Amara Okafor')).toBeOnTheScreen();
  expect(screen.queryByText(/£|Labour cost|^Approve|approved$/)).toBeNull();
});

it('explains to staff that timesheets are not theirs to open', async () => {
  await renderLastWeek('staff');

  expect(await screen.findByText("You don't have access")).toBeOnTheScreen();
});

it('opens the week of a picked date', async () => {
  const { api } = await renderLastWeek('manager');
  await pressControl('Last week · 4 – 10 Jan');

  await pickDate(new Date(2026, 8, 17));

  expect(await screen.findByText('No hours recorded')).toBeOnTheScreen();
  expect(api.getRequests('listTimesheets').at(-1)?.query).toEqual({ weekStart: '2026-09-14' });
});

it('names the year of a week in an earlier year', async () => {
  await renderLastWeek('staff', '/my-hours?date=2026-11-11');

  expect(await screen.findByText('9 – 15 Nov 2026')).toBeOnTheScreen();
});

it('keeps the unit and both decimals of 100 hours or more', async () => {
  await renderMemberWeek('manager', { hours: 100.5 });

  expect(await screen.findByText('100.50 h')).toBeOnTheScreen();
});

it('saves a correction and shows it in the history', async () => {
  await renderLastWeek('manager', MEMBER_PATH);

  await changeClockOut('16:00');
  await pressControl('Save');

  expect(await screen.findByText('Clock-out: 17:00 → 16:00')).toBeOnTheScreen();
  expect(screen.getAllByText('7.00 h')).toHaveLength(2);
});

it('names the requester of an approved correction as such', async () => {
  const { api } = await renderLastWeek('manager', MEMBER_PATH);
  const edit = { source: 'edit', editedBy: 'member-staff', reviewStatus: 'approved' } as const;
  addPunch(api.state, { ...PENDING_CLOCK_OUT, ...edit, memberId: 'member-staff' });

  await act(async () => api.publishEvent('timesheets'));

  expect(await screen.findByText(/^Asked by Amara Okafor/)).toBeOnTheScreen();
});

it('needs a reason before it removes hours', async () => {
  await renderLastWeek('manager', MEMBER_PATH);

  await pressControl(/09:00 – 17:00/);
  await pressControl('Remove these hours');

  expect(screen.getByText('Say why the times are changing')).toBeOnTheScreen();
  expect(screen.queryByText('Remove these hours?')).toBeNull();
});

it('clears the error of the clock-out once the clock-in resolves it', async () => {
  await renderLastWeek('manager', MEMBER_PATH);
  await changeClockOut('08:00');
  await pressControl('Save');
  await screen.findByText('Check the order of the times');

  await enterText('Clock in', '06:00');

  expect(screen.queryByText('Check the order of the times')).toBeNull();
});

it('asks for a changed time before it saves', async () => {
  await renderLastWeek('manager', MEMBER_PATH);
  await changeClockOut('17:00');

  await pressControl('Save');

  expect(screen.getByText('Change a time first.')).toBeOnTheScreen();
});

it('keeps what was typed when a correction is refused', async () => {
  const { api } = await renderLastWeek('manager', MEMBER_PATH);
  api.injectFault('correctPunches', { kind: 'refuse', code: 'PUNCH_CHANGED', message: 'Changed' });

  await changeClockOut('16:00');
  await pressControl('Save');

  expect(screen.getByText('Changed')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Left early')).toBeOnTheScreen();
});

it('repeats the id of a correction after a lost reply', async () => {
  const { api } = await renderLastWeek('manager', MEMBER_PATH);
  api.injectFault('correctPunches', { kind: 'loseReply' });
  await changeClockOut('16:00');

  await pressControl('Save');
  await pressControl('Save');

  const [firstBody, retryBody] = api.getRequests('correctPunches').map(({ body }) => body);
  expect(retryBody).toEqual({ ...firstBody, id: expect.any(String) });
});

it('opens no editor in an approved week', async () => {
  await renderMemberWeek('manager', { status: 'approved' });

  await pressControl(/09:00 – 17:00/);

  expect(screen.getByText(/needs to reopen it first/)).toBeOnTheScreen();
  expect(screen.queryByText('Edit hours')).toBeNull();
});

it('opens the editor again once the week is reopened', async () => {
  await renderLastWeek('manager', MEMBER_PATH);
  await pressControl('Approve week');
  await pressControl('Approve');

  await pressControl('Reopen week');
  await pressControl('Reopen');
  await pressControl(/09:00 – 17:00/);

  expect(screen.getByText('Edit hours')).toBeOnTheScreen();
});

it('hides the correction hint from a member in an approved week', async () => {
  await renderMemberWeek('staff', { status: 'approved' });

  expect(await screen.findByText('This week is approved and locked.')).toBeOnTheScreen();
  expect(screen.queryByText(/ask for a correction/)).toBeNull();
});

it('shows a member their overtime', async () => {
  await renderMemberWeek('staff', { overtimeHours: 1.5 });

  expect(await screen.findByText('1.50 h overtime')).toBeOnTheScreen();
});

it("links a missing rate to the member's profile", async () => {
  const { getPathname } = await renderMemberWeek('manager', { flags: ['rate_missing'] });

  await pressControl('Set rate');

  expect(getPathname()).toBe('/team/member-staff');
});

it('flags a waiting request in an approved week', async () => {
  const { api } = await renderLastWeek('manager');
  await pressControl('Approve 1 timesheet');
  await pressControl('Approve');

  addPunch(api.state, { ...PENDING_CLOCK_OUT, memberId: 'member-staff' });
  api.publishEvent('timesheets');
  await advanceTime(5000);

  expect(screen.getByText('Request waiting')).toBeOnTheScreen();
});

it('opens no editor from a link while a request for that day is undecided', async () => {
  await renderApp({
    role: 'manager',
    path: `/timesheets/member-server${LAST_WEEK}&sessionId=punch-3`,
    arrange({ api }) {
      arrangeLastWeek({ api });
      addPunch(api.state, { ...PENDING_CLOCK_OUT, memberId: 'member-server' });
    },
  });

  expect(await screen.findByText('From 09:00')).toBeOnTheScreen();
  expect(screen.queryByText('Edit hours')).toBeNull();
});

it("turns a member's own correction into a waiting request", async () => {
  await renderLastWeek('staff', `/my-hours${LAST_WEEK}`);

  await changeClockOut('16:00');
  await pressControl('Send request');

  expect(await screen.findByText('Time correction')).toBeOnTheScreen();
  expect(screen.getAllByText('8.00 h')).toHaveLength(2);
});

it('shares the CSV of the week on screen', async () => {
  const { api, device } = await renderLastWeek('manager');

  await pressControl('Export for payroll');
  await pressControl('One per person', 'tab');
  await pressControl('Share CSV');

  expect(api.getRequests('exportTimesheets').map(({ query }) => query)).toEqual([
    { startDate: '2027-01-04', endDate: '2027-01-10', groupBy: 'member', csvFormat: 'comma' },
  ]);
  expect(device.files.shareFile).toHaveBeenCalledTimes(1);
});

it('exports the last calendar month', async () => {
  const { api } = await renderLastWeek('manager');
  await pressControl('Export for payroll');

  await pressControl('Last month', 'radio');
  await pressControl('Share CSV');

  expect(api.getRequests('exportTimesheets')).toMatchObject([
    { query: { startDate: '2026-12-01', endDate: '2026-12-31' } },
  ]);
});

it('opens My hours offline without an earlier visit', async () => {
  const { setOnline } = await renderApp({
    role: 'staff',
    path: '/more',
    arrange({ api }) {
      const memberId = 'member-staff';
      addPunch(api.state, { memberId, type: 'in', effectiveAt: '2027-01-11T09:00Z' });
      addPunch(api.state, { memberId, type: 'out', effectiveAt: '2027-01-11T17:00Z' });
    },
  });
  await advanceTime(1000);
  await setOnline(false);

  await pressControl(/^My hours/);

  expect(await screen.findByText(/09:00 – 17:00/)).toBeOnTheScreen();
});

describe('queued punches', () => {
  const NOTICE = /^1 clocked time is pending sync and isn't counted/;

  /** Clocks in at `clockInAt`, queues a break start while offline at `now`, and opens My hours. */
  async function renderQueuedPunch(clockInAt = '2027-01-12T08:00Z', now?: string) {
    const app = await renderApp({
      role: 'staff',
      path: '/clock',
      now,
      arrange({ api }) {
        addPunch(api.state, { memberId: 'member-staff', type: 'in', effectiveAt: clockInAt });
      },
    });
    await advanceTime(1000);
    await app.setOnline(false);
    await pressControl('Start break');
    await pressControl('My hours');
    return app;
  }

  it('are reported on My hours as not counted', async () => {
    await renderQueuedPunch();

    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  });

  it('are linked from My hours', async () => {
    const { getPathname } = await renderQueuedPunch();

    await pressControl('Details');

    expect(getPathname()).toBe('/sync');
  });

  it("are reported only in the week of their work session's clock-in", async () => {
    await renderQueuedPunch('2027-01-10T22:00Z', '2027-01-11T02:00:00Z');
    expect(screen.queryByText(NOTICE)).toBeNull();

    await pressControl('Previous week');

    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  });

  it('are no longer reported once they are synced', async () => {
    const { setOnline } = await renderQueuedPunch();

    await setOnline(true);
    await advanceTime(1000);

    expect(screen.queryByText(NOTICE)).toBeNull();
  });
});
