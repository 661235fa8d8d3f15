import { type Actor, canDispatch } from '../../model/user';
import { RejectionError } from '../rejection';

export interface ReducerContext {
  actor: Actor;
  /** The current time as an ISO timestamp. */
  now: string;
}

export function assertDispatcher({ actor }: ReducerContext, operation: string): void {
  if (!canDispatch(actor.role)) {
    throw new RejectionError('forbidden', `role ${actor.role} may not ${operation}`);
  }
}
