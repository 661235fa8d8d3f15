import { z } from 'zod';

import { nameSchema, timestampSchema } from '../model/fields';
import { moveSchema } from '../model/move';

/** The query string of `GET /moves/search`. */
export const moveSearchQuerySchema = z.object({
  q: nameSchema,
  /** Leaves out the open and recently closed moves, which a phone searches by itself. */
  closedBefore: timestampSchema.optional(),
  offset: z.coerce.number().pipe(z.int32().min(0)).default(0),
});
export type MoveSearchQuery = z.infer<typeof moveSearchQuerySchema>;

const moveSummarySchema = moveSchema.pick({
  id: true,
  reference: true,
  externalReference: true,
  customerName: true,
  status: true,
  driverId: true,
  closedAt: true,
  stops: true,
  vehicles: true,
});
export type MoveSummary = z.infer<typeof moveSummarySchema>;

export const moveSearchPageSchema = z.object({
  moves: z.array(moveSummarySchema),
  /** Null on the last page. A move that matches in several ways can recur on a later page. */
  nextOffset: z.int().nullable(),
});
export type MoveSearchPage = z.infer<typeof moveSearchPageSchema>;
