import { once } from 'node:events';

import type { WebSocket } from '@fastify/websocket';
import {
  authenticationFrameSchema,
  type ServerFrame,
  UNAUTHORIZED_CLOSE_CODE,
} from '@tiedown/domain';

import type { SessionOptions } from '../auth/authOptions';
import { ACCESS_CHECK_INTERVAL_MS, authenticateToken } from '../auth/sessions';
import type { Logger } from '../logger';
import type { SocketConnection, SocketRegistry } from './socketRegistry';

const AUTHENTICATION_TIMEOUT_MS = 10_000;

/** A phone that falls this far behind is disconnected, and catches up by pulling. */
const MAX_BUFFERED_BYTES = 4 * 1024 * 1024;

const POLICY_VIOLATION_CLOSE_CODE = 1008;
const TRY_AGAIN_CLOSE_CODE = 1013;

export interface SocketSessionOptions extends SessionOptions {
  logger: Logger;
}

/** Returns undefined if the first frame is late or malformed. */
async function receiveToken(socket: WebSocket): Promise<string | undefined> {
  try {
    const signal = AbortSignal.timeout(AUTHENTICATION_TIMEOUT_MS);
    const [frame] = (await once(socket, 'message', { signal })) as [Buffer];

    return authenticationFrameSchema.parse(JSON.parse(frame.toString())).token;
  } catch {
    return undefined;
  }
}

/** Authenticates `socket` by its first frame, and keeps it in `registry` until it closes. */
export async function runSocketSession(
  socket: WebSocket,
  registry: SocketRegistry,
  options: SocketSessionOptions,
): Promise<void> {
  // A slow network must not sign the user out, so a late frame does not close with 4401.
  const token = await receiveToken(socket);
  if (token === undefined) {
    socket.close(POLICY_VIOLATION_CLOSE_CODE);
    return;
  }

  const findActor = async () => (await authenticateToken(options, token))?.actor;

  const actor = await findActor();
  if (!actor) {
    socket.close(UNAUTHORIZED_CLOSE_CODE);
    return;
  }
  if (socket.readyState !== socket.OPEN) return;

  const requestReconnect = () => socket.close(TRY_AGAIN_CLOSE_CODE);

  const verifyAccess = async () => {
    try {
      const currentActor = await findActor();
      if (!currentActor) socket.close(UNAUTHORIZED_CLOSE_CODE);
      else if (currentActor.role !== actor.role) requestReconnect();
    } catch (error) {
      options.logger.warn(error, 'Socket access check failed');
      requestReconnect();
    }
  };

  const connection: SocketConnection = {
    actor,
    requestReconnect,
    verifyAccess: () => void verifyAccess(),
    sendText(text) {
      if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
      else socket.send(text);
    },
  };

  const accessTimer = setInterval(connection.verifyAccess, ACCESS_CHECK_INTERVAL_MS);
  registry.addConnection(connection);
  socket.once('close', () => {
    clearInterval(accessTimer);
    registry.removeConnection(connection);
  });

  // A revocation between the first check and the registration was announced to nobody.
  await verifyAccess();

  const readyFrame: ServerFrame = { topic: 'ready', pushToken: `user:${actor.id}` };
  connection.sendText(JSON.stringify(readyFrame));
}
