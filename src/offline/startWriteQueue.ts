import { focusManager, onlineManager, type QueryPersister } from '@tanstack/react-query';

import { queryClient } from '@/api/queryClient';
import { isQueryAffected } from '@/api/topics';
import type { Unsubscribe } from '@/device/DeviceServices';
import { useSessionStore } from '@/store/session';

import { isSendable, useQueueStore } from './queueStore';
import type { WriteQueue } from './WriteQueue';

/**
 * Wraps every query function so that a refetch never overlaps a send that affects it. Fetched data
 * then holds exactly the entries saved before it arrived, which `usePendingWrites` relies on.
 */
function createReadBarrier(queue: WriteQueue): QueryPersister {
  return async (fetchData, context, query) => {
    const getAffectingEntries = () =>
      useQueueStore.getState().entries.filter(({ topics }) => isQueryAffected(query, topics));

    for (;;) {
      const hasPendingWrite = getAffectingEntries().some((entry) => isSendable(entry));
      // A first load has nothing to show meanwhile, so it does not wait for the queue.
      if (query.state.data === undefined) return fetchData(context);
      if (hasPendingWrite && onlineManager.isOnline()) await queue.flush();

      const { attemptCount } = queue;
      const entriesBeforeFetch = getAffectingEntries();
      const data = await fetchData(context);
      const entries = getAffectingEntries();
      const isAffected = entries.some((entry) => !entriesBeforeFetch.includes(entry));
      if (queue.attemptCount === attemptCount || !isAffected) return data;
    }
  };
}

/** Replays `queue` now, and on every reconnect, return to the foreground and change of session. */
export function startWriteQueue(queue: WriteQueue): Unsubscribe {
  const flushQueue = () => void queue.flush();
  queryClient.setQueryDefaults([], { persister: createReadBarrier(queue) });

  const subscriptions = [
    onlineManager.subscribe((isOnline) => isOnline && flushQueue()),
    focusManager.subscribe((isFocused) => isFocused && flushQueue()),
    useSessionStore.subscribe(({ token }) => {
      if (token) return flushQueue();
      // Sign-out clears the query cache, so the entries that covered it are no longer needed.
      void queue.deleteEntries(({ status }) => status === 'saved' || status === 'pendingReview');
    }),
  ];
  flushQueue();

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    queue.stop();
  };
}
