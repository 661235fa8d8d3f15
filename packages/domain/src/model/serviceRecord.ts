import { z } from 'zod';

import { authorshipSchema, recordKeySchema, vehicleIdentifierSchema } from './capturedRecord';
import { defaultToNull, idSchema, textSchema, timestampSchema } from './fields';
import { capturedPhotosSchema, photoIdsSchema } from './photo';

export const SERVICE_TYPES = ['maintenance', 'service', 'reconditioning'] as const;
export type ServiceType = (typeof SERVICE_TYPES)[number];

export const serviceRecordPayloadSchema = recordKeySchema.extend({
  vehicleId: idSchema,
  vehicleIdentifier: vehicleIdentifierSchema,
  type: z.enum(SERVICE_TYPES),
  description: textSchema,
  photoIds: photoIdsSchema,
  photos: capturedPhotosSchema,
  confirmed: z.boolean(),
  confirmedAt: defaultToNull(timestampSchema),
});

export const serviceRecordSchema = serviceRecordPayloadSchema
  .omit({ photos: true })
  .extend(authorshipSchema.shape);
export type ServiceRecord = z.infer<typeof serviceRecordSchema>;
