import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState } from 'react-native';

import { addRequest } from '@dev/fakeApi/handlers/approvals';
import { addPunch } from '@dev/fakeApi/handlers/time_clock';
import { getMemberByRole } from '@dev/fakeApi/state';
import { addDayShift } from '@dev/testing/addDayShift';
import { enterText, mockBackButton, pressControl } from '@dev/testing/interactions';
import { enterPin, renderKiosk, unlockAsAmara } from '@dev/testing/kiosk';
import { advanceTime } from '@dev/testing/renderApp';

const WRONG_PIN_REFUSAL = {
  kind: 'refuse',
  status: 403,
  code: 'WRONG_PIN',
  message: 'Wrong PIN',
} as const;

describe('a PIN session', () => {
  it('asks again after a wrong PIN', async () => {
    await renderKiosk();
    await pressControl(/^Amara Okafor/);

    await enterPin('9999');

    expect(screen.getByText("That PIN isn't right. Try again.")).toBeOnTheScreen();
    expect(screen.getByLabelText('0 of 4 digits entered')).toBeOnTheScreen();
  });

  it("returns to the name list on Android's back button", async () => {
    const pressBackButton = mockBackButton();
    await renderKiosk();
    await pressControl(/^Amara Okafor/);

    await pressBackButton();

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

  it('counts the time that the device was asleep as idle time', async () => {
    await renderKiosk();
    const { mock } = jest.mocked(AppState.addEventListener).mockClear();
    await unlockAsAmara();

    // Moves the date without running the timers.
    jest.setSystemTime(Date.now() + 60_000);
    act(() => mock.calls.forEach(([_eventName, listener]) => listener('active')));
    await advanceTime(50);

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

  it('ends when a manager changes its PIN', async () => {
    const { api } = await renderKiosk();
    await unlockAsAmara();
    api.injectFault('getClockStatus', WRONG_PIN_REFUSAL);

    act(() => api.publishEvent('team'));
    await advanceTime(1000);

    expect(screen.getByText('Tap your name')).toBeOnTheScreen();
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

describe('the PIN session bar', () => {
  async function openEditedFaultReport() {
    await renderKiosk();
    await unlockAsAmara();
    await pressControl('Noticeboard');
    await pressControl('New post');
    await enterText("What's wrong?", 'Tap is leaking');
  }

  it('names the member on a staff screen', async () => {
    await renderKiosk();
    await unlockAsAmara();

    await pressControl('My hours');

    expect(screen.getByText('Amara Okafor')).toBeOnTheScreen();
  });

  it('names the member above a sheet', async () => {
    await renderKiosk();
    await unlockAsAmara();
    await pressControl('Time off');
    await pressControl('My availability', 'tab');

    await pressControl(/Monday/);

    const sheet = screen.getByLabelText('Every Monday');
    expect(within(sheet).getByText('Amara Okafor')).toBeOnTheScreen();
  });

  it('ends the PIN session with one tap', async () => {
    await renderKiosk();
    await unlockAsAmara();
    await pressControl('Requests');

    await pressControl('Back to names');

    expect(screen.getByText('Tap your name')).toBeOnTheScreen();
  });

  it('asks before it discards an edited form', async () => {
    await openEditedFaultReport();

    await pressControl('Back to names');

    expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });

  it('closes its discard dialog at the idle timeout', async () => {
    await openEditedFaultReport();
    await pressControl('Back to names');

    await advanceTime(60_000);

    expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
  });
});

describe('staff screens under a PIN', () => {
  it("lists the member's next shifts", async () => {
    await renderKiosk();
    await unlockAsAmara();

    await pressControl('My shifts');

    expect(await screen.findByText('Tomorrow')).toBeOnTheScreen();
  });

  it('marks a shift that a colleague asks to swap', async () => {
    const { api } = await renderKiosk();
    const shift = addDayShift(api, '2027-01-17', { memberId: 'member-supervisor' });
    const swapShift = addDayShift(api, '2027-01-16', {
      memberId: 'member-staff',
      status: 'published',
    });
    api.setHandler('listShiftCover', () => [
      { shift, swapShift, claimantId: null, canClaim: true },
    ]);
    await unlockAsAmara();

    await pressControl('My shifts');

    expect(await screen.findByText('Swap proposed')).toBeOnTheScreen();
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
