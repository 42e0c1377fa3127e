import { randomUUID } from 'expo-crypto';

import { type ApiError, createClientError, toApiError } from '@/api/ApiError';
import { getBackoffDelay } from '@/api/backoff';
import { invalidateTopics } from '@/api/topics';

import type { Author, QueueEntry } from './queueEntry';
import type { QueueStorage } from './QueueStorage';
import { isSendable, updateEntries, useQueueStore } from './queueStore';
import { sendEntry } from './sendEntry';

const ACCEPTED_STATUS = 202;
const SAVED_ENTRY_RETENTION_MS = 24 * 60 * 60 * 1000;

export type ServerOutcome<TData = unknown> =
  { status: 'saved' | 'pendingReview'; data: TData } | { status: 'refused'; error: ApiError };

/** Returns true when it has shown a refusal to the user, which keeps it out of "Not saved". */
type OutcomeListener = (outcome: ServerOutcome) => boolean;

type NewEntry = Pick<QueueEntry, 'operation' | 'topics' | 'title' | 'detail' | 'stockChange'> & {
  path?: object;
  body: { id?: string };
  author: Author;
  pin?: string;
};

/** Stores writes, then sends them one at a time, in order, until the server answers each. */
export class WriteQueue {
  /** Counts the send attempts, so that a read can tell whether one overlapped it. */
  attemptCount = 0;
  private readonly listenersByEntryId = new Map<string, OutcomeListener>();
  private lastAppend: Promise<unknown> = Promise.resolve();
  private activeFlush: Promise<void> | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;

  constructor(private readonly storage: QueueStorage) {}

  async load(): Promise<void> {
    useQueueStore.setState({ entries: await this.storage.loadEntries(), failureCount: 0 });
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  /** Resolves once the entry is stored. Rejects with a STORAGE_FULL error when it is not. */
  append(newEntry: NewEntry, onOutcome: OutcomeListener): Promise<void> {
    return this.storeInOrder(
      { ...newEntry, status: 'pending' },
      new Date().toISOString(),
      onOutcome,
    );
  }

  /** Lists under "Not saved" a write that was sent outside the queue and refused. */
  addRefusal(newEntry: NewEntry, deviceAt: string, refusalMessage: string): Promise<void> {
    return this.storeInOrder({ ...newEntry, status: 'refused', refusalMessage }, deviceAt);
  }

  /** Resolves when every sendable entry has an answer, or an attempt fails. Never rejects. */
  flush(): Promise<void> {
    clearTimeout(this.retryTimer);
    // Starting in a microtask assigns `activeFlush` before `sendEntries` can reset it.
    this.activeFlush ??= Promise.resolve().then(() => this.sendEntries());
    return this.activeFlush;
  }

  async deleteEntries(predicate: (entry: QueueEntry) => boolean): Promise<void> {
    const entries = useQueueStore.getState().entries.filter(predicate);
    if (entries.length === 0) return;
    updateEntries((current) => current.filter((entry) => !predicate(entry)));
    await this.storage.deleteEntries(entries).catch(logStorageError);
  }

  /** Appends run in series, so the stored order is the order of the calls. */
  private storeInOrder(...parameters: Parameters<WriteQueue['storeEntry']>): Promise<void> {
    const append = this.lastAppend.then(() => this.storeEntry(...parameters));
    this.lastAppend = append.catch(() => undefined);
    return append.catch(() => Promise.reject(createClientError('STORAGE_FULL')));
  }

  private async storeEntry(
    { pin, ...fields }: NewEntry & Pick<QueueEntry, 'status' | 'refusalMessage'>,
    deviceAt: string,
    onOutcome?: OutcomeListener,
  ) {
    const id = fields.body.id ?? randomUUID();
    const entry: QueueEntry = {
      ...fields,
      version: 1,
      id,
      sequence: (useQueueStore.getState().entries.at(-1)?.sequence ?? 0) + 1,
      path: { ...fields.path },
      body: { ...fields.body, id, deviceAt, deviceId: await this.storage.getDeviceId() },
    };
    await this.storage.addEntry(entry, pin);
    if (onOutcome) this.listenersByEntryId.set(id, onOutcome);
    updateEntries((entries) => [...entries.filter((known) => known.id !== id), entry]);
  }

  private getNextEntry(): QueueEntry | undefined {
    if (this.isStopped) return undefined;
    return useQueueStore.getState().entries.find((entry) => isSendable(entry));
  }

  private async sendEntries(): Promise<void> {
    const changedTopics = new Set<string>();
    let failureCount = 0;
    for (let entry = this.getNextEntry(); entry; entry = this.getNextEntry()) {
      const outcome = await this.attemptEntry(entry);
      if (this.isStopped) return;
      if (!outcome) {
        failureCount = useQueueStore.getState().failureCount + 1;
        this.retryTimer = setTimeout(() => void this.flush(), getBackoffDelay(failureCount));
        break;
      }
      await this.settleEntry(entry, outcome);
      entry.topics.forEach((topic) => changedTopics.add(topic));
    }
    this.activeFlush = null;
    useQueueStore.setState({ failureCount });
    void invalidateTopics([...changedTopics]);
    void this.deleteEntries(isExpired);
  }

  /** Resolves to null when the API gave no final answer, so the entry must be sent again. */
  private async attemptEntry(entry: QueueEntry): Promise<ServerOutcome | null> {
    this.attemptCount += 1;
    try {
      const { status, data } = await sendEntry(entry, await this.storage.getPin(entry));
      return { status: status === ACCEPTED_STATUS ? 'pendingReview' : 'saved', data };
    } catch (cause) {
      const error = toApiError(cause);
      return error.isRefusal ? { status: 'refused', error } : null;
    }
  }

  private async settleEntry(entry: QueueEntry, outcome: ServerOutcome): Promise<void> {
    const refusalMessage = outcome.status === 'refused' ? outcome.error.message : undefined;
    const settledEntry = {
      ...entry,
      status: outcome.status,
      settledAt: Date.now(),
      refusalMessage,
    };
    // If this write fails, the entry is sent again after a restart and gets the same answer.
    await this.storage.settleEntry(settledEntry).catch(logStorageError);

    const isShown = this.listenersByEntryId.get(entry.id)?.(outcome);
    this.listenersByEntryId.delete(entry.id);
    if (refusalMessage && isShown) return this.deleteEntries(({ id }) => id === entry.id);
    updateEntries((entries) => entries.map((known) => (known === entry ? settledEntry : known)));
    useQueueStore.setState({ failureCount: 0 });
  }
}

function isExpired({ status, settledAt }: QueueEntry): boolean {
  if (status === 'refused' || settledAt === undefined) return false;
  return Math.abs(Date.now() - settledAt) > SAVED_ENTRY_RETENTION_MS;
}

function logStorageError(error: unknown): void {
  console.warn('Failed to update the stored write queue.', error);
}
