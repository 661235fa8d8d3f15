import { z } from 'zod';

import { idSchema } from './fields';

/** Identifies a record of a move. Record ids are unique within their move. */
export const recordKeySchema = z.object({ id: idSchema, moveId: idSchema });

/** The fields that the reducer adds to what a driver captured. */
export const authorshipSchema = z.object({
  authorId: idSchema,
  /** True until a dispatcher accepts a record that arrived after a reassignment or cancellation. */
  isConflict: z.boolean(),
});
export type Authorship = z.infer<typeof authorshipSchema>;
