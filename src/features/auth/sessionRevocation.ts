import { z } from 'zod';

import { toApiError } from '@/api/ApiError';
import { logOut } from '@/api/generated';
import { createAuthHeaders } from '@/api/httpClient';
import { startRetryLoop } from '@/api/startRetryLoop';
import type { SecureStorage, Unsubscribe } from '@/device/DeviceServices';
import { parseJson } from '@/lib/parseJson';
import { useSessionStore } from '@/store/session';

const TOKENS_KEY = 'tokensToRevoke';

async function loadTokens(secureStorage: SecureStorage): Promise<string[]> {
  return parseJson(await secureStorage.getItem(TOKENS_KEY), z.array(z.string())) ?? [];
}

/** Stores `token` until the server has revoked its session, and the push token with it. */
export async function queueRevocation(secureStorage: SecureStorage, token: string): Promise<void> {
  const tokens = await loadTokens(secureStorage);
  await secureStorage.setItem(TOKENS_KEY, JSON.stringify([...tokens, token]));
}

/** Rejects at the first token whose revocation must be retried. */
async function revokeQueuedTokens(secureStorage: SecureStorage): Promise<void> {
  for (const token of await loadTokens(secureStorage)) {
    await logOut({ headers: createAuthHeaders({ token }) }).catch((error: unknown) => {
      if (toApiError(error).code !== 'UNAUTHENTICATED') throw error;
    });
    const remainingTokens = (await loadTokens(secureStorage)).filter((other) => other !== token);
    await secureStorage.setItem(TOKENS_KEY, JSON.stringify(remainingTokens));
  }
}

/** Revokes the queued tokens now and on a change of session, reconnect or return to the foreground. */
export function startSessionRevocation(secureStorage: SecureStorage): Unsubscribe {
  const loop = startRetryLoop(() =>
    revokeQueuedTokens(secureStorage).then(
      () => true,
      () => false,
    ),
  );
  const unsubscribe = useSessionStore.subscribe(
    ({ token }, previous) => token !== previous.token && loop.flushPending(),
  );
  loop.flushPending();

  return () => {
    loop.stopLoop();
    unsubscribe();
  };
}
