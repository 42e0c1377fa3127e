import { useCallback } from 'react';

import { toApiError } from '@/api/ApiError';
import type { OperationTypes } from '@/api/generated/operations.gen';
import { showErrorToast } from '@/components/toast';
import { i18n } from '@/i18n';
import { useIsMountedRef } from '@/lib/useIsMountedRef';
import { getActiveVenue } from '@/store/activeVenue';
import { useSessionStore } from '@/store/session';

import type { Author, QueuedOperation, WriteRequest } from './queueEntry';
import { useWriteQueue } from './useWriteQueue';
import type { ServerOutcome } from './WriteQueue';

/** How long a caller waits for the server before the write is reported as `queued`. */
const OUTCOME_TIMEOUT_MS = 2000;

type WriteOutcome<TOperation extends QueuedOperation> =
  ServerOutcome<OperationTypes[TOperation]['response']> | { status: 'queued' };

interface SubmitOptions {
  /** The refusal codes that the screen presents itself; these get no toast. */
  handledErrorCodes?: string[];
  /** Called once the write is stored on the device, before the server answers. */
  onStored?: () => void;
  /** On a locked kiosk: the member who acts, and the PIN that the server verifies at sync. */
  kioskMember?: { id: string; pin: string };
}

export function getAuthor(kioskMember?: SubmitOptions['kioskMember']): {
  author: Author;
  pin?: string;
} {
  const session = useSessionStore.getState();
  const { user, kiosk, kioskUnlock } = session;
  const activeVenue = getActiveVenue(session);
  const ownerId = kiosk?.id ?? user?.id;
  const venueId = kiosk?.venue.id ?? activeVenue?.venue.id;
  const memberId = kioskMember?.id ?? activeVenue?.member.id;
  if (!ownerId || !venueId || !memberId) throw new Error('A queued write requires a member.');
  return {
    author: { ownerId, isKiosk: kiosk !== null, venueId, memberId },
    pin: kioskMember?.pin ?? kioskUnlock?.pin,
  };
}

/** A kiosk shows the toast only under the author's PIN. Its name list marks the refusal. */
function showLateRefusal({ memberId }: Author, title: string, message: string): void {
  const { kiosk, kioskUnlock } = useSessionStore.getState();
  if (kiosk && kioskUnlock?.member.id !== memberId) return;
  showErrorToast(i18n.t('sync:lateRefusal', { title, message }));
}

/**
 * Returns `submitWrite`, which stores a write in the queue and resolves to its outcome.
 *
 * A refusal that arrives while the caller is mounted and waiting is shown as a toast and returned.
 * A later one is named in its toast and goes to the "Not saved" list. A write that cannot be stored
 * resolves as `refused`.
 */
export function useQueuedWrite() {
  const queue = useWriteQueue();
  const isMountedRef = useIsMountedRef();

  return useCallback(
    <TOperation extends QueuedOperation>(
      request: WriteRequest<TOperation>,
      { handledErrorCodes = [], onStored, kioskMember }: SubmitOptions = {},
    ) =>
      new Promise<WriteOutcome<TOperation>>((resolve) => {
        const { author, pin } = getAuthor(kioskMember);
        let isWaiting = true;
        let timeout: ReturnType<typeof setTimeout> | undefined;

        function stopWaiting() {
          isWaiting = false;
          clearTimeout(timeout);
          resolve({ status: 'queued' });
        }

        function handleOutcome(outcome: ServerOutcome): boolean {
          const isCallerPresent = isWaiting && isMountedRef.current;
          if (outcome.status === 'refused') {
            const { code = '', message } = outcome.error;
            if (!isCallerPresent) showLateRefusal(author, request.title, message);
            else if (!handledErrorCodes.includes(code)) showErrorToast(message);
          }
          resolve(outcome as WriteOutcome<TOperation>);
          return isCallerPresent;
        }

        queue
          .append({ ...request, author, pin }, handleOutcome)
          .then(
            () => {
              timeout = setTimeout(stopWaiting, OUTCOME_TIMEOUT_MS);
              onStored?.();
              return queue.flush();
            },
            (error: unknown) => handleOutcome({ status: 'refused', error: toApiError(error) }),
          )
          .finally(stopWaiting);
      }),
    [isMountedRef, queue],
  );
}
