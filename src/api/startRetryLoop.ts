import { focusManager, onlineManager } from '@tanstack/react-query';

import { getBackoffDelay } from './backoff';

/**
 * Calls `sendPending` while online: on `flushPending`, on reconnect and on return to the
 * foreground. It is repeated with backoff until it resolves to true, and never overlaps a task of
 * `enqueueTask`.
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

  function flushPending() {
    enqueueTask(async () => {
      clearTimeout(retryTimer);
      if (isStopped || !onlineManager.isOnline()) return;
      failureCount = (await sendPending()) ? 0 : failureCount + 1;
      if (failureCount > 0) retryTimer = setTimeout(flushPending, getBackoffDelay(failureCount));
    });
  }

  const subscriptions = [
    onlineManager.subscribe(flushPending),
    focusManager.subscribe(flushPending),
  ];

  function stopLoop() {
    isStopped = true;
    clearTimeout(retryTimer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  return { enqueueTask, flushPending, stopLoop };
}
