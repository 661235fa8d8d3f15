import { z } from 'zod';

import { defaultToNull, idSchema, shortTextSchema } from './fields';

/** Identifies a record of a move. Record ids are unique within their move. */
export const recordKeySchema = z.object({ id: idSchema, moveId: idSchema });

/** The identifier that the driver's phone showed for `vehicleId`, which an edit can overwrite. */
export const vehicleIdentifierSchema = defaultToNull(shortTextSchema.toUpperCase());

export interface VehicleReference {
  vehicleId: string | null;
  vehicleIdentifier: string | null;
}

/** The fields that the reducer adds to what a driver captured. */
export const authorshipSchema = z.object({
  authorId: idSchema,
  /** True until a dispatcher accepts a record that arrived after a reassignment or cancellation. */
  isConflict: z.boolean(),
});
export type Authorship = z.infer<typeof authorshipSchema>;
