import type { ChangeNotifier } from '@tiedown/server/src/realtime/changeNotifier';
import type { ServerEvent } from '@tiedown/server/src/realtime/serverEvents';

export function createMemoryChangeNotifier(): ChangeNotifier {
  const listeners = new Set<(event: ServerEvent) => void>();

  return {
    publishEvents(events) {
      for (const event of events) {
        for (const listener of listeners) listener(event);
      }
      return Promise.resolve();
    },

    subscribe(listener) {
      listeners.add(listener);
    },

    close() {
      listeners.clear();
      return Promise.resolve();
    },
  };
}
