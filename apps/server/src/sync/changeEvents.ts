import type { Message, Move, PushMessage, User } from '@tiedown/domain';
import compact from 'lodash/compact.js';
import truncate from 'lodash/truncate.js';
import uniq from 'lodash/uniq.js';

import { buildInvalidationEvent, buildPushEvent, type ServerEvent } from '../realtime/serverEvents';
import type { Change, ChangeSet } from './changeSet';

const MAX_PREVIEW_LENGTH = 140;

interface Notification {
  userId: string;
  message: PushMessage;
}

/** Tells the phones that can see a changed row, or could before the change, to pull. */
export function listInvalidationEvents(orgId: string, changes: ChangeSet): ServerEvent[] {
  const { moves, messages, organisation } = changes;
  if (organisation) return [buildInvalidationEvent([`organisation:${orgId}`])];
  if (moves.length === 0 && messages.length === 0) return [];

  const userIds = compact([
    ...moves.flatMap(({ previous, current }) => [previous?.driverId, current.driverId]),
    ...messages.flatMap(({ current }) => [current.fromUserId, current.toUserId]),
  ]);
  const userAudiences = uniq(userIds).map((userId) => `user:${userId}` as const);

  return [buildInvalidationEvent([`dispatchers:${orgId}`, ...userAudiences])];
}

/** A cancelled move keeps its `driverId`, but nobody is to drive it. */
function findActiveDriverId(move: Move | undefined): string | null {
  return move && move.status !== 'cancelled' ? move.driverId : null;
}

function listMoveNotifications({ previous, current }: Change<Move>): Notification[] {
  const { id: moveId, customerName } = current;
  const subject = { moveId, reference: current.reference ?? '', customerName };
  const notifyUser = (
    userId: string | null,
    kind: Exclude<PushMessage['kind'], 'message'>,
    details = {},
  ) => (userId ? [{ userId, message: { kind, ...subject, ...details } }] : []);

  const previousDriverId = findActiveDriverId(previous);
  const driverId = findActiveDriverId(current);
  if (driverId !== previousDriverId) {
    const details = current.status === 'in_progress' ? { isHandover: true } : {};

    return [
      ...notifyUser(previousDriverId, 'move_withdrawn'),
      ...notifyUser(driverId, 'move_assigned', details),
    ];
  }

  return current.revision === previous?.revision ? [] : notifyUser(driverId, 'move_changed');
}

function listMessageNotifications(change: Change<Message>, sender: User): Notification[] {
  const { id: messageId, channel, fromUserId, toUserId, body, deliveryStatus } = change.current;

  const isRetry = change.previous?.deliveryStatus === 'failed' && deliveryStatus === 'queued';
  if (change.previous && !isRetry) return [];

  // An SMS or an email raises its own notification on the phone.
  if (channel === 'sms' || channel === 'email') return [];

  const preview = truncate(body, { length: MAX_PREVIEW_LENGTH, omission: '…' });
  const content = { messageId, fromUserId, senderName: sender.displayName, preview };

  return [{ userId: toUserId, message: { kind: 'message', ...content } }];
}

/** Lists the push messages for what `actor` changed. Nobody is notified of their own change. */
export function listPushEvents(changes: ChangeSet, actor: User): ServerEvent[] {
  const notifications = [
    ...changes.moves.flatMap(listMoveNotifications),
    ...changes.messages.flatMap((change) => listMessageNotifications(change, actor)),
  ];

  return notifications
    .filter(({ userId }) => userId !== actor.id)
    .map(({ userId, message }) => buildPushEvent(userId, message));
}
