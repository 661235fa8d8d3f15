import { listActiveStops, type Move, type StopPlan } from '@tiedown/domain';
import compact from 'lodash/compact';

import { i18n } from '@/locales';

import { formatTown, formatTownAndRegion } from './addresses';
import { joinDetails } from './joinDetails';

const MAX_SEQUENCE_LENGTH = 5;

/** Returns the stop's name, or its town when it has none. */
export function formatStopTitle(stop: Pick<StopPlan, 'name' | 'address'>): string {
  return stop.name === null || stop.name === '' ? formatTownAndRegion(stop.address) : stop.name;
}

/**
 * Returns "Dallas → Atlanta", "Dallas → Tyler → Dallas" for a round trip, or the one town of a move
 * with a single remaining stop. A move within one town has its stops' names in place of the town.
 */
export function formatMoveTitle(move: Pick<Move, 'stops'>): string {
  const stops = listActiveStops(move);
  const towns = stops.map((stop) => formatTown(stop.address));
  const isLocal = stops.length > 1 && new Set(towns).size === 1;
  const titles = isLocal && stops.every(({ name }) => name) ? stops.map(formatStopTitle) : towns;

  const [origin, destination] = titles.filter(
    (_, index) => index === 0 || index === titles.length - 1,
  );
  const waypoint = origin === destination && titles.find((title) => title !== origin);

  return compact([origin, waypoint, destination]).join(' → ');
}

/** Returns the stop's name if its town does not identify it, because another stop is there too. */
export function findDistinguishingName(move: Pick<Move, 'stops'>, stop: StopPlan): string | null {
  const town = formatTownAndRegion(stop.address);
  const isTownShared = listActiveStops(move).some(
    ({ id, address }) => id !== stop.id && formatTownAndRegion(address) === town,
  );

  return isTownShared && stop.name ? stop.name : null;
}

/** Returns every stop's town in order: "Dallas → Jackson → Atlanta". A long sequence is elided. */
export function formatStopSequence(move: Pick<Move, 'stops'>): string {
  const stops = listActiveStops(move);
  const formatAddress = stops.length > 2 ? formatTown : formatTownAndRegion;
  const towns = stops
    .map((stop) => findDistinguishingName(move, stop) ?? formatAddress(stop.address))
    .filter((town, index, allTowns) => town !== allTowns[index - 1]);
  if (towns.length <= MAX_SEQUENCE_LENGTH) return towns.join(' → ');

  return [...towns.slice(0, MAX_SEQUENCE_LENGTH - 2), '…', towns.at(-1)].join(' → ');
}

export function formatMoveReference(move: Pick<Move, 'reference'>): string {
  return move.reference ?? i18n.t('format.pendingReference');
}

/** Returns "TD-1042 · Dallas → Atlanta". */
export function formatMoveLabel(move: Pick<Move, 'reference' | 'stops'>): string {
  return joinDetails([formatMoveReference(move), formatMoveTitle(move)]);
}
