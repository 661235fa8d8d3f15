import type { IdKind } from '../identifiers/validateIdentifier';
import type { VehicleClass } from '../model/vehicle';

export const DEFAULT_ID_KINDS: Record<VehicleClass, IdKind> = {
  car: 'vin',
  truck: 'vin',
  boat: 'hull',
  aircraft: 'tail',
  other: 'other',
};
