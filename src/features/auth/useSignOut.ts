import { useMutation } from '@tanstack/react-query';

import { logOut } from '@/api/generated';
import { signOut } from '@/store/session';

const LOGOUT_TIMEOUT_MS = 5000;

/** Revokes the session, and forgets it on this device even if the server cannot be reached. */
export function useSignOut() {
  return useMutation({
    mutationFn: () => logOut({ timeout: LOGOUT_TIMEOUT_MS }),
    onSettled: () => signOut(),
  });
}
