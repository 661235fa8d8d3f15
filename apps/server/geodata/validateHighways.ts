import { calculateDistanceM } from '@tiedown/domain';

import type { Highway, Waypoint } from './parseHighways';

/** Towns are usually 30 to 60 km apart. This allows for deserts and the far north. */
const MAX_SEGMENT_LENGTH_M = 140_000;
const MAX_TURN_DEGREES = 110;

/** Returns the change of direction at `via`, by the law of cosines: 0 is straight on. */
function calculateTurnDegrees(from: Waypoint, via: Waypoint, to: Waypoint): number {
  const inboundM = calculateDistanceM(from, via);
  const outboundM = calculateDistanceM(via, to);
  const directM = calculateDistanceM(from, to);
  const cosine = (directM ** 2 - inboundM ** 2 - outboundM ** 2) / (2 * inboundM * outboundM);

  return (Math.acos(Math.max(-1, Math.min(1, cosine))) * 180) / Math.PI;
}

function listShapeProblems({ name, waypoints }: Highway): string[] {
  if (waypoints.length < 2) return [`${name} has fewer than 2 towns`];

  return waypoints.flatMap((waypoint, index) => {
    const previous = waypoints[index - 1];
    const next = waypoints[index + 1];
    if (!previous) return [];

    const lengthM = calculateDistanceM(previous, waypoint);
    if (lengthM === 0 || lengthM > MAX_SEGMENT_LENGTH_M) {
      const lengthKm = Math.round(lengthM / 1000);
      return [`${name} jumps ${lengthKm} km from ${previous.label} to ${waypoint.label}`];
    }

    const isReversal = next && calculateTurnDegrees(previous, waypoint, next) > MAX_TURN_DEGREES;
    return isReversal ? [`${name} reverses at ${waypoint.label}`] : [];
  });
}

function listDisconnectedHighways(highways: Highway[]): Highway[] {
  const connected = new Set(highways.slice(0, 1));

  // Iterating a Set also visits the entries added meanwhile, so this is a breadth-first search.
  for (const highway of connected) {
    const labels = new Set(highway.waypoints.map((waypoint) => waypoint.label));

    for (const other of highways) {
      if (other.waypoints.some((waypoint) => labels.has(waypoint.label))) connected.add(other);
    }
  }

  return highways.filter((highway) => !connected.has(highway));
}

/** Returns one line per implausible jump, reversal or disconnected highway. */
export function validateHighways(highways: Highway[]): string[] {
  return [
    ...highways.flatMap(listShapeProblems),
    ...listDisconnectedHighways(highways).map(
      ({ name }) => `${name} is not connected to the network`,
    ),
  ];
}
