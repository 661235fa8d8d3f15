import { type Coordinates, shortTextSchema } from '@tiedown/domain';

import type { FeatureRow, HouseRow, ImportedPosition } from '../../database/tables/geo';
import { type Gazetteer, listNearbyLocalities } from '../gazetteer/gazetteer';
import { formatTown } from '../gazetteer/localities';
import { REGION_NAMES } from '../gazetteer/regions';
import { buildSearchVector } from '../text/searchTerms';
import { isHouseNumber, splitWords, toSearchKey } from '../text/words';
import type { OsmTags } from './readOsmBlocks';

const BUSINESS_TAGS = [
  'addr:housenumber',
  'aeroway',
  'amenity',
  'building',
  'craft',
  'industrial',
  'landuse',
  'leisure',
  'office',
  'shop',
  'tourism',
];
const STREET_CLASS_PATTERN =
  /^(trunk|primary|secondary|tertiary|unclassified|residential|living_street|service)$/;

export interface TaggedPosition extends Coordinates {
  tags: OsmTags;
}

type Feature = Omit<FeatureRow, 'terms'>;

function isStreet(tags: OsmTags): boolean {
  return STREET_CLASS_PATTERN.test(tags.highway ?? '');
}

export function isSearchable(tags: OsmTags = {}): boolean {
  if ('name' in tags) return isStreet(tags) || BUSINESS_TAGS.some((tag) => tag in tags);

  return 'addr:housenumber' in tags && 'addr:street' in tags;
}

/** Returns null for a value that is absent, blank or too long for a stop. */
function readTag(tags: OsmTags, key: string): string | null {
  return key in tags ? shortTextSchema.safeParse(tags[key]).data || null : null;
}

/** Many objects name no town, so the ZIP code or the nearest locality supplies it. */
function locateObject(gazetteer: Gazetteer, { lat, lon, tags }: TaggedPosition): ImportedPosition {
  const zipArea = gazetteer.zipAreasByCode.get(tags['addr:postcode']?.slice(0, 5) ?? '');
  const locality = zipArea ?? listNearbyLocalities(gazetteer, { lat, lon })[0];

  const taggedName = readTag(tags, 'addr:city')?.split(',')[0];
  const taggedRegion = (tags['addr:state'] ?? tags['addr:province'] ?? '').toUpperCase();
  const name = taggedName ?? locality?.name ?? '';
  const region = taggedRegion in REGION_NAMES ? taggedRegion : locality?.region;

  return {
    lat,
    lon,
    town: name && region ? formatTown({ name, region }) : name,
    zipCode: zipArea?.zipCode ?? null,
    isTownTagged: Boolean(taggedName ?? zipArea),
  };
}

function buildStreet(street: string, position: ImportedPosition): Feature {
  const streetKey = toSearchKey(street);

  return {
    ...position,
    key: `street/${streetKey}/${position.town}`,
    name: null,
    houseNumber: null,
    street,
    streetKey,
    zipCode: null,
  };
}

function buildBusiness(name: string, tags: OsmTags, position: ImportedPosition): Feature {
  return {
    ...position,
    // Rounding to about 100 m merges a business that is mapped both as a point and as a building.
    key: `business/${toSearchKey(name)}/${position.lat.toFixed(3)},${position.lon.toFixed(3)}`,
    name,
    houseNumber: readTag(tags, 'addr:housenumber'),
    street: readTag(tags, 'addr:street'),
    streetKey: null,
  };
}

/** One building can list several numbers: "12;14". */
function listHouses(street: string, houseNumbers: string, position: ImportedPosition): HouseRow[] {
  return houseNumbers
    .split(/[;,]/)
    .flatMap((houseNumber) => splitWords(houseNumber).slice(0, 1))
    .filter(isHouseNumber)
    .map((houseNumber) => ({
      ...position,
      streetKey: toSearchKey(street),
      houseNumber,
      numericPart: parseInt(houseNumber),
    }));
}

/** Builds the rows of one object for which `isSearchable` holds. */
export function buildAddressRows(
  gazetteer: Gazetteer,
  object: TaggedPosition,
): { features: Feature[]; houses: HouseRow[] } {
  const { tags } = object;
  const position = locateObject(gazetteer, object);
  const name = readTag(tags, 'name');
  if (name && isStreet(tags)) return { features: [buildStreet(name, position)], houses: [] };

  const street = readTag(tags, 'addr:street');
  const businesses = name ? [buildBusiness(name, tags, position)] : [];
  if (!street) return { features: businesses, houses: [] };

  return {
    features: [...businesses, buildStreet(street, position)],
    houses: listHouses(street, tags['addr:housenumber'] ?? '', position),
  };
}

export function addSearchTerms(feature: Feature): FeatureRow {
  const { name, houseNumber, street, town } = feature;
  const text = [name, houseNumber, street].join(' ');

  return { ...feature, terms: buildSearchVector(text, { town, isStreet: name === null }) };
}
