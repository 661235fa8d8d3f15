import type { Actor, Message, Move } from '@tiedown/domain';

import type { JobRequest } from '../jobs/jobQueue';
import type { Change, ChangeSet } from './changeSet';

/** A feature's pure rules for the jobs that a pushed change causes. They commit with the push. */
export interface JobPlanner {
  planMoveJobs?: (change: Change<Move>, actor: Actor) => JobRequest[];
  planMessageJobs?: (change: Change<Message>, actor: Actor) => JobRequest[];
}

export function planJobs(planners: JobPlanner[], changes: ChangeSet, actor: Actor): JobRequest[] {
  return planners.flatMap(({ planMoveJobs, planMessageJobs }) => [
    ...changes.moves.flatMap((change) => planMoveJobs?.(change, actor) ?? []),
    ...changes.messages.flatMap((change) => planMessageJobs?.(change, actor) ?? []),
  ]);
}
