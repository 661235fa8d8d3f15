import type { Move, Stop } from '@tiedown/domain';

export function listDepartedStops(move: Move): Stop[] {
  return move.stops.filter((stop) => stop.status === 'departed');
}
