import { z } from 'zod';

import type { Unsubscribe } from '@/device/DeviceServices';
import { parseJson } from '@/lib/parseJson';

import { getBackoffDelay } from '../backoff';

const HEARTBEAT_INTERVAL_MS = 20_000;
const ACCESS_DENIED_CLOSE_CODES = [4401, 4403];

const messageSchema = z.object({ topic: z.string() });

export interface SocketListeners {
  onOpen(): void;
  onMessage(data: string): void;
  onClose(code?: number): void;
}

export type SocketFactory = (
  url: string,
  listeners: SocketListeners,
) => Pick<WebSocket, 'send' | 'close'>;

interface RealtimeOptions {
  url: string;
  createSocket: SocketFactory;
  credentials: { token: string; venueId: string };
  onLiveChange(isLive: boolean): void;
  onTopic(topic: string): void;
  onAccessDenied(): void;
}

export const createWebSocket: SocketFactory = (url, { onOpen, onMessage, onClose }) => {
  const socket = new WebSocket(url);
  socket.onopen = onOpen;
  socket.onmessage = (event) => onMessage(String(event.data));
  socket.onclose = (event) => onClose(event.code);
  return socket;
};

/** Opens one socket, and calls `onClose` once when it closes or misses a heartbeat. */
function openSocket(options: RealtimeOptions, onClose: (code?: number) => void): Unsubscribe {
  let isActive = true;
  let isAwaitingReply = true;

  const socket = options.createSocket(options.url, {
    onOpen: () => socket.send(JSON.stringify(options.credentials)),
    onMessage(data) {
      const topic = parseJson(data, messageSchema)?.topic;
      if (!isActive || !topic) return;
      isAwaitingReply = false;
      if (topic === 'ready') options.onLiveChange(true);
      else if (topic !== 'pong') options.onTopic(topic);
    },
    onClose: handleClose,
  });

  // React Native sends no ping frames, so a dead connection would otherwise look open.
  const heartbeatTimer = setInterval(() => {
    if (isAwaitingReply) return handleClose();
    isAwaitingReply = true;
    socket.send(JSON.stringify({ type: 'ping' }));
  }, HEARTBEAT_INTERVAL_MS);

  function closeSocket() {
    isActive = false;
    clearInterval(heartbeatTimer);
    socket.close();
  }

  function handleClose(code?: number) {
    if (!isActive) return;
    closeSocket();
    onClose(code);
  }

  return closeSocket;
}

/** Keeps a socket open, reconnecting with backoff, until the returned function is called. */
export function connectRealtime(options: RealtimeOptions): Unsubscribe {
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let closeSocket = connectSocket();

  function connectSocket(): Unsubscribe {
    return openSocket({ ...options, onLiveChange: handleLiveChange }, handleClose);
  }

  function handleLiveChange(isLive: boolean) {
    failureCount = isLive ? 0 : failureCount + 1;
    options.onLiveChange(isLive);
  }

  function handleClose(code = 0) {
    handleLiveChange(false);
    if (ACCESS_DENIED_CLOSE_CODES.includes(code)) options.onAccessDenied();
    reconnectTimer = setTimeout(() => {
      closeSocket = connectSocket();
    }, getBackoffDelay(failureCount));
  }

  return () => {
    clearTimeout(reconnectTimer);
    closeSocket();
  };
}
