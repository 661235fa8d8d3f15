import type { Organisation } from '../model/organisation';
import type { OutboxItem } from './outboxItem';
import type { ReducerContext } from './reducers/context';
import { RejectionError } from './rejection';

/**
 * Returns the organisation with the settings in `item`. Absent settings keep their value.
 *
 * @throws {RejectionError} If the actor is not an administrator.
 */
export function applyOrganisationItem(
  organisation: Organisation,
  item: Extract<OutboxItem, { entity: 'organisation' }>,
  { actor }: ReducerContext,
): Organisation {
  if (actor.role !== 'admin') {
    throw new RejectionError('forbidden', `role ${actor.role} may not edit the organisation`);
  }

  return { ...organisation, ...item.payload };
}
