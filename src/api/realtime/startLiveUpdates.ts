import { focusManager, onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';

import type { Unsubscribe } from '@/device/DeviceServices';
import { useSessionStore } from '@/store/session';

import { queryClient } from '../queryClient';
import { invalidateTopics } from '../topics';
import { connectRealtime, type SocketFactory } from './connectRealtime';

const COALESCING_WINDOW_MS = 500;
const POLL_INTERVAL_MS = 30_000;

/** True while live events are arriving. */
export const useIsLive = create(() => false);

/** Refetches the first event's topic at once, and those of a burst once per window. */
function createTopicCoalescer() {
  const topics = new Set<string>();
  let windowTimer: ReturnType<typeof setTimeout> | undefined;

  function flushTopics() {
    windowTimer = topics.size > 0 ? setTimeout(flushTopics, COALESCING_WINDOW_MS) : undefined;
    void invalidateTopics([...topics]);
    topics.clear();
  }

  return {
    addTopic(topic: string) {
      topics.add(topic);
      if (!windowTimer) flushTopics();
    },
    stop: () => clearTimeout(windowTimer),
  };
}

/** Returns null while there is no venue to follow, no network, or the app is in the background. */
function getCredentials() {
  const { token, activeVenueId, kiosk } = useSessionStore.getState();
  const venueId = kiosk?.venue.id ?? activeVenueId;
  const canConnect = onlineManager.isOnline() && focusManager.isFocused();
  return token && venueId && canConnect ? { token, venueId } : null;
}

function setIsLive(isLive: boolean) {
  useIsLive.setState(isLive);
  // Events published before the socket was ready are not replayed.
  if (isLive) void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
}

/** Keeps the active venue's queries current: by socket, and by polling while the socket is down. */
export function startLiveUpdates(apiUrl: string, createSocket: SocketFactory): Unsubscribe {
  const coalescer = createTopicCoalescer();
  let connectionKey = JSON.stringify(null);
  let disconnect: Unsubscribe | null = null;

  function updateConnection() {
    const credentials = getCredentials();
    if (JSON.stringify(credentials) === connectionKey) return;
    connectionKey = JSON.stringify(credentials);
    disconnect?.();
    setIsLive(false);
    disconnect =
      credentials &&
      connectRealtime({
        url: `${apiUrl.replace(/^http/, 'ws')}/realtime`,
        createSocket,
        credentials,
        onLiveChange: setIsLive,
        onTopic: coalescer.addTopic,
        // The refetch reveals the cause: a revoked session or a changed membership.
        onAccessDenied: () => coalescer.addTopic('venues'),
      });
  }

  const pollTimer = setInterval(() => {
    if (getCredentials() && !useIsLive.getState()) void queryClient.invalidateQueries();
  }, POLL_INTERVAL_MS);
  const subscriptions = [
    useSessionStore.subscribe(updateConnection),
    onlineManager.subscribe(updateConnection),
    focusManager.subscribe(updateConnection),
  ];
  updateConnection();

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    clearInterval(pollTimer);
    coalescer.stop();
    disconnect?.();
    setIsLive(false);
  };
}
