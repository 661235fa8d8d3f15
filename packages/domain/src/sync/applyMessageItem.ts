import type { Message } from '../model/message';
import { type Actor, canDispatch } from '../model/user';
import type { MessageOutboxItem, OutboxPayload } from './outboxItem';
import { assertDispatcher, type ReducerContext } from './reducers/context';
import { RejectionError } from './rejection';

/** Dispatchers share each driver's thread; a driver sees only their own messages. */
export function canViewMessage(actor: Actor, message: Message): boolean {
  const isParticipant = message.fromUserId === actor.id || message.toUserId === actor.id;

  return message.orgId === actor.orgId && (isParticipant || canDispatch(actor.role));
}

function createMessage(
  existing: Message | undefined,
  payload: OutboxPayload<'message', 'create'>,
  context: ReducerContext,
): Message {
  const { actor, now } = context;
  if (existing?.fromUserId === actor.id) return existing;
  if (existing) throw new RejectionError('duplicate_id', `message id ${payload.id} is in use`);

  const isInApp = payload.channel === 'in_app';
  if (!isInApp) assertDispatcher(context, `send a message by ${payload.channel}`);

  return {
    ...payload,
    orgId: actor.orgId,
    fromUserId: actor.id,
    sentAt: payload.sentAt && payload.sentAt < now ? payload.sentAt : now,
    deliveryStatus: isInApp ? 'sent' : 'queued',
    failureReason: null,
    fallbackChannel: null,
    readAt: null,
  };
}

/**
 * Returns the message after `item`. The caller checks the recipient, whom only it can look up.
 *
 * @throws {RejectionError} If the item cannot be applied.
 */
export function applyMessageItem(
  message: Message | undefined,
  item: MessageOutboxItem,
  context: ReducerContext,
): Message {
  if (item.op === 'create') return createMessage(message, item.payload, context);

  if (!message || !canViewMessage(context.actor, message)) {
    throw new RejectionError('record_not_found', `message ${item.payload.id} does not exist`);
  }

  if ('readAt' in item.payload) {
    if (message.toUserId !== context.actor.id) assertDispatcher(context, 'read for another user');

    return { ...message, readAt: message.readAt ?? item.payload.readAt };
  }

  assertDispatcher(context, 'retry a delivery');

  return message.deliveryStatus === 'failed'
    ? { ...message, deliveryStatus: 'queued', failureReason: null }
    : message;
}
