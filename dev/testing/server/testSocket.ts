import { once } from 'node:events';

import { type ServerFrame, serverFrameSchema } from '@tiedown/domain';
import { WebSocket } from 'ws';

/**
 * Opens the socket, sends `token` and waits until it is ready or closed. `frames` then collects
 * what follows the `ready` frame. Closing the server closes the socket.
 */
export async function openTestSocket(server: { url: string }, token: string) {
  const socket = new WebSocket(`${server.url}/socket`);
  const closeCode = new Promise<number>((resolve) => socket.once('close', resolve));
  const frames: ServerFrame[] = [];

  socket.on('message', (data: Buffer) => {
    const frame = serverFrameSchema.parse(JSON.parse(data.toString()));
    if (frame.topic !== 'ready') frames.push(frame);
  });

  await once(socket, 'open');
  socket.send(JSON.stringify({ token }));
  await Promise.race([once(socket, 'message'), closeCode]);

  return { socket, frames, closeCode };
}
