// A departure and its files arrive in any order. Each commits before it looks for the other, so the
// last to arrive always starts a job that sees both. A job with nothing to issue does nothing.
import { idSchema, type Move } from '@tiedown/domain';
import { z } from 'zod';

import { buildJob, type JobDefinition } from '../jobs/jobQueue';
import type { JobPlanner } from '../sync/jobPlanner';
import type { DocumentDependencies } from './documentDependencies';

export const ISSUE_JOB: JobDefinition<{ moveId: string }> = {
  name: 'issue_documents',
  dataSchema: z.object({ moveId: idSchema }),
};

function countDepartedStopRecords(move: Move): number {
  const departedStops = move.stops.filter((stop) => stop.status === 'departed');
  const stopIds = new Set<string | null>(departedStops.map((stop) => stop.id));

  return [
    ...move.stopEvents,
    ...move.conditionReports,
    ...move.exceptions,
    ...move.signatures,
  ].filter((record) => !record.isConflict && stopIds.has(record.stopId)).length;
}

export const issueJobPlanner: JobPlanner = {
  planMoveJobs({ previous, current }) {
    const previousRecordCount = previous ? countDepartedStopRecords(previous) : 0;
    if (countDepartedStopRecords(current) === previousRecordCount) return [];

    return [buildJob(ISSUE_JOB, { moveId: current.id })];
  },
};

export function createUploadListener({
  database,
  jobQueue,
}: Pick<DocumentDependencies, 'database' | 'jobQueue'>) {
  return async (moveId: string): Promise<void> => {
    const departedStop = await database
      .selectFrom('stops')
      .select('id')
      .where('moveId', '=', moveId)
      .where('status', '=', 'departed')
      .executeTakeFirst();

    if (departedStop) await jobQueue.enqueueJobs(database, [buildJob(ISSUE_JOB, { moveId })]);
  };
}
