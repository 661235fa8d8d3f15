import type { FieldErrors } from 'react-hook-form';

import type { MoveFormValues } from './moveFormValues';

const CUSTOMER_FIELDS = [
  'customerName',
  'customerPhone',
  'customerEmail',
  'externalReference',
] as const;

/** Returns the id of the form's first `ScrollTarget` that has one of `errors`, which is not empty. */
export function findInvalidTargetId(
  errors: FieldErrors<MoveFormValues>,
  { stops, vehicles }: Pick<MoveFormValues, 'stops' | 'vehicles'>,
): string {
  if (CUSTOMER_FIELDS.some((field) => errors[field])) return 'customer';
  if (errors.stops) return stops.find((_, index) => errors.stops?.[index])?.id ?? 'stops';
  if (errors.vehicles)
    return vehicles.find((_, index) => errors.vehicles?.[index])?.id ?? 'vehicles';

  return 'assignment';
}
