import { isSendable, useQueueStore } from '@/offline/queueStore';

/** The number of the signed-in user's queued writes, in any venue, that the server lacks. */
export function useUnsyncedCount(): number {
  return useQueueStore(({ entries }) => entries.filter((entry) => isSendable(entry)).length);
}
