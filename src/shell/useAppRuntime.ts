import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { configureHttpClient } from '@/api/httpClient';
import { startLiveUpdates } from '@/api/realtime/startLiveUpdates';
import { hideToast, useToastStore } from '@/components/toast';
import type { Unsubscribe } from '@/device/DeviceServices';
import { startSessionRevocation } from '@/features/auth/sessionRevocation';
import { startPhotoUploads } from '@/features/photos/startPhotoUploads';
import { startCachePersistence } from '@/offline/cachePersistence';
import { QueueStorage } from '@/offline/QueueStorage';
import { startWriteQueue } from '@/offline/startWriteQueue';
import { WriteQueue } from '@/offline/WriteQueue';
import { getActiveVenue } from '@/store/activeVenue';
import { useSessionStore } from '@/store/session';
import { restoreSession, startSessionPersistence } from '@/store/sessionPersistence';

import type { AppServices } from './AppServices';

function startFocusTracking(): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state !== 'background'),
  );
  return () => subscription.remove();
}

/** An Undo acts as the active member, so it ends when a kiosk locks or the venue changes. */
function startUndoExpiry(): Unsubscribe {
  return useSessionStore.subscribe((state, previousState) => {
    const isSameMember =
      getActiveVenue(state)?.member.id === getActiveVenue(previousState)?.member.id;
    if (!isSameMember && useToastStore.getState().toast?.onUndo) hideToast();
  });
}

function startBackgroundWork({ apiUrl, device, createSocket }: AppServices, queue: WriteQueue) {
  return [
    device.network.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    startFocusTracking(),
    startSessionPersistence(device.secureStorage),
    startSessionRevocation(device.secureStorage),
    startCachePersistence(),
    startUndoExpiry(),
    startWriteQueue(queue),
    startPhotoUploads(device, queue),
    startLiveUpdates(apiUrl, createSocket),
  ];
}

/** Restores the stored state and starts the background work. Returns the queue once it is loaded. */
export function useAppRuntime(services: AppServices): WriteQueue | null {
  const [loadedQueue, setLoadedQueue] = useState<WriteQueue | null>(null);

  useEffect(() => {
    const { apiUrl, httpAdapter, device } = services;
    const queue = new WriteQueue(new QueueStorage(device.secureStorage));
    let isMounted = true;
    let subscriptions: Unsubscribe[] = [];

    configureHttpClient(apiUrl, httpAdapter);
    // If storage is unreadable, the app starts signed out instead of staying on the splash screen.
    void Promise.allSettled([restoreSession(device.secureStorage), queue.load()]).then(() => {
      if (!isMounted) return;
      subscriptions = startBackgroundWork(services, queue);
      setLoadedQueue(queue);
    });

    return () => {
      isMounted = false;
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  }, [services]);

  return loadedQueue;
}
