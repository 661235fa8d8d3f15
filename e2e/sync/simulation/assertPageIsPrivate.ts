import assert from 'node:assert/strict';

import type { PullResponse, User } from '@tiedown/domain';

/** Checks that a driver receives no move, expense, message or identity of another driver. */
export function assertPageIsPrivate(user: User, { moves, messages, users }: PullResponse): void {
  if (user.role !== 'driver') return;

  const leakedRows = [
    ...moves.filter((move) => move.driverId !== user.id),
    ...moves.flatMap((move) => move.expenses).filter((expense) => expense.driverId !== user.id),
    ...messages.filter((message) => ![message.fromUserId, message.toUserId].includes(user.id)),
    ...users.filter((member) => member.role === 'driver' && member.id !== user.id),
  ];

  assert.deepEqual(leakedRows, [], `${user.displayName} received another driver's data`);
}
