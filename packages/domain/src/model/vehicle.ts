import { z } from 'zod';

import { ID_KINDS, validateIdentifier } from '../identifiers/validateIdentifier';
import { defaultToNull, describeIssue, idSchema, shortTextSchema, timestampSchema } from './fields';

export const VEHICLE_CLASSES = ['car', 'truck', 'boat', 'aircraft', 'other'] as const;
export type VehicleClass = (typeof VEHICLE_CLASSES)[number];

/**
 * - `edited`: a dispatcher removed the vehicle.
 * - `unavailable`: the driver reported that it was not at the pick-up.
 * - `added_after_departure`: it was added to a stop that the offline driver had already left.
 */
export const REMOVAL_REASONS = ['edited', 'unavailable', 'added_after_departure'] as const;
export type RemovalReason = (typeof REMOVAL_REASONS)[number];

const vehiclePlanFields = {
  id: idSchema,
  identifier: shortTextSchema.toUpperCase(),
  idKind: z.enum(ID_KINDS),
  class: z.enum(VEHICLE_CLASSES),
  year: defaultToNull(z.int().min(1880).max(2100)),
  make: defaultToNull(shortTextSchema),
  model: defaultToNull(shortTextSchema),
  colour: defaultToNull(shortTextSchema),
  stockNumber: defaultToNull(shortTextSchema),
  isInoperable: z.boolean().default(false),
  pickupStopId: idSchema,
  dropoffStopId: idSchema,
};

/** The fields of a vehicle that a dispatcher sets. */
export const vehiclePlanSchema = z.object(vehiclePlanFields).superRefine((vehicle, context) => {
  const validation = validateIdentifier(vehicle.identifier, vehicle.idKind);
  if (validation.status !== 'format_error') return;

  const message = `${vehicle.identifier} is not a valid ${vehicle.idKind}: ${validation.reason}`;
  context.addIssue({
    code: 'custom',
    path: ['identifier'],
    ...describeIssue(validation.reason, message),
  });
});
export type VehiclePlan = z.infer<typeof vehiclePlanSchema>;

export const vehicleSchema = z.object({
  ...vehiclePlanFields,
  moveId: idSchema,
  pickedUpAt: timestampSchema.nullable(),
  deliveredAt: timestampSchema.nullable(),
  removedAt: timestampSchema.nullable(),
  removalReason: z.enum(REMOVAL_REASONS).nullable(),
  /** True if the vehicle was left behind and a dispatcher has decided not to rebook it. */
  isFollowUpDeclined: z.boolean(),
});
export type Vehicle = z.infer<typeof vehicleSchema>;

export const replacedVehicleSchema = z.object(vehiclePlanFields);
