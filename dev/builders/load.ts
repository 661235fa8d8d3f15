import { calculateVinCheckDigit, type VehiclePlan } from '@tiedown/domain';

import { buildId } from './ids';
import { ACCORD } from './plans';

/** Replaces the ninth character of `vin` with its check digit. */
export function setVinCheckDigit(vin: string): string {
  return vin.slice(0, 8) + calculateVinCheckDigit(vin) + vin.slice(9);
}

/** Builds `vehicleCount` cars with distinct valid VINs, between the stops of `buildMovePlan`. */
export function buildLoad(vehicleCount: number): VehiclePlan[] {
  return Array.from({ length: vehicleCount }, (_, index) => ({
    ...ACCORD,
    id: buildId(1_000 + index),
    identifier: setVinCheckDigit(`1HGCM82603A${100_001 + index}`),
  }));
}
