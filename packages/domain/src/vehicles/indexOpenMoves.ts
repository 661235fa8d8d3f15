import type { Move } from '../model/move';
import { isMoveOpen, listActiveVehicles } from '../moves/itinerary';

/** Maps the identifier of each vehicle on an open move to that move. */
export function indexOpenMoves(moves: Move[]): Map<string, Move> {
  return new Map(
    moves
      .filter(isMoveOpen)
      .flatMap((move) =>
        listActiveVehicles(move).map(({ identifier }) => [identifier, move] as const),
      ),
  );
}
