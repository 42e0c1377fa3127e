import { create } from 'zustand';

import { type SessionState, useSessionStore } from '@/store/session';

import type { QueueEntry } from './queueEntry';
import { canSendEntry } from './sendEntry';

interface QueueState {
  /** The stored entries of every user of this device, in the order they were queued. */
  entries: QueueEntry[];
  /** The number of consecutive attempts that ended without an answer from the API. */
  failureCount: number;
}

export const useQueueStore = create<QueueState>(() => ({ entries: [], failureCount: 0 }));

export function updateEntries(update: (entries: QueueEntry[]) => QueueEntry[]): void {
  useQueueStore.setState(({ entries }) => ({ entries: update(entries) }));
}

export function isSendable(entry: QueueEntry, session: SessionState = useSessionStore.getState()) {
  return entry.status === 'pending' && canSendEntry(entry, session);
}
