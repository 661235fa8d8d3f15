import {
  FALLBACK_DELAY_S,
  findNextStop,
  idSchema,
  isAssignmentUnacknowledged,
  type Move,
  timestampSchema,
} from '@tiedown/domain';
import compact from 'lodash/compact.js';
import { z } from 'zod';

import type { AppDependencies } from '../dependencies';
import { buildJob, type JobDefinition } from '../jobs/jobQueue';
import type { JobPlanner } from '../sync/jobPlanner';
import { type DeliveryDependencies, sendDelivery } from './sendDelivery';
import { DeliveryError } from './DeliveryError';

/** The moves that one push assigns to a driver share `assignedAt`, and so one job and one SMS. */
const jobDataSchema = z.object({ driverId: idSchema, assignedAt: timestampSchema });
type Assignment = z.infer<typeof jobDataSchema>;

export const ASSIGNMENT_JOB: JobDefinition<Assignment> = {
  name: 'send_assignment_fallback',
  dataSchema: jobDataSchema,
  concurrency: 2,
};

export const assignmentJobPlanner: JobPlanner = {
  planMoveJobs({ previous, current: { driverId, assignedAt } }, actor) {
    const isUnchanged = driverId === previous?.driverId && assignedAt === previous.assignedAt;
    if (isUnchanged || !driverId || !assignedAt || driverId === actor.id) return [];

    return [buildJob(ASSIGNMENT_JOB, { driverId, assignedAt }, { delayS: FALLBACK_DELAY_S })];
  },
};

function describeAssignment(move: Move, otherMoves: Move[]) {
  const subject = `New move ${move.reference ?? ''} for ${move.customerName}`;
  const nextStop = findNextStop(move);
  const isHandover = [move, ...otherMoves].some(({ status }) => status === 'in_progress');
  const lines = [
    `${subject}.`,
    nextStop && `Next stop: ${nextStop.address}.`,
    otherMoves.length > 0 && `Other new moves: ${otherMoves.length}.`,
    isHandover
      ? 'Open Tiedown now to start sharing your location.'
      : 'Open Tiedown for the details.',
  ];

  return { subject, text: compact(lines).join('\n') };
}

/** Tells the driver by SMS or email, unless the assignment has reached the phone or was replaced. */
export async function sendAssignmentFallback(
  dependencies: DeliveryDependencies & Pick<AppDependencies, 'database'>,
  { driverId, assignedAt }: Assignment,
): Promise<void> {
  const rows = await dependencies.database
    .selectFrom('moves')
    .select('id')
    .where('driverId', '=', driverId)
    .where('assignedAt', '=', assignedAt)
    .orderBy('reference')
    .execute();
  const moves = await dependencies.syncRepository.loadMoves(rows.map(({ id }) => id));

  const [move, ...otherMoves] = moves.filter(isAssignmentUnacknowledged);
  if (!move) return;

  try {
    await sendDelivery(dependencies, {
      id: `${driverId}.${Date.parse(assignedAt)}`,
      recipientId: driverId,
      channel: 'fallback',
      ...describeAssignment(move, otherMoves),
    });
  } catch (error) {
    if (!(error instanceof DeliveryError) || error.isRetryable) throw error;

    // The Board keeps showing the assignment as not received.
    dependencies.logger.warn({ err: error, driverId }, 'Assignment fallback failed');
  }
}
