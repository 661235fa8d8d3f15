import { canDispatch, type Role, type User } from '@tiedown/domain';

import { buildInvalidationEvent, type ServerEvent } from '../realtime/serverEvents';

/** Makes the phones that hold `user` pull. Of the other users, a driver holds only dispatchers. */
export function buildUserChangeEvent(user: User, previousRole: Role = user.role): ServerEvent {
  return canDispatch(user.role) || canDispatch(previousRole)
    ? buildInvalidationEvent([`organisation:${user.orgId}`])
    : buildInvalidationEvent([`dispatchers:${user.orgId}`, `user:${user.id}`]);
}
