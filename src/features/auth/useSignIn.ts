import { listMemberships, type SessionRead } from '@/api/generated';
import { createAuthHeaders } from '@/api/httpClient';
import { useApiMutation } from '@/api/useApiMutation';
import { useDeviceServices } from '@/device/useDeviceServices';
import { signIn, useSessionStore } from '@/store/session';

import { queueRevocation } from './sessionRevocation';

async function loadMemberships(token: string) {
  try {
    const { data } = await listMemberships({ headers: createAuthHeaders({ token }) });
    return data;
  } catch {
    // A magic link or code is already consumed, so sign-in proceeds and the venue picker retries.
    return [];
  }
}

/** Opens the session that `requestSession` returns. The screen shows `error` itself. */
export function useSignIn<Body>(
  requestSession: (body: Body) => Promise<SessionRead>,
  successMessage?: string,
) {
  const { secureStorage } = useDeviceServices();
  return useApiMutation({
    async mutationFn(body: Body) {
      const session = await requestSession(body);
      const memberships = await loadMemberships(session.token);
      const { token: replacedToken } = useSessionStore.getState();
      try {
        if (replacedToken) await queueRevocation(secureStorage, replacedToken);
      } finally {
        signIn(session, memberships);
      }
    },
    successMessage,
    handledErrorCodes: 'all',
  });
}
