import type { Coordinates, GeoBounds, StopPlan } from '@tiedown/domain';

interface EarlierStopRow extends Pick<
  StopPlan,
  | 'address'
  | 'lat'
  | 'lon'
  | 'coordinatePrecision'
  | 'name'
  | 'contactName'
  | 'contactPhone'
  | 'contactEmail'
> {
  orgId: string;
  addressKey: string;
  /** A tsvector literal. */
  terms: string;
  lastUsedAt: string;
}

export interface ImportedPosition extends Coordinates {
  /** Such as "Dallas, TX". Empty outside the US and Canada, unless the object names its town. */
  town: string;
  zipCode: string | null;
  /** False if the object names neither its town nor its ZIP code, and `town` is the nearest one. */
  isTownTagged: boolean;
}

/** A named business, or a street within one town. */
export interface FeatureRow extends ImportedPosition {
  key: string;
  /** Null for a street. */
  name: string | null;
  houseNumber: string | null;
  street: string | null;
  /** Joins a street to its houses, with `town`. Null for a business. */
  streetKey: string | null;
  /** A tsvector literal. */
  terms: string;
}

export interface HouseRow extends ImportedPosition {
  streetKey: string;
  /** In lower case. */
  houseNumber: string;
  numericPart: number;
}

interface ExtractRow {
  id: string;
  bounds: GeoBounds;
}

export interface GeoTables {
  earlierStops: EarlierStopRow;
  /** Has one row once an extract is imported. */
  'geo.extracts': ExtractRow;
  'geo.features': FeatureRow;
  'geo.houses': HouseRow;

  // These exist only during an import.
  'geoStaging.extracts': ExtractRow;
  'geoStaging.features': FeatureRow;
  'geoStaging.houses': HouseRow;
  'geoStaging.anchorIds': { id: number };
  'geoStaging.anchors': { id: number } & Coordinates;
}
