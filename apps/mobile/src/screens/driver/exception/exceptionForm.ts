import {
  capturedPhotoSchema,
  CUSTOMER_UNAVAILABLE_REASON_CODES,
  describeIssue,
  EXCEPTION_TYPES,
  isVehicleReasonCode,
  type ReasonCode,
  textSchema,
  type VehicleReason,
} from '@tiedown/domain';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { StackParamList } from '@/navigation/routes';

export const exceptionDraftSchema = z.object({
  type: z.enum(EXCEPTION_TYPES).nullable(),
  vehicleId: z.string().nullable(),
  customerReasonCode: z.enum(CUSTOMER_UNAVAILABLE_REASON_CODES).nullable(),
  /** The vehicle is not at the pick-up, or its delivery is refused. */
  hasVehicleReason: z.boolean(),
  description: z.string(),
  photos: z.array(capturedPhotoSchema),
});
type ExceptionDraft = z.infer<typeof exceptionDraftSchema>;

export function buildExceptionValues({
  type,
  vehicleId,
  reasonCode,
  description = '',
}: StackParamList['Exception']): ExceptionDraft {
  return {
    type: type ?? null,
    vehicleId: vehicleId ?? null,
    description,
    customerReasonCode:
      CUSTOMER_UNAVAILABLE_REASON_CODES.find((code) => code === reasonCode) ?? null,
    hasVehicleReason: isVehicleReasonCode(reasonCode ?? null),
    photos: [],
  };
}

/** Returns the reason code that the form shows. Choices under another type are kept but unused. */
export function getReasonCode(
  values: Pick<ExceptionDraft, 'type' | 'customerReasonCode' | 'hasVehicleReason'>,
  vehicleReason: VehicleReason | undefined,
): ReasonCode | null {
  if (values.type === 'customer_unavailable') return values.customerReasonCode;

  return values.hasVehicleReason && vehicleReason ? vehicleReason.reasonCode : null;
}

export function createExceptionFormSchema(vehicleReason: VehicleReason | undefined) {
  return exceptionDraftSchema
    .extend({ type: z.enum(EXCEPTION_TYPES), description: textSchema })
    .refine(
      (values) => values.type !== 'customer_unavailable' || values.customerReasonCode !== null,
      {
        path: ['customerReasonCode'],
        ...describeIssue('reason_required', 'is required with type customer_unavailable'),
      },
    )
    .refine(
      (values) =>
        getReasonCode(values, vehicleReason) !== vehicleReason?.reasonCode ||
        vehicleReason.vehicles.some(({ id }) => id === values.vehicleId),
      { path: ['vehicleId'], ...describeIssue('vehicle_required', 'must be due at the stop') },
    )
    .refine(
      (values) =>
        values.type !== 'other' ||
        values.description !== '' ||
        getReasonCode(values, vehicleReason) !== null,
      {
        path: ['description'],
        ...describeIssue('description_required', 'is required with type other'),
      },
    );
}

export type ExceptionForm = UseFormReturn<
  ExceptionDraft,
  unknown,
  z.infer<ReturnType<typeof createExceptionFormSchema>>
>;
