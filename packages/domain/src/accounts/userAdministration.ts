import { z } from 'zod';

import { idSchema, timestampSchema } from '../model/fields';
import { MOVE_STATUSES } from '../model/move';
import { ROLES, userSchema } from '../model/user';
import { profileSchema } from './account';

/** The fields that an administrator changes on a user. An absent field keeps its value. */
export const userChangeSchema = profileSchema
  .extend({ role: z.enum(ROLES), active: z.boolean() })
  .partial();
export type UserChange = z.infer<typeof userChangeSchema>;

export const userDetailSchema = userSchema.extend({
  lastSyncAt: timestampSchema.nullable(),
  /** The assigned and in-progress moves that this user drives. */
  openMoves: z.array(
    z.object({
      id: idSchema,
      reference: z.string(),
      customerName: z.string(),
      status: z.enum(MOVE_STATUSES),
    }),
  ),
});
export type UserDetail = z.infer<typeof userDetailSchema>;
