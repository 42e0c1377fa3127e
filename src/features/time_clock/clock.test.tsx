import { act, screen } from '@testing-library/react-native';

import type { PunchType } from '@/api/generated';
import type { FakeApi } from '@dev/fakeApi/FakeApi';
import { addRequest } from '@dev/fakeApi/handlers/approvals';
import { addPunch } from '@dev/fakeApi/handlers/time_clock';
import { getMemberByRole } from '@dev/fakeApi/state';
import { doublePressButton, pressControl } from '@dev/testing/interactions';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

import * as clockDialModule from './ClockDial';
import { ClockHeroCard } from './ClockHeroCard';
import { CompactClockCard } from './CompactClockCard';
import * as punchButtonModule from './PunchButton';

function arrangePunches(...punches: [PunchType, string][]) {
  return ({ api }: { api: FakeApi }) => {
    for (const [type, time] of punches) {
      addPunch(api.state, { memberId: 'member-staff', type, effectiveAt: `2027-01-${time}:00Z` });
    }
  };
}

function renderClock(...punches: [PunchType, string][]) {
  return renderApp({ role: 'staff', path: '/clock', arrange: arrangePunches(...punches) });
}

const listSentTypes = (api: FakeApi) => api.getRequests('createPunch').map(({ body }) => body.type);

describe('Clock screen', () => {
  it('does not reopen the clock-out sheet after the member clocks out and in elsewhere', async () => {
    const { api } = await renderClock(['in', '12T06:00']);
    await pressControl('Clock Out');

    for (const punch of [
      ['out', '12T08:00'],
      ['in', '12T08:30'],
    ] as [PunchType, string][]) {
      arrangePunches(punch)({ api });
      act(() => api.publishEvent('time_clock'));
      await advanceTime(1000);
    }

    expect(screen.queryByRole('button', { name: 'Close' })).not.toBeOnTheScreen();
  });

  it('runs the timer without the breaks', async () => {
    await renderClock(['in', '12T06:00'], ['break_start', '12T07:00'], ['break_end', '12T07:30']);

    await advanceTime(5000);

    expect(screen.getByText('2:30:05')).toBeOnTheScreen();
    expect(screen.getByText('worked · 30 min break')).toBeOnTheScreen();
  });

  it('lists the clock-in of an overnight work session that ended today', async () => {
    await renderClock(['in', '11T22:00'], ['out', '12T06:00']);

    expect(await screen.findByText(/Yesterday, 22:00/)).toBeOnTheScreen();
  });

  it.each([
    ['Today', '12T01:00'],
    ['Latest times', '11T22:00'],
  ])('has the heading "%s" after a clock-in at %s', async (expectedHeading, clockInTime) => {
    await renderClock(['in', clockInTime], ['out', '12T06:00']);

    await screen.findByText('Clocked out');
    expect(screen.getByText(expectedHeading)).toBeOnTheScreen();
  });

  it.each([
    { weekStartDay: 0, expectedCount: 0 },
    { weekStartDay: 1, expectedCount: 1 },
  ])(
    'has $expectedCount notes about last week for a Monday night when weekStartDay is $weekStartDay',
    async ({ weekStartDay, expectedCount }) => {
      await renderApp({
        role: 'staff',
        path: '/clock',
        arrange({ api }) {
          api.state.venue.weekStartDay = weekStartDay;
          arrangePunches(['in', '11T22:00'], ['out', '12T06:00'])({ api });
        },
      });

      await screen.findByText('Clocked out');
      expect(screen.queryAllByText(/counts in last week/)).toHaveLength(expectedCount);
    },
  );

  it("says that the week's hours leave out the work session under way", async () => {
    await renderClock(['in', '11T09:00'], ['out', '11T17:00'], ['in', '12T08:00']);

    expect(await screen.findByText('Earlier this week: 8.00 h')).toBeOnTheScreen();
  });

  it("hides the week's hours when the week changes offline", async () => {
    const { setOnline } = await renderApp({
      role: 'staff',
      path: '/clock',
      now: '2027-01-17T23:59:00Z',
      arrange: arrangePunches(['in', '11T09:00'], ['out', '11T17:00']),
    });
    await screen.findByText('This week: 8.00 h');
    await setOnline(false);

    await advanceTime(120_000);

    expect(screen.queryByText(/This week/)).toBeNull();
  });

  it('says why a muted button does not apply, and sends nothing', async () => {
    const { api } = await renderClock(['in', '12T08:00']);

    await pressControl('Clock In');

    expect(screen.getByText('Already clocked in')).toBeOnTheScreen();
    expect(listSentTypes(api)).toEqual([]);
  });

  it('queues one punch for two taps in the same instant', async () => {
    const { api } = await renderClock();

    await doublePressButton('Clock In');

    expect(listSentTypes(api)).toEqual(['in']);
  });

  it('ends the break before it clocks out', async () => {
    const { api } = await renderClock(['in', '12T06:00'], ['break_start', '12T08:40']);

    await pressControl('Clock Out');
    await pressControl('Clock Out');

    expect(listSentTypes(api)).toEqual(['break_end', 'out']);
  });

  it('keeps an offline clock-in through a restart', async () => {
    const { setOnline, restartApp } = await renderClock();
    await setOnline(false);
    await pressControl('Clock In');

    await restartApp();

    expect(await screen.findByText('Pending sync')).toBeOnTheScreen();
    expect(screen.getByText('On shift')).toBeOnTheScreen();
  });

  it('marks an offline clock-in as synced after reconnecting', async () => {
    const { setOnline } = await renderClock();
    await setOnline(false);
    await pressControl('Clock In');

    await setOnline(true);

    expect(await screen.findByText('Synced')).toBeOnTheScreen();
  });

  it('takes a punch when the status cannot be loaded', async () => {
    const { api } = await renderApp({
      role: 'staff',
      path: '/clock',
      arrange: ({ api }) => api.injectFault('getClockStatus', { kind: 'fail' }, Infinity),
    });

    await pressControl('Clock In');

    expect(listSentTypes(api)).toEqual(['in']);
    expect(screen.getByText('On shift')).toBeOnTheScreen();
  });

  it('returns to Off when the server refuses the clock-in', async () => {
    const { api } = await renderClock();
    api.injectFault('createPunch', { kind: 'refuse', code: 'FORBIDDEN', message: 'Ask a manager' });

    await pressControl('Clock In');

    expect(screen.getByText('Ask a manager')).toBeOnTheScreen();
    expect(screen.getByText('Off')).toBeOnTheScreen();
  });

  it('holds a clock-out for a clock-in made on another device', async () => {
    const { api } = await renderClock();

    await pressControl('Clock Out');
    await pressControl('I clocked in on another device');

    expect(api.state.punches).toMatchObject([{ type: 'out', reviewStatus: 'pending' }]);
  });

  it('goes off the clock after 16 hours and asks for the missing time', async () => {
    await renderClock(['in', '11T17:00']);

    expect(await screen.findByText(/No clock-out .*yesterday, 17:00/)).toBeOnTheScreen();
    expect(screen.getByText('Off')).toBeOnTheScreen();
  });

  it('is on shift after a stored clock-in within the timeout of an open work session', async () => {
    await renderClock(['in', '11T15:00'], ['in', '12T06:00']);

    expect(await screen.findByText('On shift')).toBeOnTheScreen();
  });

  it('asks for the missing time of an open work session that another follows', async () => {
    await renderClock(['in', '11T15:00'], ['in', '12T06:00'], ['out', '12T08:00']);

    expect(await screen.findByText(/No clock-out .*yesterday, 15:00/)).toBeOnTheScreen();
  });

  it('opens the editor of the unfinished work session from Add time', async () => {
    await renderClock(['in', '11T17:00']);

    await pressControl('Add time');

    expect(await screen.findByText('Ask for a correction')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('17:00')).toBeOnTheScreen();
  });

  it('stops asking for the missing time once a correction is requested', async () => {
    const { api } = await renderClock(['in', '11T17:00']);
    await screen.findByText(/No clock-out/);

    addRequest(api.state, {
      kind: 'punch_correction',
      member: getMemberByRole(api.state, 'staff'),
      workDate: '2027-01-11',
      subjectId: 'punch-2',
      summary: 'Mon 11 Jan: clock-out 23:00',
    });
    api.publishEvent('approvals');
    await advanceTime(5000);

    expect(screen.queryByText(/No clock-out/)).toBeNull();
  });

  it('offers a handover note before the clock-out', async () => {
    const { getPathname } = await renderClock(['in', '12T06:00']);

    await pressControl('Clock Out');
    await pressControl('Leave a handover note');

    expect(getPathname()).toBe('/noticeboard/new');
    expect(screen.queryByText('Clock out?')).toBeNull();
  });
});

describe('running timer', () => {
  const spyOnDial = () => jest.spyOn(clockDialModule, 'ClockDial');
  const spyOnButton = () => jest.spyOn(punchButtonModule, 'PunchButton');

  it.each([
    ['the Clock screen', { path: '/clock' }, spyOnDial],
    ['the hero card', { component: ClockHeroCard }, spyOnButton],
    ['the compact card', { component: CompactClockCard }, spyOnButton],
  ])('re-renders only itself on %s', async (_name, target, spyOnComponent) => {
    const componentSpy = spyOnComponent();
    await renderApp({ ...target, role: 'staff', arrange: arrangePunches(['in', '12T08:00']) });
    await advanceTime(2000);
    const initialRenderCount = componentSpy.mock.calls.length;

    await advanceTime(10_000);

    expect(screen.getByText('1:00:12')).toBeOnTheScreen();
    expect(initialRenderCount).toBeGreaterThan(0);
    expect(componentSpy).toHaveBeenCalledTimes(initialRenderCount);
  });
});
