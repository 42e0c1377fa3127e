import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import type { TimesheetStatus } from '@/api/generated';
import { typography } from '@/theme/tokens';
import { addPunch } from '@dev/fakeApi/handlers/time_clock';
import { createTimesheetsHandlers } from '@dev/fakeApi/handlers/timesheets';
import { pickDate, pressControl } from '@dev/testing/interactions';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import {
  arrangeLastWeek,
  LAST_WEEK,
  PENDING_CLOCK_OUT,
  renderLastWeek,
  renderMemberWeek,
} from '@dev/testing/timesheets';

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

describe('with a rostered shift that was not clocked', () => {
  function renderWeekWithMissedShift(status: TimesheetStatus) {
    return renderApp({
      path: `/timesheets${LAST_WEEK}`,
      arrange({ api }) {
        arrangeLastWeek({ api });
        const { listTimesheets } = createTimesheetsHandlers(api.state);
        api.setHandler('listTimesheets', (request) =>
          listTimesheets(request)
            .filter(({ memberId }) => memberId === 'member-staff')
            .map((timesheet) => ({ ...timesheet, status, missedShiftCount: 1 })),
        );
      },
    });
  }

  it("flags the member's row", async () => {
    await renderWeekWithMissedShift('open');

    expect(await screen.findByText('1 shift not clocked')).toBeOnTheScreen();
  });

  it('warns before approval', async () => {
    await renderWeekWithMissedShift('open');

    await pressControl('Approve 1 timesheet');

    expect(screen.getByText(/^1 rostered shift wasn't clocked/)).toBeOnTheScreen();
  });

  it('does not flag an approved week', async () => {
    await renderWeekWithMissedShift('approved');

    expect(await screen.findByText('Locked')).toBeOnTheScreen();
    expect(screen.queryByText('1 shift not clocked')).toBeNull();
  });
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

it("captions a supervisor's break total with the number of shifts", async () => {
  await renderLastWeek('supervisor');

  expect(await screen.findByText('2 shifts')).toBeOnTheScreen();
});

it("opens a member's week from the action of an empty week", async () => {
  const { getPathname } = await renderApp({ path: '/timesheets?date=2026-09-14' });
  expect(await screen.findByText('No hours recorded')).toBeOnTheScreen();

  await pressControl('Add hours for someone');
  await pressControl('Amara Okafor');

  expect(getPathname()).toBe('/timesheets/member-staff');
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

it('keeps the unit and both decimals of 100 hours or more', async () => {
  await renderMemberWeek('manager', { hours: 100.5 });

  expect(await screen.findByText('100.50 h')).toBeOnTheScreen();
});

it("links a missing rate to the member's profile", async () => {
  const { getPathname } = await renderMemberWeek('manager', { flags: ['rate_missing'] });

  await pressControl('Set rate');

  expect(getPathname()).toBe('/team/member-staff');
});

it('omits the profile link from the missing rate of a removed member', async () => {
  await renderMemberWeek('manager', { memberId: 'member-removed', flags: ['rate_missing'] });
  await advanceTime(1000);

  expect(screen.getByText(/^No hourly rate/)).toBeOnTheScreen();
  expect(screen.queryByText('Set rate')).toBeNull();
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
