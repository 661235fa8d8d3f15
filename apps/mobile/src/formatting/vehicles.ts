import { IDENTIFIER_SUFFIX_LENGTH, type VehiclePlan } from '@tiedown/domain';

import { i18n } from '@/locales';

import { joinDetails } from './joinDetails';

/** Returns "2022 Ford F-150". The class stands in for an unknown make and model. */
export function formatVehicleTitle(
  vehicle: Pick<VehiclePlan, 'year' | 'make' | 'model' | 'class'>,
): string {
  const classLabel = i18n.t(
    vehicle.class === 'other' ? 'unnamedVehicle' : `vehicleClass.${vehicle.class}`,
  );
  const name = [vehicle.make, vehicle.model].filter(Boolean).join(' ') || classLabel;

  return vehicle.year ? `${vehicle.year} ${name}` : name;
}

/** Returns "3 vehicles", or "1 boat" or "2 aircraft" when all are of that class. */
export function formatVehicleCount(vehicles: Pick<VehiclePlan, 'class'>[]): string {
  const sharedClass = (['boat', 'aircraft'] as const).find(
    (vehicleClass) =>
      vehicles.length > 0 && vehicles.every((vehicle) => vehicle.class === vehicleClass),
  );

  return i18n.t(`vehicleCount.${sharedClass ?? 'vehicle'}`, { count: vehicles.length });
}

export function getIdentifierSuffix(identifier: string): string {
  return identifier.slice(-IDENTIFIER_SUFFIX_LENGTH);
}

/** Returns "2011 Honda Civic · 501831". */
export function formatVehicleLabel(vehicle: VehiclePlan): string {
  return joinDetails([formatVehicleTitle(vehicle), getIdentifierSuffix(vehicle.identifier)]);
}
