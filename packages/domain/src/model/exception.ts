import { z } from 'zod';

import { authorshipSchema, recordKeySchema, vehicleIdentifierSchema } from './capturedRecord';
import { defaultToNull, describeIssue, idSchema, textSchema, timestampSchema } from './fields';
import { capturedPhotosSchema, photoIdsSchema } from './photo';

export const EXCEPTION_TYPES = [
  'damage',
  'delay',
  'vehicle_mismatch',
  'customer_unavailable',
  'access_issue',
  'other',
] as const;
export type ExceptionType = (typeof EXCEPTION_TYPES)[number];

/** Reason codes that change whether a vehicle is due. They need `vehicleId` and `stopId`. */
export const VEHICLE_REASON_CODES = ['vehicle_unavailable', 'delivery_refused'] as const;

export const CUSTOMER_UNAVAILABLE_REASON_CODES = [
  'after_hours',
  'nobody_authorised',
  'refused_to_sign',
] as const;

export const REASON_CODES = [
  ...VEHICLE_REASON_CODES,
  ...CUSTOMER_UNAVAILABLE_REASON_CODES,
] as const;
export type ReasonCode = (typeof REASON_CODES)[number];

export function isVehicleReasonCode(reasonCode: ReasonCode | null): boolean {
  return VEHICLE_REASON_CODES.some((vehicleReasonCode) => vehicleReasonCode === reasonCode);
}

const reportedExceptionSchema = recordKeySchema.extend({
  vehicleId: defaultToNull(idSchema),
  vehicleIdentifier: vehicleIdentifierSchema,
  stopId: defaultToNull(idSchema),
  type: z.enum(EXCEPTION_TYPES),
  reasonCode: defaultToNull(z.enum(REASON_CODES)),
  description: textSchema.default(''),
  photoIds: photoIdsSchema,
  createdAt: timestampSchema,
});

export const exceptionPayloadSchema = reportedExceptionSchema
  .extend({ photos: capturedPhotosSchema })
  .refine(({ reasonCode, vehicleId }) => !isVehicleReasonCode(reasonCode) || vehicleId !== null, {
    path: ['vehicleId'],
    ...describeIssue('vehicle_required', 'is required with this reasonCode'),
  })
  .refine(({ reasonCode, stopId }) => !isVehicleReasonCode(reasonCode) || stopId !== null, {
    path: ['stopId'],
    ...describeIssue('stop_required', 'is required with this reasonCode'),
  });

export const exceptionResolutionSchema = recordKeySchema.extend({
  status: z.literal('resolved'),
  resolutionNote: defaultToNull(textSchema),
});

export const exceptionSchema = reportedExceptionSchema.extend({
  ...authorshipSchema.shape,
  /** When the exception reached the server, by the server's clock. */
  receivedAt: timestampSchema,
  status: z.enum(['open', 'resolved']),
  resolutionNote: textSchema.nullable(),
});
export type Exception = z.infer<typeof exceptionSchema>;
