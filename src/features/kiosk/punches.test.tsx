import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildPost } from '@dev/fakeApi/handlers/posts';
import { addPunch } from '@dev/fakeApi/handlers/time_clock';
import { enterText, pressControl } from '@dev/testing/interactions';
import { enterPin, renderKiosk, unlockAsAmara } from '@dev/testing/kiosk';
import { advanceTime } from '@dev/testing/renderApp';

describe('the clock on a kiosk', () => {
  it('confirms the time of a clock-in', async () => {
    await renderKiosk();
    await unlockAsAmara();

    await pressControl('Clock In');

    expect(screen.getByText('Clocked in at 09:00')).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Clocked in at 09:00');
  });

  it('returns to the updated names 3 seconds after a punch', async () => {
    await renderKiosk();
    await unlockAsAmara();
    await pressControl('Clock In');

    await advanceTime(3000);

    expect(screen.getByRole('button', { name: 'Amara Okafor, On shift' })).toBeOnTheScreen();
  });

  it('keeps an offline PIN in secure storage only until the punch syncs', async () => {
    const { api, device, setOnline, restartApp } = await renderKiosk();
    await advanceTime(2000);
    await setOnline(false);
    await unlockAsAmara();
    await pressControl('Clock In');

    await restartApp('/');
    expect(await screen.findByRole('button', { name: 'Amara Okafor, On shift' })).toBeOnTheScreen();
    const storedPairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(storedPairs.join()).not.toContain('"1234"');

    await setOnline(true);
    await advanceTime(50);
    const [request] = api.getRequests('createPunch');
    expect(request?.headers['X-Member-Pin']).toBe('1234');
    expect(await device.secureStorage.getItem(`queuePin.${request?.body.id}`)).toBeNull();
  });

  it("does not show one member's refused punch to the next", async () => {
    const { setOnline } = await renderKiosk();
    await setOnline(false);
    await pressControl(/^Amara Okafor/);
    await enterPin('9999');
    await pressControl('Clock In');
    await pressControl('Done');
    await pressControl(/^Marcus Reid/);

    await setOnline(true);
    await advanceTime(50);

    expect(screen.queryByText(/That PIN isn't right/)).not.toBeOnTheScreen();
  });

  async function clockInEarly() {
    const { api } = await renderKiosk();
    api.setHandler('createPunch', ({ body: { id, type, deviceAt }, member }) =>
      addPunch(api.state, {
        id,
        type,
        effectiveAt: deviceAt,
        memberId: member.id,
        isEarly: true,
        reviewStatus: 'pending',
      }),
    );
    await unlockAsAmara();
    await pressControl('Clock In');
    return api;
  }

  it("does not interrupt the next member with a manager's slow approval", async () => {
    const api = await clockInEarly();
    api.injectFault('overrideEarlyClockIn', { kind: 'delay', durationMs: 5000 });
    await pressControl("Approve with a manager's PIN");
    await pressControl(/Marcus Reid/);
    await enterPin('1234');

    await pressControl('Not you?');
    await pressControl('Approve it later');
    await advanceTime(5100);

    expect(screen.getByText('Tap your name')).toBeOnTheScreen();
  });

  it('returns to the managers after the wrong one was picked', async () => {
    await clockInEarly();
    await pressControl("Approve with a manager's PIN");
    await pressControl(/Marcus Reid/);

    await pressControl('Not you?');

    expect(screen.getByText('Which manager is approving?')).toBeOnTheScreen();
  });

  it("approves an early clock-in with a manager's PIN", async () => {
    const api = await clockInEarly();

    await pressControl("Approve with a manager's PIN");
    await pressControl(/Marcus Reid/);
    await enterPin('1234');

    expect(screen.getByText('Approved by a manager.')).toBeOnTheScreen();
    expect(api.getRequests('overrideEarlyClockIn')[0]?.headers['X-Member-Id']).toBe(
      'member-manager',
    );
  });

  it('leads from a missing clock-out to its correction', async () => {
    const { api } = await renderKiosk();
    addPunch(api.state, { memberId: 'member-staff', type: 'in', effectiveAt: '2027-01-11T09:00Z' });
    await unlockAsAmara();

    await pressControl('Add time');

    expect(await screen.findByText('Ask for a correction')).toBeOnTheScreen();
  });

  it('shows a member their handover notes beside the clock buttons', async () => {
    const { api } = await renderKiosk();
    api.setHandler('listHandoverNotes', () => [buildPost({ body: 'Out of lemons' })]);

    await unlockAsAmara();

    expect(await screen.findByText('Out of lemons')).toBeOnTheScreen();
  });

  it('takes a handover note at clock-out and returns to the confirmation', async () => {
    const { api } = await renderKiosk();
    await unlockAsAmara();
    await pressControl('Clock In');
    await advanceTime(3000);
    await unlockAsAmara();

    await pressControl('Clock Out');
    await pressControl(/handover note/);
    await enterText('What should the next shift know?', 'Out of lemons');
    await pressControl('Leave note');

    expect(api.getRequests('createPost')).toHaveLength(1);
    expect(await screen.findByText('Clock out?')).toBeOnTheScreen();
  });
});
