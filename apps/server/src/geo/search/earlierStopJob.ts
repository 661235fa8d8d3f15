import { idSchema, listActiveStops, type Move, timestampSchema } from '@tiedown/domain';
import differenceWith from 'lodash/differenceWith.js';
import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import { z } from 'zod';

import { buildJob, type JobDefinition } from '../../jobs/jobQueue';
import type { JobPlanner } from '../../sync/jobPlanner';
import { EARLIER_STOP_FIELDS, earlierStopSchema } from './earlierStops';

const dataSchema = z.object({
  orgId: idSchema,
  stops: z.array(earlierStopSchema.extend({ lastUsedAt: timestampSchema })),
});

/** Indexes stops for the address search, outside the push and its lock. */
export const EARLIER_STOP_JOB: JobDefinition<z.infer<typeof dataSchema>> = {
  name: 'index_stops',
  dataSchema,
};

function listSearchableFields(move: Move | undefined) {
  return move ? listActiveStops(move).map((stop) => pick(stop, EARLIER_STOP_FIELDS)) : [];
}

export const earlierStopJobPlanner: JobPlanner = {
  planMoveJobs({ previous, current }) {
    if (previous?.revision === current.revision) return [];

    const changedStops = differenceWith(
      listSearchableFields(current),
      listSearchableFields(previous),
      isEqual,
    );
    const stops = changedStops.map((stop) => ({ ...stop, lastUsedAt: current.updatedAt }));

    return stops.length > 0 ? [buildJob(EARLIER_STOP_JOB, { orgId: current.orgId, stops })] : [];
  },
};
