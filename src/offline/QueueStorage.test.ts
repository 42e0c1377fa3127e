import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { createQueueDevice, getEntryIds } from '@dev/testing/createQueueDevice';

import { useQueueStore } from './queueStore';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
const REFUSAL = { kind: 'refuse', code: 'RULE', message: 'Refused' } as const;

it('sends the same device id after a restart', async () => {
  const device = await createQueueDevice();
  await device.submitPunches('first');
  await device.restartQueue();
  await device.submitPunches('second');

  const [first, second] = device.api.getRequests('createPunch').map(({ body }) => body.deviceId);
  expect([first, second]).toEqual([expect.any(String), first]);
});

it('keeps a refused write for a week and through a restart', async () => {
  const device = await createQueueDevice();
  device.api.injectFault('createPunch', REFUSAL);

  await device.submitPunches('first');
  await jest.advanceTimersByTimeAsync(WEEK_MS);
  await device.restartQueue();

  expect(getEntryIds('refused')).toEqual(['first']);
});

it('resumes after a restart in the middle of a replay', async () => {
  const device = await createQueueDevice();
  device.api.injectFault('createPunch', { kind: 'delay', durationMs: 1000 }, 2);
  await device.submitPunches('first', 'second', 'third');
  await jest.advanceTimersByTimeAsync(1500);

  await device.restartQueue();
  await jest.advanceTimersByTimeAsync(1000);

  expect(device.getSavedIds()).toEqual(['first', 'second', 'third']);
  expect(getEntryIds('pending')).toEqual([]);
});

it('restores the order of writes when storage lists their keys in another order', async () => {
  const device = await createQueueDevice();
  onlineManager.setOnline(false);
  await device.submitPunches('first', 'second', 'third');
  const keys = await AsyncStorage.getAllKeys();
  jest.mocked(AsyncStorage.getAllKeys).mockResolvedValueOnce([...keys].reverse());

  await device.restartQueue();

  expect(getEntryIds('pending')).toEqual(['first', 'second', 'third']);
});

it('restores the order of writes after earlier entries have expired', async () => {
  const device = await createQueueDevice();
  await device.submitPunches('expired-1', 'expired-2');
  jest.setSystemTime(Date.now() + WEEK_MS);
  onlineManager.setOnline(false);
  await device.submitPunches('first');
  await device.submitPunches('second');

  await device.restartQueue();

  expect(useQueueStore.getState().entries.map(({ id }) => id)).toEqual(['first', 'second']);
});

it('holds 1,000 writes through a week offline', async () => {
  const device = await createQueueDevice();
  const ids = Array.from({ length: 1000 }, (_, index) => `punch-${index}`);
  onlineManager.setOnline(false);
  await device.submitPunches(...ids);

  jest.setSystemTime(Date.now() + WEEK_MS);
  await device.restartQueue();
  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(1000);

  expect(device.getSavedIds()).toEqual(ids);
});

it('leaves a stored entry of an unknown version untouched', async () => {
  await AsyncStorage.setItem('queue.future', '{"version":2}');
  const device = await createQueueDevice();

  await device.submitPunches('first');

  expect(device.getSavedIds()).toEqual(['first']);
  expect(await AsyncStorage.getItem('queue.future')).toBe('{"version":2}');
});
