import { Stack, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { DiscardDialogHost } from '@/components/DiscardDialogHost';
import { ToastHost } from '@/components/ToastHost';
import { KioskBoundary } from '@/features/kiosk/KioskBoundary';
import { getSessionStage, useSessionStore } from '@/store/session';
import { useNavigationTheme } from '@/theme/useNavigationTheme';

import { getStackOptions } from './stackOptions';

/** When a guard closes the current group, the router opens the first group that is still open. */
export function AppStack() {
  const stage = useSessionStore(getSessionStage);
  const isKioskUnlocked = useSessionStore(({ kioskUnlock }) => kioskUnlock !== null);
  useEffect(hideSplashScreen, []);

  return (
    <NavigationThemeProvider value={useNavigationTheme()}>
      <KioskBoundary>
        <Stack screenOptions={getStackOptions()}>
          <Stack.Protected guard={stage === 'kiosk'}>
            <Stack.Screen name="(kiosk)/kiosk" />
          </Stack.Protected>
          <Stack.Protected guard={stage === 'ready' || isKioskUnlocked}>
            <Stack.Screen name="(main)" />
          </Stack.Protected>
          <Stack.Protected guard={stage !== 'kiosk'}>
            <Stack.Screen name="(auth)" />
          </Stack.Protected>
        </Stack>
        <DiscardDialogHost />
        <ToastHost />
      </KioskBoundary>
    </NavigationThemeProvider>
  );
}
