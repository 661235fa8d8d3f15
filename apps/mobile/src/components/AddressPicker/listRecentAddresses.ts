import {
  findTimeZone,
  type GeoSearchResult,
  listActiveStops,
  type Move,
  type Stop,
} from '@tiedown/domain';
import orderBy from 'lodash/orderBy';
import pick from 'lodash/pick';
import uniqBy from 'lodash/uniqBy';

import { createTextMatcher } from '@/formatting';

const MAX_RESULT_COUNT = 8;

function toSearchResult(stop: Stop): GeoSearchResult {
  return {
    ...pick(stop, 'address', 'lat', 'lon', 'coordinatePrecision'),
    ...pick(stop, 'name', 'contactName', 'contactPhone', 'contactEmail'),
    source: 'earlier_stop',
    matchedArea: null,
    timeZone: stop.timeZone ?? findTimeZone(stop),
  };
}

/** Lists the stops of `moves` whose name and address contain every word of `text`, newest first. */
export function listRecentAddresses(moves: Move[], text: string): GeoSearchResult[] {
  const matchesText = createTextMatcher(text);
  const stops = orderBy(moves, 'createdAt', 'desc').flatMap((move) => listActiveStops(move));

  return uniqBy(stops, 'address')
    .filter(({ name, address }) => matchesText([name, address].join(' ')))
    .slice(0, MAX_RESULT_COUNT)
    .map(toSearchResult);
}
