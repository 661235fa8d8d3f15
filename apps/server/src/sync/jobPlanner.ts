import type { Actor, Message, Move } from '@tiedown/domain';
import uniqBy from 'lodash/uniqBy.js';

import type { JobRequest } from '../jobs/jobQueue';
import type { Change, ChangeSet } from './changeSet';

/** A feature's pure rules for the jobs that a pushed change causes. They commit with the push. */
export interface JobPlanner {
  planMoveJobs?: (change: Change<Move>, actor: Actor) => JobRequest[];
  planMessageJobs?: (change: Change<Message>, actor: Actor) => JobRequest[];
}

/** Equal jobs that several changes cause are returned once. */
export function planJobs(planners: JobPlanner[], changes: ChangeSet, actor: Actor): JobRequest[] {
  const jobs = planners.flatMap(({ planMoveJobs, planMessageJobs }) => [
    ...changes.moves.flatMap((change) => planMoveJobs?.(change, actor) ?? []),
    ...changes.messages.flatMap((change) => planMessageJobs?.(change, actor) ?? []),
  ]);

  return uniqBy(jobs, (job) => JSON.stringify(job));
}
