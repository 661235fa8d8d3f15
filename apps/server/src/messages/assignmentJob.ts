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

import { buildJob, type JobDefinition } from '../jobs/jobQueue';
import type { JobPlanner } from '../sync/jobPlanner';
import { type DeliveryDependencies, sendDelivery } from './sendDelivery';
import { DeliveryError } from './DeliveryError';

const jobDataSchema = z.object({
  moveId: idSchema,
  driverId: idSchema,
  assignedAt: timestampSchema,
});
type Assignment = z.infer<typeof jobDataSchema>;

export const ASSIGNMENT_JOB: JobDefinition<Assignment> = {
  name: 'send_assignment_fallback',
  dataSchema: jobDataSchema,
  concurrency: 2,
};

export const assignmentJobPlanner: JobPlanner = {
  planMoveJobs({ previous, current: { id: moveId, driverId, assignedAt } }, actor) {
    const isUnchanged = driverId === previous?.driverId && assignedAt === previous.assignedAt;
    if (isUnchanged || !driverId || !assignedAt || driverId === actor.id) return [];

    return [
      buildJob(ASSIGNMENT_JOB, { moveId, driverId, assignedAt }, { delayS: FALLBACK_DELAY_S }),
    ];
  },
};

function describeAssignment(move: Move) {
  const subject = `New move ${move.reference ?? ''} for ${move.customerName}`;
  const nextStop = findNextStop(move);
  const lines = [
    `${subject}.`,
    nextStop && `Next stop: ${nextStop.address}.`,
    'Open Tiedown for the details.',
  ];

  return { subject, text: compact(lines).join('\n') };
}

/** Tells the driver by SMS or email, unless the assignment has reached the phone or was replaced. */
export async function sendAssignmentFallback(
  dependencies: DeliveryDependencies,
  { moveId, driverId, assignedAt }: Assignment,
): Promise<void> {
  const [move] = await dependencies.syncRepository.loadMoves([moveId]);
  const isCurrent = move?.driverId === driverId && move.assignedAt === assignedAt;
  if (!isCurrent || !isAssignmentUnacknowledged(move)) return;

  try {
    await sendDelivery(dependencies, {
      id: `${moveId}.${Date.parse(assignedAt)}`,
      recipientId: driverId,
      channel: 'fallback',
      ...describeAssignment(move),
    });
  } catch (error) {
    if (!(error instanceof DeliveryError) || error.isRetryable) throw error;

    // The Board keeps showing the assignment as not received.
    dependencies.logger.warn({ err: error, moveId }, 'Assignment fallback failed');
  }
}
