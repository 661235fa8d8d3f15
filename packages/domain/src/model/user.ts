import { z } from 'zod';

import { idSchema, nameSchema } from './fields';

export const ROLES = ['driver', 'dispatcher', 'admin'] as const;
export type Role = (typeof ROLES)[number];

/** The user's push token and password hash stay on the server. */
export const userSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  role: z.enum(ROLES),
  displayName: nameSchema,
  email: z.string(),
  phone: z.string().nullable(),
  active: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

/** A user as a pull returns it: a driver receives no contact details of other users. */
export const memberSchema = userSchema.partial({ email: true, phone: true });
export type Member = z.infer<typeof memberSchema>;

/** The authenticated user on whose behalf a rule runs. */
export type Actor = Pick<User, 'id' | 'orgId' | 'role'>;

export function canDispatch(role: Role): boolean {
  return role === 'dispatcher' || role === 'admin';
}

/** An administrator can be assigned a move, because owner-operators drive. */
export function canDrive(role: Role): boolean {
  return role === 'driver' || role === 'admin';
}

export function isActiveDriver({ active, role }: Pick<User, 'active' | 'role'>): boolean {
  return active && canDrive(role);
}
