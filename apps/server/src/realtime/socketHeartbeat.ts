import type { WebSocket } from '@fastify/websocket';

/** Shorter than the 60 s after which common reverse proxies close an idle connection. */
export const HEARTBEAT_INTERVAL_MS = 30_000;

/** Pings `socket`, and terminates it when a ping is still unanswered at the time of the next. */
export function startHeartbeat(socket: WebSocket): void {
  let isPongPending = false;

  const timer = setInterval(() => {
    if (isPongPending) {
      socket.terminate();
      return;
    }

    isPongPending = true;
    socket.ping();
  }, HEARTBEAT_INTERVAL_MS);

  socket.on('pong', () => {
    isPongPending = false;
  });
  socket.once('close', () => clearInterval(timer));
}
