import type { DriverPosition, PushMessage, ServerFrame } from '@tiedown/domain';

/** Names a set of sockets: those of a user, or of an organisation's dispatchers or members. */
export type Audience = `${'user' | 'dispatchers' | 'organisation'}:${string}`;

export type ServerEvent =
  | { type: 'frame'; audiences: Audience[]; frame: ServerFrame }
  | { type: 'access_changed'; userId: string }
  | { type: 'jobs_enqueued'; name: string }
  // Emitted by a notifier to its own process, which may have missed any of the other events.
  | { type: 'reconnected' };

/** Makes the phones of `audiences` pull. A socket in several of them gets one frame. */
export function buildInvalidationEvent(audiences: Audience[]): ServerEvent {
  return { type: 'frame', audiences, frame: { topic: 'invalidate' } };
}

export function buildPushEvent(userId: string, message: PushMessage): ServerEvent {
  return { type: 'frame', audiences: [`user:${userId}`], frame: { topic: 'push', message } };
}

export function buildPositionsEvent(orgId: string, positions: DriverPosition[]): ServerEvent {
  return {
    type: 'frame',
    audiences: [`dispatchers:${orgId}`],
    frame: { topic: 'positions', positions },
  };
}

/** Closes each socket of the user whose session has ended or that was opened in another role. */
export function buildAccessChangeEvent(userId: string): ServerEvent {
  return { type: 'access_changed', userId };
}
