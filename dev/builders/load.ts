import { calculateVinCheckDigit, type VehiclePlan } from '@tiedown/domain';

import { buildId } from './ids';
import { ACCORD } from './plans';

/** Builds `vehicleCount` cars with distinct valid VINs, between the stops of `buildMovePlan`. */
export function buildLoad(vehicleCount: number): VehiclePlan[] {
  return Array.from({ length: vehicleCount }, (_, index) => {
    const suffix = `3A${100_001 + index}`;
    const checkDigit = calculateVinCheckDigit(`1HGCM8260${suffix}`);

    return { ...ACCORD, id: buildId(1_000 + index), identifier: `1HGCM826${checkDigit}${suffix}` };
  });
}
