import { act, screen } from '@testing-library/react-native';

import { addPunch } from '@dev/fakeApi/handlers/time_clock';
import { enterText, pressControl } from '@dev/testing/interactions';
import { renderApp } from '@dev/testing/renderApp';
import {
  arrangeLastWeek,
  LAST_WEEK,
  MEMBER_PATH,
  PENDING_CLOCK_OUT,
  renderLastWeek,
  renderMemberWeek,
} from '@dev/testing/timesheets';

async function changeClockOut(time: string) {
  await pressControl(/09:00 – 17:00/);
  await enterText('Clock out', time);
  await enterText('Reason', 'Left early');
}

it('saves a correction and shows it in the history', async () => {
  await renderLastWeek('manager', MEMBER_PATH);

  await changeClockOut('16:00');
  await pressControl('Save');

  expect(await screen.findByText('Clock-out: 17:00 → 16:00')).toBeOnTheScreen();
  expect(screen.getAllByText('7.00 h')).toHaveLength(2);
});

it('names both days in the history of a punch that moved to another date', async () => {
  const { api } = await renderLastWeek('manager', MEMBER_PATH);
  addPunch(api.state, {
    memberId: 'member-staff',
    type: 'in',
    source: 'edit',
    effectiveAt: '2027-01-06T09:00Z',
    replacedPunchId: api.state.punches[0]?.id,
  });

  await act(async () => api.publishEvent('timesheets'));

  expect(await screen.findByText('Clock-in: Mon 09:00 → Wed 09:00')).toBeOnTheScreen();
});

it('names both dates in the history of a punch that moved from another week', async () => {
  const { api } = await renderLastWeek('manager', MEMBER_PATH);
  const clockIn = { memberId: 'member-staff', type: 'in' } as const;
  const original = addPunch(api.state, { ...clockIn, effectiveAt: '2026-12-30T09:00Z' });
  addPunch(api.state, {
    ...clockIn,
    source: 'edit',
    effectiveAt: '2027-01-06T09:00Z',
    replacedPunchId: original.id,
  });

  await act(async () => api.publishEvent('timesheets'));

  expect(await screen.findByText('Clock-in: Wed 30 Dec 09:00 → Wed 6 Jan 09:00')).toBeOnTheScreen();
});

it('names the requester of an approved correction as such', async () => {
  const { api } = await renderLastWeek('manager', MEMBER_PATH);
  const edit = { source: 'edit', editedBy: 'member-staff', reviewStatus: 'approved' } as const;
  addPunch(api.state, { ...PENDING_CLOCK_OUT, ...edit, memberId: 'member-staff' });

  await act(async () => api.publishEvent('timesheets'));

  expect(await screen.findByText(/^Asked by Amara Okafor/)).toBeOnTheScreen();
});

it('needs a reason before it removes hours', async () => {
  await renderLastWeek('manager', MEMBER_PATH);

  await pressControl(/09:00 – 17:00/);
  await pressControl('Remove these hours');

  expect(screen.getByText('Say why the times are changing')).toBeOnTheScreen();
  expect(screen.queryByText('Remove these hours?')).toBeNull();
});

it('clears the error of the clock-out once the clock-in resolves it', async () => {
  await renderLastWeek('manager', MEMBER_PATH);
  await changeClockOut('08:00');
  await pressControl('Save');
  await screen.findByText('Check the order of the times');

  await enterText('Clock in', '06:00');

  expect(screen.queryByText('Check the order of the times')).toBeNull();
});

it('asks for a changed time before it saves', async () => {
  await renderLastWeek('manager', MEMBER_PATH);
  await changeClockOut('17:00');

  await pressControl('Save');

  expect(screen.getByText('Change a time first.')).toBeOnTheScreen();
});

it('keeps what was typed when a correction is refused', async () => {
  const { api } = await renderLastWeek('manager', MEMBER_PATH);
  api.injectFault('correctPunches', { kind: 'refuse', code: 'PUNCH_CHANGED', message: 'Changed' });

  await changeClockOut('16:00');
  await pressControl('Save');

  expect(screen.getByText('Changed')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Left early')).toBeOnTheScreen();
});

it('repeats the id of a correction after a lost reply', async () => {
  const { api } = await renderLastWeek('manager', MEMBER_PATH);
  api.injectFault('correctPunches', { kind: 'loseReply' });
  await changeClockOut('16:00');

  await pressControl('Save');
  await pressControl('Save');

  const [firstBody, retryBody] = api.getRequests('correctPunches').map(({ body }) => body);
  expect(retryBody).toEqual({ ...firstBody, id: expect.any(String) });
});

it('opens no editor in an approved week', async () => {
  await renderMemberWeek('manager', { status: 'approved' });

  await pressControl(/09:00 – 17:00/);

  expect(screen.getByText(/needs to reopen it first/)).toBeOnTheScreen();
  expect(screen.queryByText('Edit hours')).toBeNull();
});

it('opens the editor again once the week is reopened', async () => {
  await renderLastWeek('manager', MEMBER_PATH);
  await pressControl('Approve week');
  await pressControl('Approve');

  await pressControl('Reopen week');
  await pressControl('Reopen');
  await pressControl(/09:00 – 17:00/);

  expect(screen.getByText('Edit hours')).toBeOnTheScreen();
});

it('hides the correction hint from a member in an approved week', async () => {
  await renderMemberWeek('staff', { status: 'approved' });

  expect(await screen.findByText('This week is approved and locked.')).toBeOnTheScreen();
  expect(screen.queryByText(/ask for a correction/)).toBeNull();
});

it('opens no editor from a link while a request for that day is undecided', async () => {
  await renderApp({
    role: 'manager',
    path: `/timesheets/member-server${LAST_WEEK}&sessionId=punch-3`,
    arrange({ api }) {
      arrangeLastWeek({ api });
      addPunch(api.state, { ...PENDING_CLOCK_OUT, memberId: 'member-server' });
    },
  });

  expect(await screen.findByText('From 09:00')).toBeOnTheScreen();
  expect(screen.queryByText('Edit hours')).toBeNull();
});

it("turns a member's own correction into a waiting request", async () => {
  await renderLastWeek('staff', `/my-hours${LAST_WEEK}`);

  await changeClockOut('16:00');
  await pressControl('Send request');

  expect(await screen.findByText('Time correction')).toBeOnTheScreen();
  expect(screen.getAllByText('8.00 h')).toHaveLength(2);
});
