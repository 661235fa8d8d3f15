import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import orderBy from 'lodash/orderBy.js';

import type { Message } from '../model/message';
import { type Actor, canDispatch, type Member } from '../model/user';

/** The messages between one driver and all dispatchers. */
export interface Thread {
  driverId: string;
  /** Oldest first. */
  messages: Message[];
  /** What the other side wrote and nobody on the viewer's side has read. */
  unreadMessages: Message[];
}

/** True if `message` was written by the side of the thread that `viewerId` is not on. */
export function isIncomingMessage(message: Message, driverId: string, viewerId: string): boolean {
  const isFromDriver = message.fromUserId === driverId;

  return viewerId === driverId ? !isFromDriver : isFromDriver;
}

/**
 * Groups `messages`, which are oldest first, into threads, the most recently active first. An
 * administrator who drives has their own thread beside those of the other drivers.
 */
export function listThreads(messages: Message[], viewer: Actor, members: Member[]): Thread[] {
  const membersById = keyBy(members, 'id');

  // Roles cannot tell the direction between two administrators, so the channel decides first.
  function getDriverId({ channel, fromUserId, toUserId }: Message): string {
    if (!canDispatch(viewer.role)) return viewer.id;
    if (channel !== 'in_app') return toUserId;

    const isToDriver =
      membersById[toUserId]?.role === 'driver' && membersById[fromUserId]?.role !== 'driver';
    return isToDriver ? toUserId : fromUserId;
  }

  const threads = Object.entries(groupBy(messages, getDriverId)).map(([driverId, group]) => ({
    driverId,
    messages: group,
    unreadMessages: group.filter(
      (message) => message.readAt === null && isIncomingMessage(message, driverId, viewer.id),
    ),
  }));

  return orderBy(threads, (thread) => thread.messages.at(-1)?.sentAt, 'desc');
}

/** Returns whom a driver's reply notifies: the dispatcher who wrote last, or else any active one. */
export function findReplyRecipient(thread: Thread, members: Member[]): Member | undefined {
  const candidates = members.filter(
    ({ id, role, active }) => active && canDispatch(role) && id !== thread.driverId,
  );
  const senderIds = thread.messages.map((message) => message.fromUserId);

  return orderBy(
    candidates,
    [({ id }) => senderIds.lastIndexOf(id), ({ role }) => role === 'dispatcher'],
    ['desc', 'desc'],
  )[0];
}
