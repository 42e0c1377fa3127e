import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { FakeApi } from '@dev/fakeApi/FakeApi';
import { getMemberByRole } from '@dev/fakeApi/state';
import { Refusal } from '@dev/fakeApi/types';
import { addDayShift } from '@dev/testing/addDayShift';
import { pressControl } from '@dev/testing/interactions';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

function refuseRequest(): never {
  throw new Refusal('UNAVAILABLE', 'Try later', 400);
}

describe('My shifts when the next week fails to load', () => {
  function refuseNextWeek(api: FakeApi) {
    api.setHandler('listShifts', ({ query }) =>
      query.startDate === '2027-01-18' ? refuseRequest() : api.state.shifts,
    );
  }

  it('shows the failure instead of "No shifts for you yet"', async () => {
    await renderApp({
      role: 'staff',
      path: '/roster',
      arrange({ api }) {
        api.state.shifts.length = 0;
        refuseNextWeek(api);
      },
    });

    expect(await screen.findByText('Try later')).toBeOnTheScreen();
    expect(screen.queryByText('No shifts for you yet')).not.toBeOnTheScreen();
  });

  it("names the missing week under this week's shifts", async () => {
    await renderApp({ role: 'staff', path: '/roster', arrange: ({ api }) => refuseNextWeek(api) });

    expect(await screen.findByText(/^Your shifts for 18\s–\s24 Jan/)).toBeOnTheScreen();
  });
});

describe('the swap sheet when the next week fails to load', () => {
  /** Ben Hartley has the only candidate in the shift's week, and Ada Byrne one in the next. */
  async function openSwapSheet() {
    const { api } = await renderApp({
      role: 'staff',
      path: '/shifts/own',
      arrange({ api }) {
        const colleague = { id: 'member-cook', userId: 'user-cook', displayName: 'Ada Byrne' };
        api.state.members.splice(2, 0, { ...getMemberByRole(api.state, 'staff'), ...colleague });
        addDayShift(api, '2027-01-20', { id: 'own', status: 'published' });
        addDayShift(api, '2027-01-21', { memberId: 'member-supervisor', status: 'published' });
        addDayShift(api, '2027-01-26', { memberId: colleague.id, status: 'published' });
      },
    });
    await advanceTime(5000);
    api.injectFault('listShifts', { kind: 'fail' }, 2);
    await pressControl('Swap');
    await advanceTime(5000);
  }

  it("names the missing week under this week's candidates", async () => {
    await openSwapSheet();

    expect(screen.getByText(/^Shifts for 25\s–\s31 Jan/)).toBeOnTheScreen();
  });

  it("lists the next week's candidates after Retry", async () => {
    await openSwapSheet();

    await pressControl('Retry');

    expect(screen.getByRole('radio', { name: /Tue 26 Jan/ })).toBeOnTheScreen();
  });

  it('keeps the selected shift after Retry', async () => {
    await openSwapSheet();
    await pressControl(/Thu 21 Jan/, 'radio');

    await pressControl('Retry');

    expect(screen.getByRole('radio', { name: /Thu 21 Jan/ })).toBeChecked();
  });
});

describe("the roster's Retry after an outage", () => {
  async function retryAfterOutage() {
    const { api } = await renderApp({ path: '/roster' });
    await advanceTime(5000);
    addDayShift(api, '2027-02-01');
    for (const operation of ['listShifts', 'listTimeOff', 'getPlannedCost'] as const) {
      api.injectFault(operation, { kind: 'fail' }, 2);
    }
    act(() => router.setParams({ date: '2027-02-01' }));
    await advanceTime(5000);
    await pressControl('Retry');
    await screen.findByText('1 draft shift');
  }

  it('refetches the absences', async () => {
    await retryAfterOutage();

    expect(screen.queryByText(/^Time off and availability couldn't/)).not.toBeOnTheScreen();
  });

  it('refetches the planned cost', async () => {
    await retryAfterOutage();

    expect(screen.getByText(/£1,316/)).toBeOnTheScreen();
  });
});

it('opens a shift offline with its latest cached times', async () => {
  const { api, setOnline } = await renderApp({ role: 'staff', path: '/roster?view=week' });
  const shift = addDayShift(api, '2027-01-15', { status: 'published' });
  act(() => router.push(`/shifts/${shift.id}`));
  await pressControl('Back');
  shift.start = '2027-01-15T07:00:00Z';
  act(() => api.publishEvent('roster'));
  await advanceTime(1000);
  await setOnline(false);

  await pressControl('Amara Okafor, Fri 15 Jan, 07:00 – 17:00');

  expect(screen.getByText('07:00 – 17:00')).toBeOnTheScreen();
});

it('offers the claim of an open shift after a failed load of its cover is retried', async () => {
  await renderApp({
    role: 'staff',
    path: '/shifts/open',
    arrange({ api }) {
      addDayShift(api, '2027-01-16', { id: 'open', memberId: null, status: 'published' });
      api.injectFault('listShiftCover', { kind: 'fail' }, 2);
    },
  });
  await advanceTime(5000);

  await pressControl('Retry');

  expect(screen.getByRole('button', { name: 'Claim this shift' })).toBeOnTheScreen();
});

it('shows a cancellation that the server saved although its reply was lost', async () => {
  const { api } = await renderApp({ path: '/roster' });
  api.injectFault('cancelShift', { kind: 'loseReply' });
  await pressControl('Amara Okafor, Wed 13 Jan, 09:00 – 17:00');
  await pressControl('Cancel shift');
  const dialog = within(screen.getByLabelText('Cancel this shift?'));

  fireEvent.press(dialog.getByRole('button', { name: 'Cancel shift' }));

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

it('does not report "0 shifts published" when a publication is retried', async () => {
  const { api } = await renderApp({
    path: '/roster',
    arrange: ({ api }) => addDayShift(api, '2027-01-15'),
  });
  api.injectFault('publishShifts', { kind: 'loseReply' });
  await pressControl('Publish');
  api.injectFault('listShifts', { kind: 'timeout' });
  await pressControl('Publish 1 shift');

  await pressControl('Publish 1 shift');

  expect(screen.getByText('No drafts are left to publish')).toBeOnTheScreen();
});

it('does not offer "Publish 0 shifts" after a lost reply', async () => {
  const { api } = await renderApp({
    path: '/roster',
    arrange: ({ api }) => addDayShift(api, '2027-01-15'),
  });
  api.injectFault('publishShifts', { kind: 'loseReply' });
  await pressControl('Publish');

  await pressControl('Publish 1 shift');

  expect(await screen.findByText('No drafts are left to publish')).toBeOnTheScreen();
});

it('does not offer to publish from a copy report that arrives on another week', async () => {
  const { api } = await renderApp({
    path: '/roster?date=2027-01-18',
    arrange: ({ api }) => addDayShift(api, '2027-01-18'),
  });
  api.injectFault('copyWeek', { kind: 'delay', durationMs: 5000 });
  await pressControl('More actions');
  await pressControl(/^Copy last week/);
  await pressControl('Next week');

  await advanceTime(5000);

  expect(screen.getByText('11 shifts copied')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Publish' })).not.toBeOnTheScreen();
});
