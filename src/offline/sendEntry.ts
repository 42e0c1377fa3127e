import type { AxiosResponse } from 'axios';

import * as sdk from '@/api/generated/sdk.gen';
import { createAuthHeaders } from '@/api/httpClient';
import { isRoleAtLeast } from '@/store/activeVenue';
import { type SessionState, useSessionStore } from '@/store/session';

import type { QueueEntry } from './queueEntry';

type SendRequest = (options: object) => Promise<AxiosResponse<unknown>>;

// The operation and its body were checked against each other when the entry was queued.
const senders = sdk as unknown as Record<string, SendRequest | undefined>;

/** A session sends its own entries, and a manager also sends those left on the venue's kiosk. */
export function canSendEntry(
  { author }: Pick<QueueEntry, 'author'>,
  session: SessionState,
): boolean {
  if (!author.isKiosk) return author.ownerId === session.user?.id;
  if (session.kiosk) return author.ownerId === session.kiosk.id;
  return session.memberships.some(
    ({ venue, member }) => venue.id === author.venueId && isRoleAtLeast(member.role, 'manager'),
  );
}

export async function sendEntry(entry: QueueEntry, pin: string | null) {
  const { operation, path, body, author } = entry;
  const session = useSessionStore.getState();
  const sendRequest = senders[operation];
  if (!sendRequest) throw new Error(`Queue entry ${entry.id} has unknown operation ${operation}.`);
  if (!session.token || !canSendEntry(entry, session)) {
    throw new Error(`The current session does not own queue entry ${entry.id}.`);
  }

  const kioskCredentials = author.isKiosk && {
    memberId: author.memberId,
    // Without its PIN the entry is still sent, and the server treats it as a wrong PIN.
    pin: pin ?? 'missing',
    retiredKioskId: session.kiosk ? undefined : author.ownerId,
  };
  return sendRequest({
    path,
    body: { ...body, sentAt: new Date().toISOString() },
    headers: createAuthHeaders({
      token: session.token,
      venueId: author.venueId,
      ...kioskCredentials,
    }),
  });
}
