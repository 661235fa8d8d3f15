import noop from 'lodash/noop';

import type { Clock } from '@/device/clock/types';

const FIRST_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

interface ReconnectingSocketOptions {
  clock: Clock;
  createSocket: () => WebSocket;
  /** Sent on each new connection. */
  firstFrame: string;
  onFrame: (text: string) => void;
  onClose: (code: number) => void;
}

/** The jitter keeps a fleet from reconnecting in the same instant after a server restart. */
function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);

  return delayMs * (0.5 + Math.random() / 2);
}

/** Keeps a WebSocket connected until the returned function is called. */
export function openReconnectingSocket(options: ReconnectingSocketOptions): () => void {
  const { clock, createSocket, firstFrame, onFrame, onClose } = options;
  let failureCount = 0;
  let cancelReconnect: (() => void) | undefined;
  let currentSocket = connectSocket();

  function connectSocket(): WebSocket {
    const socket = createSocket();

    socket.onopen = () => socket.send(firstFrame);
    socket.onmessage = ({ data }) => {
      failureCount = 0;
      onFrame(String(data));
    };
    // A close event follows every error.
    socket.onerror = noop;
    socket.onclose = ({ code }) => {
      cancelReconnect = clock.setTimer(() => {
        currentSocket = connectSocket();
      }, getReconnectDelayMs(failureCount));
      failureCount += 1;
      onClose(code);
    };

    return socket;
  }

  return () => {
    cancelReconnect?.();
    currentSocket.onopen = null;
    currentSocket.onmessage = null;
    currentSocket.onclose = null;
    currentSocket.close();
  };
}
