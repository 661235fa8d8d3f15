import type { Move } from '../model/move';
import { findVehicle } from '../moves/itinerary';
import type { OutboxItem } from './outboxItem';

/** Sets a captured record's `vehicleIdentifier` from `move`, the move that the driver sees. */
export function addVehicleIdentifier<Item extends OutboxItem>(item: Item, move: Move): Item {
  const { payload } = item;
  if (!('vehicleIdentifier' in payload)) return item;

  const vehicleIdentifier = findVehicle(move, payload.vehicleId)?.identifier ?? null;
  return { ...item, payload: { ...payload, vehicleIdentifier } };
}
