import '@/i18n';

import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { queryClient } from '@/api/queryClient';
import { BackTapFilterContext, useRepeatedTapFilter } from '@/components/useRepeatedTapFilter';
import { clearStaleSystemSheet } from '@/device/systemSheet';
import { DeviceServicesContext } from '@/device/useDeviceServices';
import { WriteQueueContext } from '@/offline/useWriteQueue';
import { ThemeProvider } from '@/theme/ThemeProvider';

import type { AppServices } from './AppServices';
import { useAppRuntime } from './useAppRuntime';

/** Renders `children` once the stored session and write queue are loaded. */
export function AppProviders({ services, children }: PropsWithChildren<{ services: AppServices }>) {
  const queue = useAppRuntime(services);
  const backTapFilter = useRepeatedTapFilter();
  return (
    <GestureHandlerRootView onTouchStart={clearStaleSystemSheet}>
      <KeyboardProvider>
        <DeviceServicesContext value={services.device}>
          <QueryClientProvider client={queryClient}>
            <WriteQueueContext value={queue}>
              <BackTapFilterContext value={backTapFilter}>
                <ThemeProvider>{queue && children}</ThemeProvider>
              </BackTapFilterContext>
            </WriteQueueContext>
          </QueryClientProvider>
        </DeviceServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
