import type { DriverPosition, PushMessage } from '@tiedown/domain';

function createTopic<Arguments extends unknown[]>() {
  const handlers = new Set<(...args: Arguments) => void>();

  return {
    emit: (...args: Arguments) => handlers.forEach((handler) => handler(...args)),
    subscribe: (handler: (...args: Arguments) => void) => {
      handlers.add(handler);

      return () => {
        handlers.delete(handler);
      };
    },
  };
}

/** Keeps the subscribers of a `PushChannel`. */
export function createPushEmitter() {
  const messages = createTopic<[PushMessage]>();
  const invalidations = createTopic<[]>();
  const positions = createTopic<[DriverPosition[]]>();

  return {
    onMessage: messages.subscribe,
    onInvalidate: invalidations.subscribe,
    onPositions: positions.subscribe,
    emitMessage: messages.emit,
    emitInvalidation: invalidations.emit,
    emitPositions: positions.emit,
  };
}
