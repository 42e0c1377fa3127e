import { act, screen } from '@testing-library/react-native';

import type { Role } from '@/api/generated';
import { buildDashboard } from '@dev/fakeApi/handlers/dashboard';
import { addPunch } from '@dev/fakeApi/handlers/time_clock';
import { pressControl } from '@dev/testing/interactions';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

function renderWithLastWeekSession(role: Role, path = '/') {
  return renderApp({
    role,
    path,
    arrange({ api: { state } }) {
      const memberId = 'member-staff';
      addPunch(state, { memberId, type: 'in', effectiveAt: '2027-01-05T09:00:00Z' });
      addPunch(state, { memberId, type: 'out', effectiveAt: '2027-01-05T17:00:00Z' });
    },
  });
}

it.each(['/', '/attention'])("opens last week's unapproved timesheets from %s", async (path) => {
  await renderWithLastWeekSession('manager', path);

  await pressControl(/1 timesheet to approve/);

  expect(await screen.findByRole('button', { name: 'Approve 1 timesheet' })).toBeOnTheScreen();
});

it('removes the reminder after the approval', async () => {
  const { getPathname } = await renderWithLastWeekSession('manager');
  await pressControl(/1 timesheet to approve/);
  await pressControl('Approve 1 timesheet');
  await pressControl('Approve');

  await pressControl('Back');
  await advanceTime(1000);

  expect(getPathname()).toBe('/');
  expect(screen.queryByText('1 timesheet to approve')).toBeNull();
});

it('keeps the reminder at a venue that uses only the clock', async () => {
  const { api } = await renderWithLastWeekSession('manager');
  const setup = {
    hasDepartments: true,
    hasTeam: true,
    hasItems: false,
    hasChecklists: false,
    hasShifts: false,
  };
  api.setHandler('getDashboard', () => buildDashboard({ setup }));

  await act(async () => api.publishEvent('time_clock'));
  await screen.findByText('No shifts yet');

  expect(await screen.findByText('1 timesheet to approve')).toBeOnTheScreen();
});

it('requests no timesheets for a supervisor', async () => {
  const { api } = await renderWithLastWeekSession('supervisor');

  await screen.findByText('Needs attention');

  expect(api.getRequests('listTimesheets')).toHaveLength(0);
});
