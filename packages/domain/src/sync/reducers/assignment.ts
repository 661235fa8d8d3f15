import union from 'lodash/union.js';

import type { Move } from '../../model/move';
import type { ReducerContext } from './context';

/** Starts a new assignment, which the driver's phone has yet to acknowledge. */
export function assignDriver(move: Move, driverId: string | null, { now }: ReducerContext): Move {
  return {
    ...move,
    driverId,
    assigneeIds: driverId ? union(move.assigneeIds, [driverId]) : move.assigneeIds,
    assignedAt: driverId ? now : null,
    assignmentAcknowledgedAt: null,
  };
}
