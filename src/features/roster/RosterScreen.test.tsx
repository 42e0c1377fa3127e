import { act, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { FakeApi } from '@dev/fakeApi/FakeApi';
import { getMemberByRole } from '@dev/fakeApi/state';
import { Refusal } from '@dev/fakeApi/types';
import { addDayShift } from '@dev/testing/addDayShift';
import { pressControl } from '@dev/testing/interactions';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

import {
  buildGridLayout,
  HEADING_HEIGHT,
  type Point,
  ROW_PADDING,
  SLOT_HEIGHT,
} from './grid/gridLayout';
import * as rowLabelModule from './grid/RowLabel';
import { buildInterval } from './shiftRules';

const WEDNESDAY_SHIFT = 'Amara Okafor, Wed 13 Jan, 09:00 – 17:00';

/** Takes indexes of the first department's member rows, which each hold one shift a day. */
function getCellCenter(rowIndex: number, dayIndex: number) {
  const { nameWidth, dayWidth } = buildGridLayout([], Dimensions.get('window').width);
  return {
    x: nameWidth + (dayIndex + 0.5) * dayWidth,
    y: HEADING_HEIGHT + (rowIndex + 0.5) * (SLOT_HEIGHT + 2 * ROW_PADDING),
  };
}

async function dragShift(start: Point, end: Point) {
  fireGestureHandler(getByGestureTestId('shift-drag'), [
    { state: State.BEGAN, ...start },
    { state: State.ACTIVE, ...start },
    { state: State.END, ...end },
  ]);
  await advanceTime(50);
}

describe('reading the roster', () => {
  afterEach(() => jest.spyOn(Dimensions, 'get').mockRestore());

  it('shows only the chosen department', async () => {
    await renderApp({ path: '/roster' });

    await pressControl('Filter by department');
    await pressControl('Front of house', 'radio');

    expect(screen.getByText('Lucía Moreno')).toBeOnTheScreen();
    expect(screen.queryByText('Amara Okafor')).toBeNull();
  });

  it.each([
    ['manager', /Add people to it under Team/],
    ['supervisor', /^Shifts appear here once/],
  ] as const)('explains an empty department to a %s', async (role, expectedMessage) => {
    await renderApp({
      role,
      path: '/roster',
      arrange({ api: { state } }) {
        const department = { id: 'department-spa', name: 'Spa', color: '#0369a1', archived: false };
        state.departments.push({ ...department, venueId: state.venue.id });
      },
    });

    await pressControl('Filter by department');
    await pressControl('Spa', 'radio');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it("keeps the half hour in a day's total", async () => {
    await renderApp({
      path: '/roster?date=2027-02-01',
      arrange: ({ api }) => addDayShift(api, '2027-02-01', { end: '2027-02-01T17:30:00Z' }),
    });

    const dayButton = await screen.findByRole('button', { name: 'Monday 1 February' });

    expect(await within(dayButton).findByText('8.5 h')).toBeOnTheScreen();
  });

  it('labels the row of open shifts in the plural on a wide grid', async () => {
    await renderApp({
      path: '/roster?date=2027-02-01',
      arrange: ({ api }) => addDayShift(api, '2027-02-01', { memberId: null }),
    });

    expect(await screen.findByText('Open shifts')).toBeOnTheScreen();
  });

  it('jumps back to today', async () => {
    await renderApp({ path: '/roster?date=2027-03-01' });

    await pressControl('Today');

    expect(screen.getByText('11 – 17 Jan')).toBeOnTheScreen();
  });

  it.each([
    [390, ['member-staff'], '94 h · £900 planned · 1 rate missing'],
    [320, ['member-staff'], '£900 planned · 1 rate missing'],
    [320, [], '94 h · £900'],
  ])(
    'fits the subtitle to width %i with missing rates %j',
    async (width, memberIdsWithoutRate, expectedSubtitle) => {
      jest.spyOn(Dimensions, 'get').mockReturnValue({ width, height: 568, scale: 2, fontScale: 1 });
      const cost = { totalCost: 900, byDay: [], memberIdsWithoutRate };

      await renderApp({
        path: '/roster',
        arrange: ({ api }) => api.setHandler('getPlannedCost', () => cost),
      });

      expect(await screen.findByText(expectedSubtitle)).toBeOnTheScreen();
    },
  );

  it('never asks for the planned cost on behalf of a supervisor', async () => {
    const { api } = await renderApp({ role: 'supervisor', path: '/roster' });

    expect(await screen.findByText('94 h · 3 people')).toBeOnTheScreen();
    expect(api.getRequests('getPlannedCost')).toEqual([]);
  });

  it('opens a shift offline from the roster cached at start', async () => {
    const { restartApp, setOnline } = await renderApp({ role: 'staff', path: '/more' });
    await advanceTime(2000);
    await setOnline(false);

    await restartApp('/roster?view=week');
    await pressControl(WEDNESDAY_SHIFT);

    expect(screen.getByText('Wednesday 13 January')).toBeOnTheScreen();
  });
});

it('shows a drag before the server replies', async () => {
  const { api } = await renderApp({ role: 'supervisor', path: '/roster' });
  api.injectFault('updateShift', { kind: 'delay', durationMs: 500 });

  await dragShift(getCellCenter(1, 2), getCellCenter(1, 5));

  expect(screen.getByLabelText('Amara Okafor, Sat 16 Jan, 09:00 – 17:00')).toBeOnTheScreen();
});

it('reverts a drag that the server refuses', async () => {
  const { api } = await renderApp({ role: 'supervisor', path: '/roster' });
  api.setHandler('updateShift', () => {
    throw new Refusal('INACTIVE_MEMBER', 'Amara Okafor is no longer on the team.');
  });

  await dragShift(getCellCenter(1, 2), getCellCenter(1, 5));

  expect(screen.getByLabelText(WEDNESDAY_SHIFT)).toBeOnTheScreen();
  expect(screen.getByText('Amara Okafor is no longer on the team.')).toBeOnTheScreen();
});

it('restores a dragged shift on Undo', async () => {
  await renderApp({ role: 'supervisor', path: '/roster' });
  await dragShift(getCellCenter(1, 2), getCellCenter(1, 5));

  await pressControl('Undo');

  expect(screen.getByLabelText(WEDNESDAY_SHIFT)).toBeOnTheScreen();
});

it('does not claim a notification for an open shift that moves to another day', async () => {
  await renderApp({
    role: 'supervisor',
    path: '/roster',
    arrange: ({ api }) => addDayShift(api, '2027-01-15', { memberId: null, status: 'published' }),
  });

  await dragShift(getCellCenter(0, 4), getCellCenter(0, 5));

  expect(screen.getByText('Shift moved')).toBeOnTheScreen();
});

it('returns from a deleted shift to the screen that opened it', async () => {
  const { getPathname } = await renderApp({ path: '/more' });
  act(() => router.push('/shifts/deleted'));

  await pressControl('Go back');

  expect(getPathname()).toBe('/more');
});

it('shows a drag that the server saved although its reply was lost', async () => {
  const { api } = await renderApp({ role: 'supervisor', path: '/roster' });
  api.injectFault('updateShift', { kind: 'loseReply' });

  await dragShift(getCellCenter(1, 2), getCellCenter(1, 5));

  expect(screen.getByLabelText('Amara Okafor, Sat 16 Jan, 09:00 – 17:00')).toBeOnTheScreen();
});

it('follows the current date past midnight after Today is pressed', async () => {
  await renderApp({ path: '/roster?view=day&date=2027-01-20', now: '2027-01-12T23:59:30Z' });
  await pressControl('Today');

  await advanceTime(60_000);

  expect(screen.getByRole('heading', { name: 'Wed 13 Jan' })).toBeOnTheScreen();
});

describe('a week of 200 members and 1,000 shifts', () => {
  const rowRenders = jest.spyOn(rowLabelModule, 'RowLabel');
  const listRenderedNames = () => [...new Set(rowRenders.mock.calls.map(([{ row }]) => row.name))];

  function addLargeTeam({ api: { state } }: { api: FakeApi }) {
    const [template] = state.shifts.splice(0);
    if (!template) throw new Error('The fake roster has no shift to copy.');
    for (let index = 0; index < 200; index += 1) {
      const id = `cook-${index}`;
      state.members.push({ ...getMemberByRole(state, 'staff'), id, displayName: `Cook${index}` });
      for (const date of [11, 12, 13, 14, 15].map((day) => `2027-01-${day}`)) {
        const interval = buildInterval(date, '09:00', '17:00', state.venue.timezone);
        state.shifts.push({ ...template, ...interval, id: `${id}-${date}`, memberId: id, date });
      }
    }
  }

  it('renders only the rows near the viewport', async () => {
    rowRenders.mockClear();

    await renderApp({ path: '/roster', arrange: addLargeTeam });

    expect(listRenderedNames()).toContain('Cook0');
    expect(listRenderedNames().length).toBeLessThan(60);
  });

  it('re-renders only the two rows that a move touches', async () => {
    await renderApp({ role: 'supervisor', path: '/roster', arrange: addLargeTeam });
    await advanceTime(1000);
    rowRenders.mockClear();

    await dragShift(getCellCenter(2, 0), getCellCenter(1, 5));
    await advanceTime(1000);

    expect(listRenderedNames().sort()).toEqual(['Amara Okafor', 'Cook0']);
  });
});
