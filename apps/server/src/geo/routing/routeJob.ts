import { getRouteKey, idSchema, listActiveStops, toMoveRoute } from '@tiedown/domain';
import { z } from 'zod';

import type { AppDependencies } from '../../dependencies';
import { buildJob, type JobDefinition } from '../../jobs/jobQueue';
import { loadMoves } from '../../moves/loadMoves';
import type { JobPlanner } from '../../sync/jobPlanner';
import { updateMove } from '../../sync/serverUpdates';
import { getTruckDimensions } from './getTruckDimensions';

export const ROUTE_JOB: JobDefinition<{ moveId: string }> = {
  name: 'route_move',
  dataSchema: z.object({ moveId: idSchema }),
};

/** A move with a boat or an aircraft has the source `great_circle`, so it never gets a job. */
export const routeJobPlanner: JobPlanner = {
  planMoveJobs({ previous, current }) {
    if (current.routeSource !== 'estimated') return [];

    // The source counts too: an edit and its reversal in one push reset the route but not the key.
    const hasJob =
      previous?.routeSource === 'estimated' && getRouteKey(previous) === getRouteKey(current);
    return hasJob ? [] : [buildJob(ROUTE_JOB, { moveId: current.id })];
  },
};

/** Replaces a move's estimated route with the road route. Routing runs outside the sync lock. */
export async function saveRoadRoute(
  dependencies: Pick<AppDependencies, 'database' | 'routingEngine' | 'syncRepository'>,
  moveId: string,
): Promise<void> {
  const { database, routingEngine } = dependencies;
  const [move] = await loadMoves(database, [moveId]);
  if (move?.routeSource !== 'estimated') return;

  const stops = listActiveStops(move);
  if (stops.length < 2) return;

  const route = await routingEngine.calculateRoute(
    stops,
    await getTruckDimensions(database, move.orgId),
  );

  // If an edit changed the stops meanwhile, this result is stale and that edit has its own job.
  await updateMove(dependencies, { orgId: move.orgId, moveId }, (latest) =>
    getRouteKey(latest) === getRouteKey(move)
      ? { ...latest, ...toMoveRoute(route, stops) }
      : latest,
  );
}
