import { z } from 'zod';

import { idSchema, timestampSchema } from '../model/fields';
import type { Message } from '../model/message';
import type { Move } from '../model/move';
import { isMoveOpen } from '../moves/itinerary';

/** The limit of each list in one request. */
export const MAX_ACKNOWLEDGEMENT_COUNT = 100;

/** What a phone has stored. `assignedAt` tells an assignment from a later one of the same move. */
export const acknowledgementsSchema = z.object({
  messageIds: z.array(idSchema).max(MAX_ACKNOWLEDGEMENT_COUNT),
  assignments: z
    .array(z.object({ moveId: idSchema, assignedAt: timestampSchema }))
    .max(MAX_ACKNOWLEDGEMENT_COUNT),
});
export type Acknowledgements = z.infer<typeof acknowledgementsSchema>;

/** Includes a failed push, because it still arrives when the app is next opened. */
export function canAcknowledgeMessage(userId: string, message: Message): boolean {
  const { toUserId, channel, deliveryStatus } = message;

  return toUserId === userId && channel === 'push' && deliveryStatus !== 'sent';
}

export function canAcknowledgeAssignment(userId: string, move: Move): boolean {
  return move.driverId === userId && isMoveOpen(move) && move.assignmentAcknowledgedAt === null;
}
