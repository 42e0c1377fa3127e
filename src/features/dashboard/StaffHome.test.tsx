import { screen } from '@testing-library/react-native';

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
