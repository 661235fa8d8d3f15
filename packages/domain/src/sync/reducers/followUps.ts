import type { Move } from '../../model/move';
import type { OutboxPayload } from '../outboxItem';
import { requireById } from './collections';
import { assertDispatcher, type ReducerContext } from './context';

export function declineFollowUp(
  move: Move,
  { vehicleIds }: OutboxPayload<'follow_up', 'delete'>,
  context: ReducerContext,
): Move {
  assertDispatcher(context, 'decline a follow-up');
  for (const vehicleId of vehicleIds) requireById(move.vehicles, vehicleId, 'vehicleIds');

  const vehicles = move.vehicles.map((vehicle) =>
    vehicleIds.includes(vehicle.id) ? { ...vehicle, isFollowUpDeclined: true } : vehicle,
  );

  return { ...move, vehicles };
}
