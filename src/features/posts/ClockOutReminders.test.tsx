import { screen } from '@testing-library/react-native';

import type { Role } from '@/api/generated';
import { addPunch } from '@dev/fakeApi/handlers/time_clock';
import { getMemberByRole } from '@dev/fakeApi/state';
import { pressControl } from '@dev/testing/interactions';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

import { ClockOutReminders } from './ClockOutReminders';

/** The shift ends at 17:00 for `staff` and at 23:00 for `supervisor`. Closing is due at 23:00. */
function renderReminders(role: Role, time: string) {
  return renderApp({
    role,
    now: `2027-01-12T${time}:00Z`,
    component: ClockOutReminders,
    arrange({ api }) {
      const { state } = api;
      const memberId = getMemberByRole(state, role).id;
      const shift = state.shifts.find(
        (candidate) => candidate.memberId === memberId && candidate.date === '2027-01-12',
      )!;
      const punch = addPunch(state, {
        memberId,
        type: 'in',
        effectiveAt: shift.start,
        shiftId: shift.id,
      });
      api.setHandler('getClockStatus', () => ({
        state: 'on_shift' as const,
        punches: [punch],
        shifts: [{ ...shift, departmentName: 'Kitchen', coworkerNames: [] }],
        weekHours: 0,
      }));
    },
  });
}

it('omits a checklist that is due in a later shift', async () => {
  await renderReminders('staff', '17:00');

  expect(await screen.findByText('1 checklist not finished')).toBeOnTheScreen();
  expect(screen.queryByText('Kitchen closing')).toBeNull();
});

it('lists a checklist that is due before the rostered end at an early clock-out', async () => {
  await renderReminders('supervisor', '17:00');

  expect(await screen.findByText('Kitchen closing')).toBeOnTheScreen();
});

it('lists a checklist that is due within an hour of a late clock-out', async () => {
  await renderReminders('staff', '22:15');

  expect(await screen.findByText('Kitchen closing')).toBeOnTheScreen();
});

it('lists a started checklist that is due in a later shift', async () => {
  await renderApp({ role: 'staff', path: '/', now: '2027-01-12T07:00:00Z' });
  await pressControl('Clock In');
  await pressControl(/Morning fridge check/);
  await pressControl('Door seals clean', 'checkbox');
  await pressControl('Back');
  await advanceTime(3000);

  await pressControl('Clock Out');

  expect(await screen.findByText('1 checklist not finished')).toBeOnTheScreen();
});
