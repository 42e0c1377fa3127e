import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler } from 'react-native';

import { addRequest } from '@dev/fakeApi/handlers/approvals';
import { addPunch } from '@dev/fakeApi/handlers/time_clock';
import { getMemberByRole } from '@dev/fakeApi/state';
import { enterText, pressControl } from '@dev/testing/interactions';
import { enterPin, renderKiosk, unlockAsAmara } from '@dev/testing/kiosk';
import { advanceTime } from '@dev/testing/renderApp';

describe('a PIN session', () => {
  it('asks again after a wrong PIN', async () => {
    await renderKiosk();
    await pressControl(/^Amara Okafor/);

    await enterPin('9999');

    expect(screen.getByText("That PIN isn't right. Try again.")).toBeOnTheScreen();
    expect(screen.getByLabelText('0 of 4 digits entered')).toBeOnTheScreen();
  });

  it("returns to the name list on Android's back button", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderKiosk();
    await pressControl(/^Amara Okafor/);
    const [, handleBackPress] = addListener.mock.lastCall ?? [];

    await act(async () => handleBackPress?.({ type: 'hardwareBackPress', timeStamp: 0 }));

    expect(await screen.findByText('Tap your name')).toBeOnTheScreen();
  });

  it('locks after 60 idle seconds', async () => {
    const { getPathname } = await renderKiosk();
    await unlockAsAmara();
    await pressControl('Procedures');

    await advanceTime(59_000);
    expect(getPathname()).toBe('/sops');
    await advanceTime(1000);

    expect(screen.getByText('Tap your name')).toBeOnTheScreen();
  });

  it('closes an edited sheet when it locks', async () => {
    await renderKiosk();
    await unlockAsAmara();
    await pressControl('Time off');
    await pressControl('Request time off');
    await enterText('Reason (optional)', 'Hospital appointment');

    await advanceTime(60_000);

    expect(screen.queryByDisplayValue('Hospital appointment')).not.toBeOnTheScreen();
  });

  it('counts the idle time from the last touch', async () => {
    await renderKiosk();
    await unlockAsAmara();

    await advanceTime(40_000);
    fireEvent(screen.getByText('Amara Okafor'), 'startShouldSetResponderCapture');
    await advanceTime(40_000);

    expect(screen.getByRole('button', { name: 'Clock In' })).toBeOnTheScreen();
  });

  it("does not offer one member's Undo to the next", async () => {
    await renderKiosk();
    await unlockAsAmara();
    await pressControl('Log waste');
    await pressControl('Chicken breast', 'radio');
    await pressControl('Spoiled', 'radio');
    await pressControl('Save waste');
    await screen.findByRole('button', { name: 'Undo' });

    await pressControl('Back to names');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

describe('staff screens under a PIN', () => {
  it("lists the member's next shifts", async () => {
    await renderKiosk();
    await unlockAsAmara();

    await pressControl('My shifts');

    expect(await screen.findByText('Tomorrow')).toBeOnTheScreen();
  });

  it('takes a request for time off', async () => {
    const { api } = await renderKiosk();
    await unlockAsAmara();

    await pressControl('Time off');
    await pressControl('Request time off');
    await pressControl('Send request');

    expect(api.state.approvalRequests).toMatchObject([
      { kind: 'time_off', memberId: 'member-staff', status: 'pending' },
    ]);
  });

  it('takes a request for a correction', async () => {
    const { api } = await renderKiosk();
    addPunch(api.state, { memberId: 'member-staff', type: 'in', effectiveAt: '2027-01-11T09:00Z' });
    await unlockAsAmara();

    await pressControl('My hours');
    await pressControl(/From 09:00/);
    await enterText('Clock out', '17:00');
    await enterText('Reason', 'Forgot to clock out');
    await pressControl('Send request');

    expect(api.state.approvalRequests).toMatchObject([
      { kind: 'punch_correction', memberId: 'member-staff', status: 'pending' },
    ]);
  });

  it('opens the timesheet from a request', async () => {
    const { api, getPathname } = await renderKiosk();
    const member = getMemberByRole(api.state, 'staff');
    addRequest(api.state, {
      kind: 'punch_correction',
      member,
      subjectId: 'punch-1',
      summary: 'Clock-out at 17:00',
      workDate: '2027-01-11',
    });
    await unlockAsAmara();

    await pressControl('Requests');
    await pressControl(/Time correction/);
    await pressControl('Open timesheet');

    expect(getPathname()).toBe('/timesheets/member-staff');
  });

  it('takes a fault report on the noticeboard', async () => {
    const { api } = await renderKiosk();
    await unlockAsAmara();

    await pressControl('Noticeboard');
    await pressControl('New post');
    await enterText("What's wrong?", 'Tap is leaking');
    await pressControl('Report fault');

    expect(api.getRequests('createPost')).toMatchObject([{ body: { kind: 'fault' } }]);
  });

  it("reads procedures with the member's PIN", async () => {
    const { api } = await renderKiosk();
    await unlockAsAmara();

    await pressControl('Procedures');

    expect(api.getRequests('listSops').at(-1)?.headers['X-Member-Id']).toBe('member-staff');
  });

  it('does not open other screens under a PIN', async () => {
    const { getPathname } = await renderKiosk();
    await unlockAsAmara();

    act(() => router.push('/departments'));
    await advanceTime(50);

    expect(getPathname()).toBe('/kiosk');
  });
});
