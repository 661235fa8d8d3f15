import { EventEmitter } from 'node:events';

import { beforeEach, expect, test, vi } from 'vitest';

import { HEARTBEAT_INTERVAL_MS, startHeartbeat } from './socketHeartbeat';

let socket;

beforeEach(() => {
  vi.useFakeTimers();
  socket = Object.assign(new EventEmitter(), { ping: vi.fn(), terminate: vi.fn() });
  startHeartbeat(socket);

  return () => vi.useRealTimers();
});

test('keeps a socket that answers each ping', () => {
  socket.ping.mockImplementation(() => socket.emit('pong'));

  vi.advanceTimersByTime(5 * HEARTBEAT_INTERVAL_MS);

  expect(socket.ping).toHaveBeenCalledTimes(5);
  expect(socket.terminate).not.toHaveBeenCalled();
});

test('terminates a socket that misses a ping', () => {
  vi.advanceTimersByTime(2 * HEARTBEAT_INTERVAL_MS);

  expect(socket.terminate).toHaveBeenCalledOnce();
});
