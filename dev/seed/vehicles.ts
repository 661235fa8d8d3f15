import type { VehicleClass, VehiclePlan } from '@tiedown/domain';

import { setVinCheckDigit } from '../builders';

export type DemoVehicle = Pick<
  VehiclePlan,
  'identifier' | 'idKind' | 'class' | 'year' | 'make' | 'model' | 'colour'
>;

type RoadModel = [
  vinPrefix: string,
  year: number,
  make: string,
  model: string,
  colour: string,
  vehicleClass: VehicleClass,
];

/** In each VIN prefix, 0 stands in for the check digit at position 9. */
const ROAD_MODELS: RoadModel[] = [
  ['2HGFE2F50NH', 2022, 'Honda', 'Civic', 'Navy', 'car'],
  ['1FTFW1E50PK', 2023, 'Ford', 'F-150', 'Silver', 'truck'],
  ['3VWC57BU0MM', 2021, 'Volkswagen', 'Jetta', 'Maroon', 'car'],
  ['4T1G11AK0RU', 2024, 'Toyota', 'Camry', 'White', 'car'],
  ['5YJ3E1EA0PF', 2023, 'Tesla', 'Model 3', 'Gray', 'car'],
  ['1GCUDDED0RZ', 2024, 'Chevrolet', 'Silverado', 'Black', 'truck'],
  ['4S4BTACC0N3', 2022, 'Subaru', 'Outback', 'Teal', 'car'],
];

/** Builds the same vehicle, with a valid VIN, for the same `index`. */
export function buildRoadVehicle(index: number): DemoVehicle {
  const roadModel = ROAD_MODELS[index % ROAD_MODELS.length];
  if (!roadModel) throw new RangeError(`index must be a whole number, received ${index}`);

  const [vinPrefix, year, make, model, colour, vehicleClass] = roadModel;
  const identifier = setVinCheckDigit(`${vinPrefix}${501_831 + index * 7_919}`);

  return { identifier, idKind: 'vin', class: vehicleClass, year, make, model, colour };
}

export const BOAT: DemoVehicle = {
  identifier: 'SERV4821E122',
  idKind: 'hull',
  class: 'boat',
  year: 2022,
  make: 'Sea Ray',
  model: 'SPX 210',
  colour: 'White',
};

export const AIRCRAFT: DemoVehicle = {
  identifier: 'N172TD',
  idKind: 'tail',
  class: 'aircraft',
  year: 1998,
  make: 'Cessna',
  model: '172S',
  colour: 'White',
};
