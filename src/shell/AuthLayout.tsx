import { router, Stack } from 'expo-router';
import { useEffect, useState } from 'react';

import { getSessionStage, type SessionState, useSessionStore } from '@/store/session';

import { useStackOptions } from './useStackOptions';

function getReadySessionKey(state: SessionState): string | null {
  return getSessionStage(state) === 'ready' ? `${state.token}.${state.activeVenueId}` : null;
}

/** Opens Home once sign-in is complete or another venue has been chosen. */
function useHomeRedirect(): void {
  const sessionKey = useSessionStore(getReadySessionKey);
  const [initialSessionKey] = useState(sessionKey);
  useEffect(() => {
    if (sessionKey && sessionKey !== initialSessionKey) router.dismissTo('/');
  }, [sessionKey, initialSessionKey]);
}

export function AuthLayout() {
  const stage = useSessionStore(getSessionStage);
  useHomeRedirect();

  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Protected guard={stage === 'signedOut'}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="sign-up" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'passwordRequired'}>
        <Stack.Screen name="new-password" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'venueRequired' || stage === 'ready'}>
        <Stack.Screen name="venues/index" />
        <Stack.Screen name="venues/new" />
        <Stack.Screen name="venues/join" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'signedOut' || stage === 'ready'}>
        <Stack.Screen name="magic" />
      </Stack.Protected>
    </Stack>
  );
}
