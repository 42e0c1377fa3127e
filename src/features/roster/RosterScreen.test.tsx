import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { ShiftRead } from '@/api/generated';
import type { FakeApi } from '@dev/fakeApi/FakeApi';
import { addShift } from '@dev/fakeApi/handlers/roster';
import { getMemberByRole, KITCHEN_ID } from '@dev/fakeApi/state';
import { Refusal } from '@dev/fakeApi/types';
import { enterText, pressControl } from '@dev/testing/interactions';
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

function addDayShift({ state }: FakeApi, date: string, fields: Partial<ShiftRead> = {}) {
  const interval = buildInterval(date, '09:00', '17:00', state.venue.timezone);
  return addShift(state, {
    memberId: 'member-staff',
    departmentId: KITCHEN_ID,
    ...interval,
    ...fields,
  });
}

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

describe('building the roster', () => {
  it('adds one shift on several days', async () => {
    await renderApp({ path: '/roster' });

    await pressControl('Add shift: Amara Okafor, Fri 15 Jan');
    await pressControl('Saturday 16 January', 'checkbox');
    await pressControl('15:00 – 23:00', 'radio');
    await pressControl('Add 2 shifts');

    expect(
      screen.getByLabelText('Amara Okafor, Fri 15 Jan, 15:00 – 23:00, draft'),
    ).toBeOnTheScreen();
    expect(screen.getByText('2 draft shifts')).toBeOnTheScreen();
  });

  it('keeps the form and shows the reason when the server refuses a shift', async () => {
    await renderApp({ path: '/roster' });

    await pressControl('Add shift: Amara Okafor, Fri 15 Jan');
    await pressControl('Thursday 14 January', 'checkbox');
    await enterText('Note (optional)', 'Delivery at ten');
    await pressControl('Add 2 shifts');

    expect(screen.getByText('They already have a shift at that time.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Delivery at ten')).toBeOnTheScreen();
  });

  it('publishes despite a warning', async () => {
    const { api } = await renderApp({
      path: '/roster',
      arrange({ api }) {
        const { id, start, memberId, departmentId } = addDayShift(api, '2027-01-15');
        api.setHandler('listRosterWarnings', () => [
          {
            kind: 'short_rest' as const,
            at: start,
            shiftId: id,
            memberId,
            departmentId,
            hours: 8,
            checklistName: null,
          },
        ]);
      },
    });

    await pressControl('Publish');
    expect(screen.getByText('Gets only 8 h of rest before 09:00 on Fri 15 Jan')).toBeOnTheScreen();
    await pressControl('Publish 1 shift');

    expect(api.state.shifts.at(-1)?.status).toBe('published');
  });

  it('shows one warning for a checklist that is unstaffed several times', async () => {
    await renderApp({
      path: '/roster',
      arrange({ api }) {
        const { departmentId } = addDayShift(api, '2027-01-15');
        api.setHandler('listRosterWarnings', () =>
          ['13', '14', '15'].map((day) => ({
            kind: 'unstaffed_checklist' as const,
            at: `2027-01-${day}T21:00:00Z`,
            shiftId: null,
            memberId: null,
            departmentId,
            hours: null,
            checklistName: 'Closing',
          })),
        );
      },
    });

    await pressControl('Publish');

    expect(screen.getByText('1 thing to check')).toBeTruthy();
    expect(screen.getByText(/^Due Wed 13 Jan at 21:00 and 2 more times/)).toBeTruthy();
  });

  it('reports the shifts that a copy skipped', async () => {
    await renderApp({
      path: '/roster?date=2027-01-18',
      arrange: ({ api }) => addDayShift(api, '2027-01-18'),
    });

    await pressControl('More actions');
    await pressControl(/^Copy last week/);

    expect(screen.getByText('11 shifts copied')).toBeOnTheScreen();
    expect(screen.getByText(/Already has another shift then/)).toBeOnTheScreen();
  });

  it('shows a drag at once and takes it back when the server refuses it', async () => {
    const { api } = await renderApp({ role: 'supervisor', path: '/roster' });
    api.setHandler('updateShift', () => {
      throw new Refusal('INACTIVE_MEMBER', 'Amara Okafor is no longer on the team.');
    });
    api.injectFault('updateShift', { kind: 'delay', durationMs: 500 });

    await dragShift(getCellCenter(1, 2), getCellCenter(1, 5));
    expect(screen.getByLabelText('Amara Okafor, Sat 16 Jan, 09:00 – 17:00')).toBeOnTheScreen();
    await advanceTime(500);

    expect(screen.getByLabelText(WEDNESDAY_SHIFT)).toBeOnTheScreen();
    expect(screen.getByText('Amara Okafor is no longer on the team.')).toBeOnTheScreen();
  });

  it('moves a shift to another member without dragging', async () => {
    const { api } = await renderApp({ path: '/roster' });

    await pressControl(WEDNESDAY_SHIFT);
    await pressControl('Edit or move');
    await pressControl(/^Who/);
    await pressControl('Marcus Reid');
    await pressControl('Save shift');

    expect(api.getRequests('updateShift')[0]?.body).toMatchObject({
      memberId: 'member-manager',
      start: '2027-01-13T09:00:00.000Z',
    });
  });
});

describe('reading the roster', () => {
  afterEach(() => jest.spyOn(Dimensions, 'get').mockRestore());

  it('shows only the chosen department', async () => {
    await renderApp({ path: '/roster' });

    await pressControl('Filter by department');
    await pressControl('Front of house', 'radio');

    expect(screen.getByText('Lucía Moreno')).toBeOnTheScreen();
    expect(screen.queryByText('Amara Okafor')).toBeNull();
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

describe('cover and absences', () => {
  it('claims an open shift', async () => {
    await renderApp({
      role: 'staff',
      path: '/roster',
      arrange: ({ api }) => addDayShift(api, '2027-01-16', { memberId: null, status: 'published' }),
    });

    await pressControl(/Open shift/);
    await pressControl('Claim this shift');

    expect(screen.getByRole('button', { name: 'Withdraw request' })).toBeOnTheScreen();
  });

  it('offers a shift and takes the offer back', async () => {
    await renderApp({ role: 'staff', path: '/roster?view=week' });
    await pressControl(WEDNESDAY_SHIFT);

    await pressControl('Offer shift');
    await pressControl('Take back offer');

    expect(screen.getByRole('button', { name: 'Offer shift' })).toBeOnTheScreen();
  });

  it('requests time off', async () => {
    await renderApp({ role: 'staff', path: '/time-off' });

    await pressControl('Request time off');
    await pressControl('Send request');

    expect(screen.getByText('13 Jan')).toBeOnTheScreen();
    expect(screen.getByText('Waiting')).toBeOnTheScreen();
  });

  it('saves weekly unavailability', async () => {
    await renderApp({ role: 'staff', path: '/time-off' });

    await pressControl('My availability', 'tab');
    await pressControl(/Monday/);
    await pressControl("I can't work between…", 'radio');
    await enterText('Until', '1300');
    await pressControl('Save');

    expect(screen.getByText('Not available 09:00 – 13:00')).toBeOnTheScreen();
  });
});
