// The checks that the domain's reducers leave to the server, because a phone lacks the data.
import {
  canDispatch,
  canDrive,
  isActiveDriver,
  type Message,
  type Move,
  RejectionError,
  type User,
} from '@tiedown/domain';

import { type FileClaim, isSameClaim } from '../files/fileRepository';

export function assertDriverAvailable(move: Move, driver: User | undefined): void {
  if (driver?.orgId === move.orgId && isActiveDriver(driver)) return;

  throw new RejectionError(
    'driver_unavailable',
    `driverId ${String(move.driverId)} is not an active driver of this organisation`,
  );
}

function canReceiveMessage(recipient: User, sender: User, message: Message): boolean {
  // Dispatchers share each driver's thread, so a reply still arrives if its addressee has left.
  const isReply = canDrive(sender.role) && canDispatch(recipient.role);
  if (isReply && message.channel === 'in_app') return true;

  return canDispatch(sender.role) && isActiveDriver(recipient);
}

export function assertRecipientAvailable(
  message: Message,
  sender: User,
  recipient: User | undefined,
): void {
  if (recipient?.orgId === sender.orgId && canReceiveMessage(recipient, sender, message)) return;

  throw new RejectionError(
    'recipient_unavailable',
    `toUserId ${message.toUserId} cannot receive a message from user ${sender.id}`,
  );
}

export function assertFileAvailable(claim: FileClaim, existingClaim: FileClaim | undefined): void {
  if (existingClaim && !isSameClaim(claim, existingClaim)) {
    throw new RejectionError('duplicate_id', `file ${claim.id} belongs to another move or user`);
  }
}
