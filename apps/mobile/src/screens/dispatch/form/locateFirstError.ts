import type { FieldErrors } from 'react-hook-form';

import type { MoveFormValues } from './moveFormValues';
import type { ScrollRequest } from './useFormScroll';

type Errors = FieldErrors<MoveFormValues>;
type Itinerary = Pick<MoveFormValues, 'stops' | 'vehicles'>;

// The fields that can take the focus, in the order of the form.
const CUSTOMER_FIELDS = [
  'customerName',
  'customerPhone',
  'customerEmail',
  'externalReference',
] as const;
const STOP_FIELDS = [
  'name',
  'contactName',
  'contactPhone',
  'contactEmail',
  'instructions',
  'windowStart',
  'windowEnd',
] as const;
const VEHICLE_FIELDS = [
  'identifier',
  'pickupStopId',
  'dropoffStopId',
  'year',
  'make',
  'model',
  'colour',
  'stockNumber',
] as const;
const ASSIGNMENT_FIELDS = ['driverId', 'plannedDate', 'notes'] as const;

function locateStopError(errors: Errors, { stops }: Itinerary): ScrollRequest {
  const index = stops.findIndex((_, stopIndex) => errors.stops?.[stopIndex]);
  const stopErrors = errors.stops?.[index];
  // The address is at the top of the stop's card.
  const field = stopErrors?.address ? undefined : STOP_FIELDS.find((name) => stopErrors?.[name]);

  return { targetId: stops[index]?.id ?? 'stops', fieldName: field && `stops.${index}.${field}` };
}

function locateVehicleError(errors: Errors, { vehicles }: Itinerary): ScrollRequest {
  const index = vehicles.findIndex((_, vehicleIndex) => errors.vehicles?.[vehicleIndex]);
  const field = VEHICLE_FIELDS.find((name) => errors.vehicles?.[index]?.[name]);

  return {
    targetId: vehicles[index]?.id ?? 'vehicles',
    fieldName: field && `vehicles.${index}.${field}`,
  };
}

/** Locates the form's first error. `errors` is not empty. */
export function locateFirstError(errors: Errors, itinerary: Itinerary): ScrollRequest {
  const customerField = CUSTOMER_FIELDS.find((name) => errors[name]);

  if (customerField) return { targetId: 'customer', fieldName: customerField };
  if (errors.stops) return locateStopError(errors, itinerary);
  if (errors.vehicles) return locateVehicleError(errors, itinerary);

  return { targetId: 'assignment', fieldName: ASSIGNMENT_FIELDS.find((name) => errors[name]) };
}
