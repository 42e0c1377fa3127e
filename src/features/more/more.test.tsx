import { screen } from '@testing-library/react-native';

import { addRequest } from '@dev/fakeApi/handlers/approvals';
import { getMemberByRole } from '@dev/fakeApi/state';
import { renderApp } from '@dev/testing/renderApp';

import { listModules } from './modules';

it.each([
  [
    'staff',
    ['myHours', 'team', 'logWaste', 'procedures', 'noticeboard', 'requests', 'timeOff', 'settings'],
  ],
  [
    'supervisor',
    ['timesheets', 'myHours', 'team', 'wastage', 'noticeboard', 'requests', 'timeOff', 'settings'],
  ],
] as const)('lists the modules of the %s role', (role, expectedNames) => {
  expect(listModules(role).map(({ name }) => name)).toEqual(expectedNames);
});

it('includes the count of undecided requests in the accessible name of their card', async () => {
  await renderApp({
    path: '/more',
    arrange({ api: { state } }) {
      const member = getMemberByRole(state, 'staff');
      addRequest(state, { kind: 'time_off', member, subjectId: 'subject-1', summary: '2 days' });
    },
  });

  expect(await screen.findByRole('button', { name: 'Requests, 1 waiting' })).toBeOnTheScreen();
});
