import { calculateDistanceM } from '@tiedown/domain';

import { type Gazetteer, listNearbyLocalities } from '../gazetteer/gazetteer';
import type { ImportedPosition } from '../../database/tables/geo';
import type { Town, ZipArea } from '../gazetteer/gazetteerFile';
import { formatTown } from '../gazetteer/localities';
import { isHouseNumber, toSearchKey } from '../text/words';
import { matchTowns } from './matchTowns';
import { type AddressParts, type Segments, splitAddress, splitRegion } from './splitAddress';

/** A ZIP code farther than this from the town of the same address contradicts it. */
const MAX_ZIP_TO_TOWN_DISTANCE_M = 60_000;

export interface ParsedAddress extends AddressParts {
  text: string;
  /** The ZIP area or the towns that the address can mean, the likeliest first. */
  localities: (ZipArea | Town)[];
  /** The typed town's candidates, also where `localities` holds the more precise ZIP area. */
  towns: Town[];
  /** Whether a region or a ZIP code shows that the text names a locality, not a business. */
  hasExplicitLocality: boolean;
  /** What precedes the town: the part with a house number, or else the first part. */
  streetWords: string[];
}

/** Returns the house number that starts a street address, if there is one. */
export function findHouseNumber([firstWord = '', ...otherWords]: string[]): string | null {
  return isHouseNumber(firstWord) && otherWords.length > 0 ? firstWord : null;
}

function findStreetWords(segments: Segments): string[] {
  return segments.find(findHouseNumber) ?? segments[0] ?? [];
}

export function parseAddress(gazetteer: Gazetteer, text: string): ParsedAddress {
  const parts = splitAddress(text);
  const zipArea = gazetteer.zipAreasByCode.get(parts.zipCode ?? '');
  const { towns = [], remainder = parts.segments } = matchTowns(gazetteer, parts.segments) ?? {};
  const region = splitRegion(parts.segments);
  const hasRegion = towns.length === 1 && region !== null && region.remainder.length > 0;

  const address = {
    ...parts,
    text,
    towns,
    hasExplicitLocality: hasRegion || zipArea !== undefined,
    localities: towns,
    streetWords: findStreetWords(remainder),
  };
  if (!zipArea) return address;

  const agreeingTowns = towns.filter(
    (town) => calculateDistanceM(town, zipArea) < MAX_ZIP_TO_TOWN_DISTANCE_M,
  );
  return agreeingTowns.length > 0
    ? { ...address, towns: agreeingTowns, localities: [zipArea] }
    : { ...address, localities: [...towns, zipArea] };
}

/** Returns the typed town, such as "Dallas, TX", if the imported position is in it. */
export function findEnclosingTown(
  gazetteer: Gazetteer,
  address: ParsedAddress,
  position: ImportedPosition,
): string | undefined {
  if (position.zipCode === address.zipCode) return position.town;
  if (address.localities.length === 0) return undefined;

  const possibleTowns = position.isTownTagged
    ? [position.town]
    : listNearbyLocalities(gazetteer, position).map(formatTown);
  const possibleKeys = [...new Set(possibleTowns)].map(toSearchKey);

  return [...address.towns, ...address.localities]
    .map(formatTown)
    .find((town) => possibleKeys.includes(toSearchKey(town)));
}
