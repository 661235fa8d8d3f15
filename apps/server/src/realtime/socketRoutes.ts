import type { FastifyPluginCallback } from 'fastify';

import type { ChangeNotifier } from './changeNotifier';
import { startHeartbeat } from './socketHeartbeat';
import { createSocketRegistry } from './socketRegistry';
import { runSocketSession, type SocketSessionOptions } from './socketSession';

interface SocketOptions extends SocketSessionOptions {
  changeNotifier: ChangeNotifier;
}

export const socketRoutes: FastifyPluginCallback<SocketOptions> = (app, options, done) => {
  const registry = createSocketRegistry();
  options.changeNotifier.subscribe(registry.deliverEvent);

  // The upgrade request needs no token, because the first frame carries it.
  app.get('/socket', { schema: { security: [] }, websocket: true }, async (socket) => {
    startHeartbeat(socket);
    await runSocketSession(socket, registry, options);
  });

  done();
};
