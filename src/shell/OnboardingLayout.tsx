import { router, Stack } from 'expo-router';
import { useEffect, useState } from 'react';

import {
  getSessionStage,
  type SessionStage,
  type SessionState,
  useSessionStore,
} from '@/store/session';

import { getStackOptions } from './stackOptions';
import { START_PATH_BY_STAGE } from './startPaths';

function getSessionKey(state: SessionState): string {
  return `${getSessionStage(state)}.${state.token}.${state.activeVenueId}`;
}

/** Opens the next step after a sign-in, a new password or a choice of venue. */
function useNextStepRedirect(stage: SessionStage): void {
  const sessionKey = useSessionStore(getSessionKey);
  const [initialSessionKey] = useState(sessionKey);
  useEffect(() => {
    if (sessionKey !== initialSessionKey) router.dismissTo(START_PATH_BY_STAGE[stage]);
  }, [stage, sessionKey, initialSessionKey]);
}

export function OnboardingLayout() {
  const stage = useSessionStore(getSessionStage);
  useNextStepRedirect(stage);

  return (
    <Stack screenOptions={getStackOptions()}>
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
      <Stack.Screen name="magic" />
    </Stack>
  );
}
