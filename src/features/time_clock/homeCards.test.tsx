import { screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { Icon } from '@/components/Icon';
import type { FakeApi } from '@dev/fakeApi/FakeApi';
import { addPunch } from '@dev/fakeApi/handlers/time_clock';
import { pressControl } from '@dev/testing/interactions';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

import { ClockHeroCard } from './ClockHeroCard';
import { CompactClockCard } from './CompactClockCard';
import { REPEAT_GUARD_MS } from './QuickPunchButtons';

const CLOCK_IN = { memberId: 'member-staff', type: 'in' } as const;
const SHIFT = {
  id: 'shift-1',
  start: '2027-01-12T09:04:00Z',
  end: '2027-01-12T17:00:00Z',
  roleLabel: 'Sous chef',
  departmentName: 'Kitchen',
  coworkerNames: ['Ben Hartley', 'Mei Chen'],
};
const STATUS = { state: 'off' as const, punches: [], shifts: [SHIFT], weekHours: 0 };

function arrangeClockIn({ api }: { api: FakeApi }) {
  addPunch(api.state, { ...CLOCK_IN, effectiveAt: '2027-01-12T08:00:00Z' });
}

it('counts down to the next shift and names the coworkers', async () => {
  await renderApp({
    role: 'staff',
    component: ClockHeroCard,
    arrange: ({ api }) => api.setHandler('getClockStatus', () => STATUS),
  });

  expect(await screen.findByText('Next shift · in 4 min')).toBeOnTheScreen();
  expect(screen.getByText('Sous chef · Kitchen · with Ben and Mei')).toBeOnTheScreen();
});

it('shows a shift as soon as it is published', async () => {
  const { api } = await renderApp({ role: 'staff', component: ClockHeroCard });
  await advanceTime(1000);
  api.setHandler('getClockStatus', () => STATUS);

  api.publishEvent('roster');

  expect(await screen.findByText('Next shift · in 4 min')).toBeOnTheScreen();
});

it.each([
  ['hero', ClockHeroCard],
  ['compact', CompactClockCard],
])('keeps Clock Out from under a second tap on the %s card', async (_name, component) => {
  await renderApp({ role: 'staff', component });
  await pressControl('Clock In');

  await pressControl('Clocked in');

  expect(screen.getByText('Already clocked in')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Clock Out' })).toBeNull();
});

it('keeps Clock In from under a second tap on the clock-out confirmation', async () => {
  await renderApp({
    role: 'staff',
    component: CompactClockCard,
    arrange: arrangeClockIn,
  });
  await pressControl('Clock Out');

  await pressControl('Clock Out');

  expect(screen.getByRole('button', { name: 'Clocked out' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Clock In' })).toBeNull();
});

it('caches the finished work session for My hours at a clock-out', async () => {
  const { setOnline } = await renderApp({ role: 'staff', path: '/clock', arrange: arrangeClockIn });
  await pressControl('Clock Out');
  await pressControl('Clock Out');
  await advanceTime(1000);
  await setOnline(false);

  await pressControl('My hours');

  expect(await screen.findByText('08:00 – 09:00')).toBeOnTheScreen();
});

it('warns at a clock-out 2 hours after the rostered end', async () => {
  await renderApp({
    role: 'staff',
    component: ClockHeroCard,
    now: '2027-01-12T19:00:00Z',
    arrange({ api }) {
      const clockIn = addPunch(api.state, {
        ...CLOCK_IN,
        effectiveAt: SHIFT.start,
        shiftId: SHIFT.id,
      });
      api.setHandler('getClockStatus', () => ({ ...STATUS, punches: [clockIn] }));
    },
  });

  await pressControl('Clock Out');

  expect(screen.getByText(/^Your shift ended at 17:00/)).toBeOnTheScreen();
});

it('says when the hours start after a declined early clock-in', async () => {
  await renderApp({
    role: 'staff',
    component: ClockHeroCard,
    arrange: ({ api }) =>
      addPunch(api.state, { ...CLOCK_IN, effectiveAt: SHIFT.start, source: 'edit' }),
  });

  expect(await screen.findByText(/^Your hours start at 09:04/)).toBeOnTheScreen();
});

it.each([
  ['2027-01-12T09:00:00Z', 'Next shift: 09:04'],
  ['2027-01-12T09:10:00Z', 'Your shift started at 09:04'],
])('describes the shift on the compact card at %s', async (now, expectedText) => {
  await renderApp({
    now,
    component: CompactClockCard,
    arrange: ({ api }) => api.setHandler('getClockStatus', () => STATUS),
  });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('says on the compact card that the status could not be loaded', async () => {
  await renderApp({
    component: CompactClockCard,
    arrange: ({ api }) => api.injectFault('getClockStatus', { kind: 'fail' }, Infinity),
  });

  expect(await screen.findByText(/^Your latest times couldn't be loaded/)).toBeOnTheScreen();
});

it('offers Clock Out once the repeat guard has expired', async () => {
  await renderApp({ role: 'staff', component: ClockHeroCard });
  await pressControl('Clock In');

  await advanceTime(REPEAT_GUARD_MS);

  expect(screen.getByRole('button', { name: 'Clock Out' })).toBeOnTheScreen();
});

it.each([
  [1, 2],
  [1.3, 0],
])(
  'at a font scale of %d, shows %i button icons just after a punch',
  async (fontScale, expectedIconCount) => {
    jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 390, height: 844, scale: 3, fontScale });
    await renderApp({ role: 'staff', component: ClockHeroCard, arrange: arrangeClockIn });

    await pressControl('Start break');

    const icons = ['On break', 'Clock Out'].flatMap((name) =>
      within(screen.getByRole('button', { name })).UNSAFE_queryAllByType(Icon),
    );
    expect(icons).toHaveLength(expectedIconCount);
  },
);
