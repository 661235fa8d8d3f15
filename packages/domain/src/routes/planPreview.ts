import type { Move } from '../model/move';
import type { MovePlan } from '../model/movePlan';
import type { MoveRoute } from '../model/route';
import { buildStraightRoute } from './straightRoute';

const UNSAVED = { moveId: '', removedAt: null };
const UNVISITED = { status: 'pending', arrivedAt: null, departedAt: null } as const;
const UNSCANNED = {
  pickedUpAt: null,
  deliveredAt: null,
  removalReason: null,
  isFollowUpDeclined: false,
};

export type PlanPreview = MoveRoute & Pick<Move, 'stops' | 'vehicles'>;

/** Gives an unsaved plan the shape of a move, with the route that needs no server. */
export function buildPlanPreview(plan: Pick<MovePlan, 'stops' | 'vehicles'>): PlanPreview {
  const itinerary = {
    stops: plan.stops.map((stop) => ({ ...stop, ...UNSAVED, ...UNVISITED })),
    vehicles: plan.vehicles.map((vehicle) => ({ ...vehicle, ...UNSAVED, ...UNSCANNED })),
  };

  return { ...itinerary, ...buildStraightRoute(itinerary) };
}
