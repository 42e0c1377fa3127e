import { useMutation } from '@tanstack/react-query';

import { useDeviceServices } from '@/device/useDeviceServices';
import { signOut, useSessionStore } from '@/store/session';

import { queueRevocation } from './sessionRevocation';

/** Forgets the session on this device, and revokes it as soon as the server can be reached. */
export function useSignOut() {
  const { secureStorage } = useDeviceServices();
  return useMutation({
    async mutationFn() {
      const { token } = useSessionStore.getState();
      if (token) await queueRevocation(secureStorage, token);
    },
    onSettled: () => signOut(),
  });
}
