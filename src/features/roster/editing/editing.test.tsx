import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { TimeOffRead } from '@/api/generated';
import type { FakeApi } from '@dev/fakeApi/FakeApi';
import { FRONT_OF_HOUSE_ID, getMemberByRole, KITCHEN_ID } from '@dev/fakeApi/state';
import { addDayShift } from '@dev/testing/addDayShift';
import { enterText, pressControl } from '@dev/testing/interactions';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

it('adds one shift on several days', async () => {
  await renderApp({ path: '/roster' });

  await pressControl('Add shift: Amara Okafor, Fri 15 Jan');
  await pressControl('Saturday 16 January', 'checkbox');
  await pressControl('15:00 – 23:00', 'radio');
  await pressControl('Add 2 shifts');

  expect(screen.getByLabelText('Amara Okafor, Fri 15 Jan, 15:00 – 23:00, draft')).toBeOnTheScreen();
  expect(screen.getByText('2 draft shifts')).toBeOnTheScreen();
});

it("lets a supervisor add a shift in a member's second department", async () => {
  const { api } = await renderApp({
    role: 'supervisor',
    path: '/roster',
    arrange({ api: { state } }) {
      getMemberByRole(state, 'staff').departmentIds = [FRONT_OF_HOUSE_ID, KITCHEN_ID];
    },
  });

  await pressControl('Add shift: Amara Okafor, Fri 15 Jan');
  await pressControl('Add shift');

  expect(api.getRequests('createShifts')).toMatchObject([
    { body: { shifts: [{ departmentId: KITCHEN_ID }] } },
  ]);
});

it("defaults to a member's second department when the first is archived", async () => {
  const { api } = await renderApp({
    path: '/roster',
    arrange({ api: { state } }) {
      state.departments.push({
        id: 'bar',
        venueId: state.venue.id,
        name: 'Bar',
        color: '#0ea5e9',
        archived: true,
      });
      getMemberByRole(state, 'staff').departmentIds = ['bar', FRONT_OF_HOUSE_ID];
    },
  });

  await pressControl('Add shift: Amara Okafor, Fri 15 Jan');
  await pressControl('Add shift');

  expect(api.getRequests('createShifts')).toMatchObject([
    { body: { shifts: [{ departmentId: FRONT_OF_HOUSE_ID }] } },
  ]);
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

describe('a draft with a short rest', () => {
  function addShortRest({ api }: { api: FakeApi }) {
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
  }

  it('shows the warning before publishing', async () => {
    await renderApp({ path: '/roster', arrange: addShortRest });

    await pressControl('Publish');

    expect(screen.getByText('Gets only 8 h of rest before 09:00 on Fri 15 Jan')).toBeOnTheScreen();
  });

  it('is published despite the warning', async () => {
    const { api } = await renderApp({ path: '/roster', arrange: addShortRest });
    await pressControl('Publish');

    await pressControl('Publish 1 shift');

    expect(api.state.shifts.at(-1)?.status).toBe('published');
  });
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

  expect(screen.getByText('1 thing to check')).toBeOnTheScreen();
  expect(screen.getByText(/^Due Wed 13 Jan at 21:00 and 2 more times/)).toBeOnTheScreen();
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

it('moves a shift to another member without dragging', async () => {
  const { api } = await renderApp({ path: '/roster' });

  await pressControl('Amara Okafor, Wed 13 Jan, 09:00 – 17:00');
  await pressControl('Edit or move');
  await pressControl(/^Who/);
  await pressControl('Marcus Reid');
  await pressControl('Save shift');

  expect(api.getRequests('updateShift')[0]?.body).toEqual({
    memberId: 'member-manager',
    departmentId: FRONT_OF_HOUSE_ID,
  });
});

it('sends both times of a shift when one is edited', async () => {
  const { api } = await renderApp({ path: '/roster' });
  await pressControl('Amara Okafor, Wed 13 Jan, 09:00 – 17:00');
  await pressControl('Edit or move');
  await enterText('End', '18:00');

  await pressControl('Save shift');

  expect(api.getRequests('updateShift')[0]?.body).toEqual({
    start: '2027-01-13T09:00:00.000Z',
    end: '2027-01-13T18:00:00.000Z',
  });
});

it('names the archived department of the shift being edited', async () => {
  await renderApp({
    path: '/roster',
    arrange({ api: { state } }) {
      for (const department of state.departments)
        department.archived = department.id === KITCHEN_ID;
    },
  });
  await pressControl('Amara Okafor, Wed 13 Jan, 09:00 – 17:00');

  await pressControl('Edit or move');

  expect(screen.getByLabelText('Department')).toHaveAccessibilityValue({ text: 'Kitchen' });
});

it('warns of time off only once a shift runs past midnight into it', async () => {
  const mondayOff: TimeOffRead = {
    id: 'time-off-1',
    memberId: 'member-staff',
    startDate: '2027-01-18',
    endDate: '2027-01-18',
    reviewStatus: 'approved',
    note: '',
    decisionNote: '',
  };
  await renderApp({
    path: '/roster',
    arrange: ({ api }) =>
      api.setHandler('listTimeOff', ({ query }) =>
        query.endDate >= mondayOff.startDate ? [mondayOff] : [],
      ),
  });
  await pressControl('Add shift: Amara Okafor, Sun 17 Jan');
  await enterText('Start', '22:00');
  await enterText('End', '00:00');
  expect(screen.queryByText(/Has time off/)).not.toBeOnTheScreen();

  await enterText('End', '06:00');

  expect(await screen.findByText('Mon 18 Jan: Has time off')).toBeOnTheScreen();
});

it('does not offer to keep a shift whose cancellation is in progress', async () => {
  const { api } = await renderApp({ path: '/roster' });
  api.injectFault('cancelShift', { kind: 'delay', durationMs: 5000 });
  await pressControl('Amara Okafor, Wed 13 Jan, 09:00 – 17:00');
  await pressControl('Cancel shift');
  const dialog = within(screen.getByLabelText('Cancel this shift?'));

  fireEvent.press(dialog.getByRole('button', { name: 'Cancel shift' }));
  await advanceTime(1000);

  expect(dialog.getByRole('button', { name: 'Keep it' })).toBeDisabled();
});

it('keeps a sheet open while its save is in progress', async () => {
  const { api } = await renderApp({ path: '/roster' });
  api.injectFault('createShifts', { kind: 'delay', durationMs: 5000 });
  await pressControl('Add shift: Amara Okafor, Fri 15 Jan');
  await pressControl('Add shift');

  await pressControl('Close');

  expect(screen.getByLabelText('Note (optional)')).toBeOnTheScreen();
});

it('keeps a reassignment that arrives while the shift is being edited', async () => {
  const { api } = await renderApp({ path: '/roster' });
  const shift = addDayShift(api, '2027-01-15');
  act(() => router.push(`/shifts/${shift.id}`));
  await pressControl('Edit or move');
  await enterText('Note (optional)', 'Delivery at ten');
  shift.memberId = 'member-server';
  act(() => api.publishEvent('roster'));

  await pressControl('Save shift');

  expect(shift).toMatchObject({ memberId: 'member-server', note: 'Delivery at ten' });
});

it("closes the confirmation to delete a week's drafts when the next week begins", async () => {
  await renderApp({
    path: '/roster',
    now: '2027-01-17T23:59:30Z',
    arrange: ({ api }) => ['2027-01-17', '2027-01-18'].map((date) => addDayShift(api, date)),
  });
  await pressControl('More actions');
  await pressControl(/^Delete drafts/);

  await advanceTime(60_000);

  expect(screen.queryByText(/Published shifts stay as they are/)).not.toBeOnTheScreen();
});

it('names the week whose drafts are deleted from the Day view', async () => {
  await renderApp({
    path: '/roster?view=day&date=2027-01-15',
    arrange: ({ api }) => ['2027-01-15', '2027-01-16'].map((date) => addDayShift(api, date)),
  });
  await pressControl('More actions');

  await pressControl(/^Delete drafts/);

  expect(screen.getByText(/the whole week, 11\s–\s17 Jan/)).toBeOnTheScreen();
});

it('names the deactivated member of the shift being edited', async () => {
  await renderApp({
    path: '/roster',
    arrange({ api: { state } }) {
      getMemberByRole(state, 'staff').active = false;
    },
  });
  await pressControl('Amara Okafor, Wed 13 Jan, 09:00 – 17:00');

  await pressControl('Edit or move');

  expect(screen.getByLabelText('Who')).toHaveAccessibilityValue({ text: /^Amara Okafor/ });
});

it("does not offer a supervisor Add shift on another department's day", async () => {
  await renderApp({ role: 'supervisor', path: '/roster?view=day' });

  await pressControl('Filter by department');
  await pressControl('Front of house', 'radio');

  expect(screen.queryByRole('button', { name: 'Add shift' })).not.toBeOnTheScreen();
});

it("offers Add shift when last week has none of the supervisor's shifts to copy", async () => {
  await renderApp({
    role: 'supervisor',
    path: '/roster?date=2027-02-08',
    arrange: ({ api }) =>
      addDayShift(api, '2027-02-01', { departmentId: FRONT_OF_HOUSE_ID, status: 'published' }),
  });

  expect(await screen.findByRole('button', { name: 'Add shift' })).toBeOnTheScreen();
});

it('does not suggest dragging in a view without the grid', async () => {
  await renderApp({ path: '/roster?view=day' });

  await pressControl('More actions');

  expect(screen.queryByText(/drag it/)).not.toBeOnTheScreen();
});
