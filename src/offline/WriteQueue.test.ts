import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import fc from 'fast-check';

import type { Fault } from '@dev/fakeApi/types';
import { createQueueDevice, getEntryIds } from '@dev/testing/createQueueDevice';

const MINUTE_MS = 60_000;
const REFUSAL = { kind: 'refuse', code: 'RULE', message: 'Refused' } as const;
const RETRIED_FAULTS: Fault[] = [
  { kind: 'fail', status: 500 },
  { kind: 'fail', status: 503 },
  { kind: 'fail', status: 408 },
  { kind: 'fail', status: 429 },
  { kind: 'timeout' },
  { kind: 'loseReply' },
  { kind: 'wifiLoginPage' },
];

it.each(RETRIED_FAULTS)('saves each write once and in order after %j', async (fault) => {
  const device = await createQueueDevice();
  device.api.injectFault('createPunch', fault);

  await device.submitPunches('first', 'second');
  expect(getEntryIds('pending')).toEqual(['first', 'second']);
  await jest.advanceTimersByTimeAsync(1000);

  expect(device.getSavedIds()).toEqual(['first', 'second']);
  expect(getEntryIds('pending')).toEqual([]);
});

it('holds a later write until a slow one is answered', async () => {
  const device = await createQueueDevice();
  device.api.injectFault('createPunch', { kind: 'delay', durationMs: 5000 });

  await device.submitPunches('first');
  await device.submitPunches('second');
  expect(device.api.getRequests('createPunch')).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(5000);

  expect(device.getSavedIds()).toEqual(['first', 'second']);
});

it('keeps the order of concurrent writes when the first is slow to store', async () => {
  const device = await createQueueDevice();
  await device.submitPunches('first');
  jest
    .mocked(AsyncStorage.setItem)
    .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 100)));

  const submissions = [device.submitPunches('second'), device.submitPunches('third')];
  await jest.advanceTimersByTimeAsync(100);
  await Promise.all(submissions);

  expect(device.getSavedIds()).toEqual(['first', 'second', 'third']);
});

it('doubles the delay between attempts, up to a minute', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const device = await createQueueDevice();
  device.api.injectFault('createPunch', { kind: 'fail' }, 8);

  await device.submitPunches('first');
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
  jest.mocked(Math.random).mockRestore();

  const sendTimes = device.api
    .getRequests('createPunch')
    .map(({ body }) => body.sentAt?.slice(14, 19));
  expect(sendTimes.join(' ')).toBe('00:00 00:01 00:03 00:07 00:15 00:31 01:03 02:03 03:03');
});

it('retries at once on return to the foreground', async () => {
  const device = await createQueueDevice();
  device.api.injectFault('createPunch', { kind: 'fail' });
  await device.submitPunches('first');

  focusManager.setFocused(false);
  focusManager.setFocused(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(device.getSavedIds()).toEqual(['first']);
});

it('keeps the time of the tap and stamps the time of sending', async () => {
  const device = await createQueueDevice();
  onlineManager.setOnline(false);
  await device.submitPunches('first');

  jest.setSystemTime(new Date('2027-01-12T18:00:00Z'));
  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(device.api.getRequests('createPunch')[0]?.body).toMatchObject({
    deviceAt: '2027-01-12T09:00:00.000Z',
    sentAt: '2027-01-12T18:00:00.000Z',
  });
});

it('sends the next write after a refusal', async () => {
  const device = await createQueueDevice();
  device.api.injectFault('createPunch', REFUSAL);

  await device.submitPunches('first', 'second');

  expect(device.getSavedIds()).toEqual(['second']);
});

it('saves every write once and in order under random faults', async () => {
  const stepArbitrary = fc.oneof(
    fc.constantFrom('submit', 'toggleNetwork', 'restart', 'switchUser', 'wait'),
    fc.constant('submit'),
    fc.constantFrom<Fault>(...RETRIED_FAULTS, { kind: 'delay', durationMs: 3000 }),
  );

  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 10, maxLength: 30 }),
    async (steps) => {
      await AsyncStorage.clear();
      const device = await createQueueDevice();
      const ids: string[] = [];
      for (const [index, step] of steps.entries()) {
        if (typeof step === 'object') device.api.injectFault('createPunch', step);
        if (step === 'submit') {
          ids.push(`punch-${index}`);
          await device.submitPunches(`punch-${index}`);
        }
        if (step === 'toggleNetwork') onlineManager.setOnline(!onlineManager.isOnline());
        if (step === 'restart') await device.restartQueue();
        if (step === 'switchUser') device.signInAs(index % 2 === 0 ? 'staff' : 'manager');
        if (step === 'wait') await jest.advanceTimersByTimeAsync(2000);
      }

      onlineManager.setOnline(true);
      device.signInAs('staff');
      await jest.advanceTimersByTimeAsync(30 * MINUTE_MS);

      expect(device.getSavedIds()).toEqual(ids);
      expect(getEntryIds('pending')).toEqual([]);
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 100 });
});
