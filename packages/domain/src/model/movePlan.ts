import { z } from 'zod';

import {
  dateSchema,
  defaultToNull,
  describeIssue,
  emailSchema,
  idSchema,
  nameSchema,
  shortTextSchema,
  textSchema,
} from './fields';
import { MAX_STOP_COUNT, MAX_VEHICLE_COUNT } from './limits';
import { type StopPlan, stopPlanSchema } from './stop';
import { type VehiclePlan, vehiclePlanSchema } from './vehicle';

export const moveDetailsSchema = z.object({
  id: idSchema,
  customerName: nameSchema,
  customerPhone: defaultToNull(shortTextSchema),
  customerEmail: defaultToNull(emailSchema),
  externalReference: defaultToNull(shortTextSchema),
  plannedDate: defaultToNull(dateSchema),
  notes: defaultToNull(textSchema),
  driverId: defaultToNull(idSchema),
});

interface PlanIssue {
  path: (string | number)[];
  reason: string;
  message: string;
}

function listDuplicateIssues<Row>(collection: string, rows: Row[], field: keyof Row & string) {
  const values = rows.map((row) => row[field]);

  return values.flatMap((value, index): PlanIssue[] => {
    if (values.indexOf(value) === index) return [];

    const message = `${String(value)} occurs more than once`;
    return [{ path: [collection, index, field], reason: 'duplicate', message }];
  });
}

function listWindowIssues({ windowStart, windowEnd }: StopPlan, index: number): PlanIssue[] {
  if (!windowStart || !windowEnd || windowStart <= windowEnd) return [];

  const message = `${windowEnd} is before windowStart ${windowStart}`;
  return [{ path: ['stops', index, 'windowEnd'], reason: 'window_order', message }];
}

function listVehicleStopIssues(
  vehicle: VehiclePlan,
  index: number,
  stops: StopPlan[],
): PlanIssue[] {
  const pickupStop = stops.find((stop) => stop.id === vehicle.pickupStopId);
  const dropoffStop = stops.find((stop) => stop.id === vehicle.dropoffStopId);
  const pickupPath = ['vehicles', index, 'pickupStopId'];
  const dropoffPath = ['vehicles', index, 'dropoffStopId'];

  if (pickupStop?.kind !== 'pickup') {
    const message = `${vehicle.pickupStopId} is not a pickup stop of this move`;
    return [{ path: pickupPath, reason: 'pickup_stop_required', message }];
  }
  if (dropoffStop?.kind !== 'dropoff') {
    const message = `${vehicle.dropoffStopId} is not a dropoff stop of this move`;
    return [{ path: dropoffPath, reason: 'dropoff_stop_required', message }];
  }
  if (dropoffStop.seq < pickupStop.seq) {
    const message = `dropoff seq ${dropoffStop.seq} is before pickup seq ${pickupStop.seq}`;
    return [{ path: dropoffPath, reason: 'dropoff_before_pickup', message }];
  }

  return [];
}

const stopPlansSchema = z.array(stopPlanSchema).max(MAX_STOP_COUNT, { abort: true });
const vehiclePlansSchema = z.array(vehiclePlanSchema).max(MAX_VEHICLE_COUNT, { abort: true });

function refineItinerary(
  { stops, vehicles }: { stops: StopPlan[]; vehicles: VehiclePlan[] },
  context: z.RefinementCtx,
): void {
  const issues = [
    ...listDuplicateIssues('stops', stops, 'id'),
    ...listDuplicateIssues('stops', stops, 'seq'),
    ...listDuplicateIssues('vehicles', vehicles, 'id'),
    ...listDuplicateIssues('vehicles', vehicles, 'identifier'),
    ...stops.flatMap(listWindowIssues),
    ...vehicles.flatMap((vehicle, index) => listVehicleStopIssues(vehicle, index, stops)),
  ];

  for (const { path, reason, message } of issues) {
    context.addIssue({ code: 'custom', path, ...describeIssue(reason, message) });
  }
}

/** What a dispatcher saves to create a move. */
export const movePlanSchema = moveDetailsSchema
  .extend({ stops: stopPlansSchema.min(2), vehicles: vehiclePlansSchema.min(1) })
  .superRefine(refineItinerary);
export type MovePlan = z.infer<typeof movePlanSchema>;

/** The revision that an edit is based on. */
const revisionSchema = z.int32().min(1);

/** Whether it may be empty depends on the move: see `canSaveWithoutVehicles`. */
export const moveEditSchema = moveDetailsSchema
  .extend({ stops: stopPlansSchema, vehicles: vehiclePlansSchema, revision: revisionSchema })
  .superRefine(refineItinerary);
export type MoveEdit = z.infer<typeof moveEditSchema>;

export const nonEmptyMoveEditSchema = movePlanSchema.safeExtend({ revision: revisionSchema });
