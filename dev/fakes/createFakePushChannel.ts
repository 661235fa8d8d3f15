import { createPushEmitter } from '@/device/pushChannel/createPushEmitter';
import type { PushChannel } from '@/device/pushChannel/types';

/** A channel with no server: `emitMessage`, `emitInvalidation` and `emitPositions` deliver. */
export function createFakePushChannel() {
  return {
    ...createPushEmitter(),
    register: () => Promise.resolve('fake-push-token'),
    unregister: () => undefined,
  } satisfies PushChannel;
}
