import { focusManager, onlineManager } from '@tanstack/react-query';

import { getBackoffDelay } from './backoff';

/**
 * Calls `sendPending` while online: on `flush`, on reconnect and on return to the foreground. It is
 * repeated with backoff until it resolves to true, and never overlaps a task of `enqueueTask`.
 */
export function startRetryLoop(sendPending: () => Promise<boolean>) {
  let lastTask: Promise<unknown> = Promise.resolve();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  function enqueueTask(task: () => Promise<unknown>) {
    lastTask = lastTask
      .then(task)
      .catch((error: unknown) => console.warn('A task of the retry loop failed.', error));
  }

  function flush() {
    enqueueTask(async () => {
      clearTimeout(retryTimer);
      if (isStopped || !onlineManager.isOnline()) return;
      failureCount = (await sendPending()) ? 0 : failureCount + 1;
      if (failureCount > 0) retryTimer = setTimeout(flush, getBackoffDelay(failureCount));
    });
  }

  const subscriptions = [onlineManager.subscribe(flush), focusManager.subscribe(flush)];

  function stop() {
    isStopped = true;
    clearTimeout(retryTimer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  return { enqueueTask, flush, stop };
}
