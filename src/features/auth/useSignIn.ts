import { listMemberships, type SessionRead } from '@/api/generated';
import { createAuthHeaders } from '@/api/httpClient';
import { useApiMutation } from '@/api/useApiMutation';
import { signIn } from '@/store/session';

async function loadMemberships(token: string) {
  try {
    const { data } = await listMemberships({ headers: createAuthHeaders({ token }) });
    return data;
  } catch {
    // A link or code is already spent, so the sign-in goes ahead and the venue picker retries.
    return [];
  }
}

/** Opens the session that `requestSession` returns. The screen shows `error` itself. */
export function useSignIn<Body>(
  requestSession: (body: Body) => Promise<SessionRead>,
  successMessage?: string,
) {
  return useApiMutation({
    async mutationFn(body: Body) {
      const session = await requestSession(body);
      signIn(session, await loadMemberships(session.token));
    },
    successMessage,
    handledErrorCodes: 'all',
  });
}
