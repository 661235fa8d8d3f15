import {
  type Coordinates,
  findTimeZone,
  formatCoordinates,
  type GeoSearchResult,
  MAX_NAME_LENGTH,
} from '@tiedown/domain';

import type { Town, ZipArea } from '../gazetteer/gazetteerFile';
import { formatTown } from '../gazetteer/localities';

type ResultFields = Pick<GeoSearchResult, 'source' | 'address' | 'coordinatePrecision'> &
  Partial<GeoSearchResult>;

export function buildSearchResult(
  { lat, lon }: Coordinates,
  fields: ResultFields,
): GeoSearchResult {
  return {
    lat,
    lon,
    timeZone: findTimeZone({ lat, lon }),
    matchedArea: null,
    name: null,
    contactName: null,
    contactPhone: null,
    contactEmail: null,
    ...fields,
    address: fields.address.replace(/\s*\n\s*/g, ', ').slice(0, MAX_NAME_LENGTH),
  };
}

export function buildCoordinatesResult(position: Coordinates): GeoSearchResult {
  return buildSearchResult(position, {
    source: 'coordinates',
    address: formatCoordinates(position),
    coordinatePrecision: 'exact',
  });
}

/** `typedAddress` is kept as the address. It is null if nothing but the locality was typed. */
export function buildLocalityResult(
  locality: Town | ZipArea,
  typedAddress: string | null,
): GeoSearchResult {
  const isZipArea = 'zipCode' in locality;
  const source = isZipArea ? 'postal_code' : 'town';
  const area = isZipArea ? `${formatTown(locality)} ${locality.zipCode}` : formatTown(locality);

  return buildSearchResult(locality, {
    source,
    coordinatePrecision: source,
    address: typedAddress ?? area,
    matchedArea: typedAddress === null ? null : area,
  });
}
