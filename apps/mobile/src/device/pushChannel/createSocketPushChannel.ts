import { serverFrameSchema, UNAUTHORIZED_CLOSE_CODE } from '@tiedown/domain';

import { parseJson } from '@/api/parseJson';
import type { Clock } from '@/device/clock/types';

import { createPushEmitter } from './createPushEmitter';
import { openReconnectingSocket } from './openReconnectingSocket';
import type { PushChannel } from './types';

interface SocketPushChannelOptions {
  apiUrl: string;
  clock: Clock;
  createSocket: (url: string) => WebSocket;
}

export function createSocketPushChannel(options: SocketPushChannelOptions): PushChannel {
  const { apiUrl, clock, createSocket } = options;
  const { emitMessage, emitInvalidation, emitPositions, ...subscriptions } = createPushEmitter();
  let endRegistration: (() => void) | undefined;

  function handleFrame(text: string, onReady: (pushToken: string) => void): void {
    // A newer server may send topics that this version does not know.
    const frame = serverFrameSchema.safeParse(parseJson(text)).data;

    switch (frame?.topic) {
      case 'ready':
        onReady(frame.pushToken);
        // Changes made while the socket was down were not announced.
        emitInvalidation();
        break;
      case 'invalidate':
        emitInvalidation();
        break;
      case 'push':
        emitMessage(frame.message);
        break;
      case 'positions':
        emitPositions(frame.positions);
    }
  }

  function startRegistration(sessionToken: string): Promise<string | null> {
    endRegistration?.();

    return new Promise((resolve) => {
      const closeSocket = openReconnectingSocket({
        clock,
        createSocket: () => createSocket(`${apiUrl.replace(/^http/, 'ws')}/socket`),
        firstFrame: JSON.stringify({ token: sessionToken }),
        onFrame: (text) => handleFrame(text, resolve),
        onClose: (code) => {
          // The pull that follows gets the 401 that signs the user out.
          if (code === UNAUTHORIZED_CLOSE_CODE) emitInvalidation();
        },
      });

      endRegistration = () => {
        closeSocket();
        resolve(null);
      };
    });
  }

  return { ...subscriptions, register: startRegistration, unregister: () => endRegistration?.() };
}
