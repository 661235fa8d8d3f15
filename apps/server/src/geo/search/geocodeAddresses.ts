import { calculateDistanceM, type GeoSearchResult, parseCoordinates } from '@tiedown/domain';
import { sql } from 'kysely';
import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import uniq from 'lodash/uniq.js';

import type { Database } from '../../database/database';
import type { HouseRow } from '../../database/tables/geo';
import { type Gazetteer, loadGazetteer } from '../gazetteer/gazetteer';
import { abbreviateWord, toSearchKey } from '../text/words';
import { findEarlierStops } from './earlierStops';
import { isAddressAmbiguous } from './isAddressAmbiguous';
import {
  findEnclosingTown,
  findHouseNumber,
  parseAddress,
  type ParsedAddress,
} from './parseAddress';
import { matchVicinity } from './searchConditions';
import { buildCoordinatesResult, buildLocalityResult, buildSearchResult } from './searchResults';

/** The event loop is free between batches. */
const BATCH_SIZE = 200;
const MAX_CANDIDATE_COUNT = 5;
const MAX_SAME_HOUSE_DISTANCE_M = 500;

type GeocodingOutcome =
  | { status: 'found'; result: GeoSearchResult }
  /** The text can be read in several ways, or its ZIP code contradicts the rest. */
  | { status: 'ambiguous'; candidates: string[] }
  | { status: 'not_found' };

/** Returns the imported houses with each address's number and street, by the address's index. */
async function findHouses(database: Database, addresses: ParsedAddress[]) {
  const requests = addresses.map(({ streetWords, localities: [locality] }, index) => ({
    address_index: index,
    house_number: findHouseNumber(streetWords),
    street_key: streetWords.slice(1).map(abbreviateWord).join(' '),
    centre_lat: locality?.lat,
    centre_lon: locality?.lon,
  }));

  const { rows } = await sql<HouseRow & { addressIndex: number }>`
    SELECT address_index, houses.*
    FROM json_to_recordset(${JSON.stringify(requests)}) AS request (
      address_index integer, house_number text, street_key text, centre_lat float8, centre_lon float8
    )
    JOIN geo.houses USING (house_number, street_key)
    WHERE ${matchVicinity(sql`centre_lat`, sql`centre_lon`)}
  `.execute(database);

  return groupBy(rows, 'addressIndex');
}

/** Accepts a house only if it is in the typed town, and that town has no second one like it. */
function matchHouse(
  gazetteer: Gazetteer,
  address: ParsedAddress,
  houses: HouseRow[],
): GeoSearchResult | undefined {
  const zipHouses = houses.filter((house) => house.zipCode === address.zipCode);
  const [house, ...otherHouses] =
    zipHouses.length > 0
      ? zipHouses
      : houses.filter((candidate) => findEnclosingTown(gazetteer, address, candidate));
  if (
    !house ||
    otherHouses.some((other) => calculateDistanceM(house, other) > MAX_SAME_HOUSE_DISTANCE_M)
  ) {
    return undefined;
  }

  return buildSearchResult(house, {
    source: 'address',
    coordinatePrecision: 'exact',
    address: address.text,
  });
}

function geocodeAddress(
  gazetteer: Gazetteer,
  address: ParsedAddress,
  earlierStop: GeoSearchResult | undefined,
  houses: HouseRow[],
): GeocodingOutcome {
  const { text, localities } = address;
  if (earlierStop?.coordinatePrecision === 'exact') return { status: 'found', result: earlierStop };

  const position = parseCoordinates(text);
  if (position) return { status: 'found', result: buildCoordinatesResult(position) };

  if (!earlierStop && isAddressAmbiguous(address)) {
    const candidates = localities
      .slice(0, MAX_CANDIDATE_COUNT)
      .map((locality) => buildLocalityResult(locality, null).address);
    return { status: 'ambiguous', candidates };
  }

  const result = matchHouse(gazetteer, address, houses) ?? earlierStop;
  if (result) return { status: 'found', result };

  const [locality] = localities;
  if (!locality) return { status: 'not_found' };

  const typedAddress = address.streetWords.length > 0 ? text : null;

  return { status: 'found', result: buildLocalityResult(locality, typedAddress) };
}

/**
 * Geocodes complete addresses, and returns one outcome per text. Nobody chooses among results here,
 * so unlike the search it completes no prefix and corrects no typo.
 */
export async function geocodeAddresses(
  database: Database,
  orgId: string,
  texts: string[],
): Promise<GeocodingOutcome[]> {
  const gazetteer = await loadGazetteer();
  const outcomesByText = new Map<string, GeocodingOutcome>();

  for (const batch of chunk(uniq(texts), BATCH_SIZE)) {
    const addresses = batch.map((text) => parseAddress(gazetteer, text));

    // Two stops that say only "Dallas, TX" are different sites, with different contacts.
    const siteAddresses = addresses.filter((address) => address.streetWords.length > 0);
    const earlierStops = await findEarlierStops(
      database,
      orgId,
      siteAddresses.map((address) => address.text),
    );
    const housesByIndex = await findHouses(database, addresses);

    addresses.forEach((address, index) => {
      const earlierStop = earlierStops.get(toSearchKey(address.text));
      outcomesByText.set(
        address.text,
        geocodeAddress(gazetteer, address, earlierStop, housesByIndex[index] ?? []),
      );
    });
  }

  return texts.map((text) => outcomesByText.get(text) ?? { status: 'not_found' });
}
