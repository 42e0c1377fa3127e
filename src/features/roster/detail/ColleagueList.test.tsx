import { screen } from '@testing-library/react-native';

import { addDayShift } from '@dev/testing/addDayShift';
import { renderApp } from '@dev/testing/renderApp';

const SUNDAY_NIGHT = { start: '2027-01-17T22:00:00Z', end: '2027-01-18T06:00:00Z' };
const MONDAY_MORNING = { start: '2027-01-18T05:00:00Z', end: '2027-01-18T13:00:00Z' };

it.each([
  ['the previous week', MONDAY_MORNING, SUNDAY_NIGHT],
  ['the next week', SUNDAY_NIGHT, MONDAY_MORNING],
  ['the same week', MONDAY_MORNING, MONDAY_MORNING],
])('lists an overlapping shift of %s once', async (_name, ownInterval, colleagueInterval) => {
  await renderApp({
    path: '/shifts/own',
    arrange({ api }) {
      addDayShift(api, '2027-01-17', { ...ownInterval, id: 'own' });
      addDayShift(api, '2027-01-17', { ...colleagueInterval, memberId: 'member-supervisor' });
    },
  });

  expect(await screen.findAllByText('Ben Hartley')).toHaveLength(1);
});
