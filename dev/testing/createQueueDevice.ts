import type { Role } from '@/api/generated';
import { configureHttpClient } from '@/api/httpClient';
import type { QueueEntry } from '@/offline/queueEntry';
import { QueueStorage } from '@/offline/QueueStorage';
import { useQueueStore } from '@/offline/queueStore';
import { startWriteQueue } from '@/offline/startWriteQueue';
import { WriteQueue } from '@/offline/WriteQueue';
import { signIn } from '@/store/session';
import { onlineManager } from '@tanstack/react-query';

import { createTestDevice } from './createTestDevice';
import { recordPunches } from './recordPunches';
import { START_TIME } from './startTime';
import { FAKE_API_URL, FakeApi } from '../fakeApi/FakeApi';
import { createSession, getMemberByRole, VENUE_ID } from '../fakeApi/state';

let stopQueue: (() => void) | undefined;

beforeEach(() => jest.useFakeTimers({ now: new Date(START_TIME) }));
afterEach(() => stopQueue?.());

/** A staff member's device with a running queue, and no screens. */
export async function createQueueDevice() {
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

export function getEntryIds(status: QueueEntry['status']): string[] {
  const { entries } = useQueueStore.getState();
  return entries.filter((entry) => entry.status === status).map(({ id }) => id);
}
