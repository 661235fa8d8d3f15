import { randomUUID } from 'node:crypto';

import {
  isStopOfVehicle,
  type MoveEdit,
  renumberStops,
  type StopKind,
  type VehiclePlan,
} from '@tiedown/domain';

import { ACCORD, buildLoad, DALLAS_PICKUP, TAMPA_DROPOFF } from '../../builders';

export type PickOption = <Option>(options: Option[]) => Option;

type PlanEdit = (plan: MoveEdit, pickOption: PickOption) => Partial<MoveEdit>;

/** Few, so that edits often enter a vehicle again. */
const IDENTIFIERS = buildLoad(4).map((vehicle) => vehicle.identifier);

function listStopIds(plan: MoveEdit, kind: StopKind): string[] {
  return plan.stops.filter((stop) => stop.kind === kind).map((stop) => stop.id);
}

function patchVehicle(plan: MoveEdit, { id }: VehiclePlan, patch: Partial<VehiclePlan>) {
  return { vehicles: plan.vehicles.map((row) => (row.id === id ? { ...row, ...patch } : row)) };
}

export function addDropoff(plan: MoveEdit, vehicle: VehiclePlan): Partial<MoveEdit> {
  const stop = { ...TAMPA_DROPOFF, id: randomUUID() };

  return {
    stops: renumberStops([...plan.stops, stop]),
    ...patchVehicle(plan, vehicle, { dropoffStopId: stop.id }),
  };
}

function addPickup(plan: MoveEdit, vehicle: VehiclePlan): Partial<MoveEdit> {
  const stop = { ...DALLAS_PICKUP, id: randomUUID() };

  return {
    stops: renumberStops([stop, ...plan.stops]),
    ...patchVehicle(plan, vehicle, { pickupStopId: stop.id }),
  };
}

const overwriteIdentifier: PlanEdit = (plan, pickOption) =>
  patchVehicle(plan, pickOption(plan.vehicles), { identifier: pickOption(IDENTIFIERS) });

const redirectVehicle: PlanEdit = (plan, pickOption) =>
  patchVehicle(plan, pickOption(plan.vehicles), {
    dropoffStopId: pickOption(listStopIds(plan, 'dropoff')),
  });

const addVehicle: PlanEdit = (plan, pickOption) => ({
  vehicles: plan.vehicles.concat({
    ...ACCORD,
    id: randomUUID(),
    identifier: pickOption(IDENTIFIERS),
    pickupStopId: pickOption(listStopIds(plan, 'pickup')),
    dropoffStopId: pickOption(listStopIds(plan, 'dropoff')),
  }),
});

const removeVehicle: PlanEdit = ({ vehicles }, pickOption) => {
  const removedVehicle = pickOption(vehicles);

  return { vehicles: vehicles.filter((vehicle) => vehicle !== removedVehicle) };
};

const removeEmptyStops: PlanEdit = ({ stops, vehicles }) => ({
  stops: stops.filter(({ id }) => vehicles.some((vehicle) => isStopOfVehicle(vehicle, id))),
});

/** Each takes a plan that has a vehicle. The reducer may refuse the result. */
export const PLAN_EDITS: PlanEdit[] = [
  overwriteIdentifier,
  redirectVehicle,
  addVehicle,
  removeVehicle,
  removeEmptyStops,
  (plan, pickOption) => addPickup(plan, pickOption(plan.vehicles)),
  (plan, pickOption) => addDropoff(plan, pickOption(plan.vehicles)),
];
