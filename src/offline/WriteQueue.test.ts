import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import fc from 'fast-check';

import type { Role } from '@/api/generated';
import { configureHttpClient } from '@/api/httpClient';
import { signIn, signOut, useSessionStore } from '@/store/session';
import { FAKE_API_URL, FakeApi } from '@dev/fakeApi/FakeApi';
import { createSession, getMemberByRole, VENUE_ID } from '@dev/fakeApi/state';
import type { Fault } from '@dev/fakeApi/types';
import { createTestDevice } from '@dev/testing/createTestDevice';
import { recordPunches } from '@dev/testing/recordPunches';

import { QueueStorage } from './QueueStorage';
import { useQueueStore } from './queueStore';
import { startWriteQueue } from './startWriteQueue';
import { WriteQueue } from './WriteQueue';

const MINUTE_MS = 60_000;
const WEEK_MS = 7 * 24 * 60 * MINUTE_MS;
const REFUSAL = { kind: 'refuse', code: 'RULE', message: 'Refused' } as const;
const SESSION_EXPIRY = { ...REFUSAL, status: 401, code: 'UNAUTHENTICATED' } as const;

let stopQueue: (() => void) | undefined;

/** A staff member's device with a running queue, and no screens. */
async function createDevice() {
  const api = new FakeApi();
  const punches = recordPunches(api);
  const storage = new QueueStorage(createTestDevice(api.network).secureStorage);
  let queue: WriteQueue;

  function signInAs(role: Role) {
    const member = getMemberByRole(api.state, role);
    signIn(createSession(member), [{ venue: api.state.venue, member }]);
  }

  async function restartQueue() {
    stopQueue?.();
    queue = new WriteQueue(storage);
    await queue.load();
    stopQueue = startWriteQueue(queue);
  }

  async function submitPunches(...ids: string[]) {
    const author = {
      ownerId: 'user-staff',
      isKiosk: false,
      venueId: VENUE_ID,
      memberId: 'member-staff',
    };
    for (const id of ids) {
      const body = { id, type: 'in' };
      await queue.append(
        { operation: 'createPunch', body, topics: [], title: id, author },
        () => false,
      );
    }
    void queue.flush();
    await jest.advanceTimersByTimeAsync(0);
  }

  configureHttpClient(FAKE_API_URL, api.httpAdapter);
  onlineManager.setOnline(true);
  signInAs('staff');
  await restartQueue();
  return {
    api,
    signInAs,
    restartQueue,
    submitPunches,
    getSavedIds: () => punches.map(({ id }) => id),
  };
}

function getEntryIds(status: string) {
  const { entries } = useQueueStore.getState();
  return entries.filter((entry) => entry.status === status).map(({ id }) => id);
}

const RETRIED_FAULTS: Fault[] = [
  { kind: 'fail', status: 500 },
  { kind: 'fail', status: 503 },
  { kind: 'fail', status: 408 },
  { kind: 'fail', status: 429 },
  { kind: 'timeout' },
  { kind: 'loseReply' },
  { kind: 'wifiLoginPage' },
];

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-12T09:00:00Z') }));
afterEach(() => stopQueue?.());

it.each(RETRIED_FAULTS)('saves each write once and in order after %j', async (fault) => {
  const device = await createDevice();
  device.api.injectFault('createPunch', fault);

  await device.submitPunches('first', 'second');
  expect(getEntryIds('pending')).toEqual(['first', 'second']);
  await jest.advanceTimersByTimeAsync(1000);

  expect(device.getSavedIds()).toEqual(['first', 'second']);
  expect(getEntryIds('pending')).toEqual([]);
});

it('holds a later write until a slow one is answered', async () => {
  const device = await createDevice();
  device.api.injectFault('createPunch', { kind: 'delay', durationMs: 5000 });

  await device.submitPunches('first');
  await device.submitPunches('second');
  expect(device.api.getRequests('createPunch')).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(5000);

  expect(device.getSavedIds()).toEqual(['first', 'second']);
});

it('doubles the delay between attempts, up to a minute', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const device = await createDevice();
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
  const device = await createDevice();
  device.api.injectFault('createPunch', { kind: 'fail' });
  await device.submitPunches('first');

  focusManager.setFocused(false);
  focusManager.setFocused(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(device.getSavedIds()).toEqual(['first']);
});

it('keeps the time of the tap and stamps the time of sending', async () => {
  const device = await createDevice();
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

it('sends the same device id after a restart', async () => {
  const device = await createDevice();
  await device.submitPunches('first');
  await device.restartQueue();
  await device.submitPunches('second');

  const [first, second] = device.api.getRequests('createPunch').map(({ body }) => body.deviceId);
  expect([first, second]).toEqual([expect.any(String), first]);
});

it('sends the next write after a refusal', async () => {
  const device = await createDevice();
  device.api.injectFault('createPunch', REFUSAL);

  await device.submitPunches('first', 'second');

  expect(device.getSavedIds()).toEqual(['second']);
});

it('keeps a refused write for a week and through a restart', async () => {
  const device = await createDevice();
  device.api.injectFault('createPunch', REFUSAL);

  await device.submitPunches('first');
  await jest.advanceTimersByTimeAsync(WEEK_MS);
  await device.restartQueue();

  expect(getEntryIds('refused')).toEqual(['first']);
});

it('signs out on a 401', async () => {
  const device = await createDevice();
  device.api.injectFault('createPunch', SESSION_EXPIRY);

  await device.submitPunches('first');

  expect(useSessionStore.getState().token).toBeNull();
});

it('holds a write that got a 401 until the next sign-in', async () => {
  const device = await createDevice();
  device.api.injectFault('createPunch', SESSION_EXPIRY);
  await device.submitPunches('first');
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(device.getSavedIds()).toEqual([]);

  device.signInAs('staff');
  await jest.advanceTimersByTimeAsync(0);

  expect(device.getSavedIds()).toEqual(['first']);
});

it('replays writes only as the user who made them', async () => {
  const device = await createDevice();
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
  const device = await createDevice();
  onlineManager.setOnline(false);
  await device.submitPunches('first');

  useSessionStore.setState({ activeVenueId: 'venue-other' });
  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(device.api.getRequests('createPunch')[0]?.headers['X-Venue-Id']).toBe(VENUE_ID);
});

it('resumes after a restart in the middle of a replay', async () => {
  const device = await createDevice();
  device.api.injectFault('createPunch', { kind: 'delay', durationMs: 1000 }, 2);
  await device.submitPunches('first', 'second', 'third');
  await jest.advanceTimersByTimeAsync(1500);

  await device.restartQueue();
  await jest.advanceTimersByTimeAsync(1000);

  expect(device.getSavedIds()).toEqual(['first', 'second', 'third']);
  expect(getEntryIds('pending')).toEqual([]);
});

it('holds 1,000 writes through a week offline', async () => {
  const device = await createDevice();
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
  const device = await createDevice();

  await device.submitPunches('first');

  expect(device.getSavedIds()).toEqual(['first']);
  expect(await AsyncStorage.getItem('queue.future')).toBe('{"version":2}');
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
      const device = await createDevice();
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
