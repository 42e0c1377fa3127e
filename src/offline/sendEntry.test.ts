import { onlineManager } from '@tanstack/react-query';

import { signOut, useSessionStore } from '@/store/session';
import { VENUE_ID } from '@dev/fakeApi/state';
import { createQueueDevice } from '@dev/testing/createQueueDevice';

const MINUTE_MS = 60_000;
const SESSION_EXPIRY = {
  kind: 'refuse',
  status: 401,
  code: 'UNAUTHENTICATED',
  message: 'Please sign in again.',
} as const;

it('signs out on a 401', async () => {
  const device = await createQueueDevice();
  device.api.injectFault('createPunch', SESSION_EXPIRY);

  await device.submitPunches('first');

  expect(useSessionStore.getState().token).toBeNull();
});

it('holds a write that got a 401 until the next sign-in', async () => {
  const device = await createQueueDevice();
  device.api.injectFault('createPunch', SESSION_EXPIRY);
  await device.submitPunches('first');
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(device.getSavedIds()).toEqual([]);

  device.signInAs('staff');
  await jest.advanceTimersByTimeAsync(0);

  expect(device.getSavedIds()).toEqual(['first']);
});

it('replays writes only as the user who made them', async () => {
  const device = await createQueueDevice();
  onlineManager.setOnline(false);
  await device.submitPunches('first', 'second', 'third');
  signOut();
  await device.restartQueue();
  onlineManager.setOnline(true);

  device.signInAs('manager');
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(device.getSavedIds()).toEqual([]);

  device.signInAs('staff');
  await jest.advanceTimersByTimeAsync(0);
  expect(device.getSavedIds()).toEqual(['first', 'second', 'third']);
});

it('replays a write to its own venue after the active venue changes', async () => {
  const device = await createQueueDevice();
  onlineManager.setOnline(false);
  await device.submitPunches('first');

  useSessionStore.setState({ activeVenueId: 'venue-other' });
  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(device.api.getRequests('createPunch')[0]?.headers['X-Venue-Id']).toBe(VENUE_ID);
});
