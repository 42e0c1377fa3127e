import { screen } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';

import type { FakeApi } from '@dev/fakeApi/FakeApi';
import { pressControl } from '@dev/testing/interactions';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

/** The supervisor offers their Wednesday shift in exchange for Amara's Thursday shift. */
function arrangeSwap(api: FakeApi, claimantId: string | null) {
  const findShift = (memberId: string, date: string) =>
    api.state.shifts.find((shift) => shift.memberId === memberId && shift.date === date)!;
  const shift = findShift('member-supervisor', '2027-01-13');
  const swapShift = findShift('member-staff', '2027-01-14');
  api.setHandler('listShiftCover', () => [{ shift, swapShift, claimantId, canClaim: !claimantId }]);
}

it('opens a swap that awaits an answer', async () => {
  const { getPathname } = await renderApp({
    role: 'staff',
    path: '/',
    arrange: ({ api }) => arrangeSwap(api, null),
  });

  await pressControl(/asks to swap/);

  expect(getPathname()).toMatch(/^\/shifts\//);
});

it('omits a swap that the member has accepted', async () => {
  await renderApp({
    role: 'staff',
    path: '/',
    arrange: ({ api }) => arrangeSwap(api, 'member-staff'),
  });

  await advanceTime(1000);

  expect(screen.queryByText(/asks to swap/)).toBeNull();
});

it('greets the member by first name', async () => {
  await renderApp({ role: 'staff', path: '/' });

  expect(await screen.findByText('Morning, Amara')).toBeOnTheScreen();
});

describe("with yesterday's checklists unfinished", () => {
  beforeEach(async () => {
    const { setOnline } = await renderApp({
      role: 'staff',
      path: '/',
      now: '2027-01-12T23:59:00Z',
    });
    await screen.findByText('Morning fridge check');
    await setOnline(false);
    await advanceTime(2 * millisecondsInMinute);
  });

  it('lists them under their own heading', () => {
    const labels = screen.getAllByText(/^(Left from yesterday|Due today|Kitchen closing)$/);

    expect(labels.map(({ props }) => props.children)).toEqual([
      'Left from yesterday',
      'Kitchen closing',
      'Due today',
      'Kitchen closing',
    ]);
  });

  it("excludes them from today's progress", () => {
    expect(screen.getByText('0 of 2 done')).toBeOnTheScreen();
  });
});

it('starts an on-demand checklist', async () => {
  const { getPathname } = await renderApp({ role: 'staff', path: '/' });

  await pressControl('Delivery check');

  expect(getPathname()).toMatch(/^\/runs\//);
});

it('opens Log waste from its shortcut', async () => {
  const { getPathname } = await renderApp({ role: 'staff', path: '/' });

  await pressControl('Log waste');

  expect(getPathname()).toBe('/waste/new');
});

it('explains that Needs attention is not for staff', async () => {
  await renderApp({ role: 'staff', path: '/attention' });

  expect(await screen.findByText("You don't have access")).toBeOnTheScreen();
});
