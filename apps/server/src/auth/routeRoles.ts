// The `config` of a route that only some roles may call.
import { canDispatch, canDrive, ROLES } from '@tiedown/domain';

export const DRIVER_CONFIG = { roles: ROLES.filter(canDrive) };
export const DISPATCH_CONFIG = { roles: ROLES.filter(canDispatch) };
export const ADMIN_CONFIG = { roles: ['admin'] } as const;
