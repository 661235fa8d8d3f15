import { z } from 'zod';

import { idSchema } from '../model/fields';
import { MAX_NAME_LENGTH, MAX_PUSH_ITEM_COUNT, MAX_TEXT_LENGTH } from '../model/limits';
import { messageSchema } from '../model/message';
import { moveSchema } from '../model/move';
import { organisationSchema } from '../model/organisation';
import { memberSchema } from '../model/user';
import { rejectionSchema } from './rejection';

export const apiErrorSchema = z.object({ code: z.string(), message: z.string() });
export type ApiErrorBody = z.infer<typeof apiErrorSchema>;

/** Only `id` is checked here: `parseOutboxItem` validates each item, so a bad one blocks no other. */
export const pushRequestSchema = z.object({
  items: z.array(z.looseObject({ id: z.string().max(MAX_NAME_LENGTH) })).max(MAX_PUSH_ITEM_COUNT),
  /**
   * The latest cursor or checkpoint that the phone received. If the server never issued it (after a
   * restore), it answers 409 `unknown_cursor`, so that new items cannot overtake those it lost.
   */
  checkpoint: z.string().max(MAX_TEXT_LENGTH).nullish(),
});
export type PushRequest = z.infer<typeof pushRequestSchema>;

const pushResultSchema = z.discriminatedUnion('status', [
  z.object({ id: z.string(), status: z.literal('applied') }),
  z.object({ id: z.string(), status: z.literal('rejected'), error: rejectionSchema }),
]);
export type PushResult = z.infer<typeof pushResultSchema>;

export const pushResponseSchema = z.object({
  results: z.array(pushResultSchema),
  /** Names the server's state after this push. Present if the request has a `checkpoint` key. */
  checkpoint: z.string().optional(),
});
export type PushResponse = z.infer<typeof pushResponseSchema>;

export const pullResponseSchema = z.object({
  cursor: z.string(),
  hasMore: z.boolean(),
  /**
   * Present on the first page of a full pull that replaces the requested incremental one.
   * - `unknown_cursor`: the server never issued `since`, so the phone also resends retained items.
   * - `role_changed`: `since` was issued while the user had another role.
   */
  resetReason: z.enum(['unknown_cursor', 'role_changed']).optional(),
  moves: z.array(moveSchema),
  /** Every move that the phone should hold. On a last page only, and absent if none can have left. */
  visibleMoveIds: z.array(idSchema).optional(),
  /** The visible users that changed since the cursor, and always the requesting user. */
  users: z.array(memberSchema),
  messages: z.array(messageSchema),
  organisation: organisationSchema,
});
export type PullResponse = z.infer<typeof pullResponseSchema>;
