import { z } from 'zod';

import { authorshipSchema, recordKeySchema } from './capturedRecord';
import { idSchema, optionalPositionFields, textSchema, timestampSchema } from './fields';

export const INPUT_METHODS = ['camera', 'scanner', 'manual'] as const;
export type InputMethod = (typeof INPUT_METHODS)[number];

export const scanPayloadSchema = recordKeySchema.extend({
  vehicleId: idSchema,
  stopId: idSchema,
  rawValue: textSchema,
  inputMethod: z.enum(INPUT_METHODS),
  ...optionalPositionFields,
  scannedAt: timestampSchema,
});

export const scanSchema = scanPayloadSchema.extend(authorshipSchema.shape);
export type Scan = z.infer<typeof scanSchema>;
