import {
  type CoordinatePrecision,
  type Coordinates,
  describeIssue,
  findTimeZone,
  formatCoordinates,
  type GeoBounds,
  type GeoSearchResult,
  parseCoordinates,
  shortTextSchema,
  type StopPlan,
} from '@tiedown/domain';
import pickBy from 'lodash/pickBy';
import { z } from 'zod';

/** The optional fields are present only where the search knows them, so none blanks a typed one. */
export type PickedAddress = Pick<
  StopPlan,
  'address' | 'lat' | 'lon' | 'coordinatePrecision' | 'timeZone'
> &
  Partial<Pick<StopPlan, 'name' | 'contactName' | 'contactPhone' | 'contactEmail'>>;

/** What the pin editor starts from. */
export interface PinDraft {
  address: string;
  position: Coordinates | null;
  coordinatePrecision: CoordinatePrecision;
}

export const pinFormSchema = z.object({
  address: shortTextSchema,
  position: z
    .string()
    .transform(parseCoordinates)
    .refine(
      (position) => position !== null,
      describeIssue('coordinates_format', 'must be a latitude and a longitude'),
    ),
});

export function convertSearchResult(result: GeoSearchResult): PickedAddress {
  const { source, matchedArea, name, contactName, contactPhone, contactEmail, ...addressFields } =
    result;

  return { ...addressFields, ...pickBy({ name, contactName, contactPhone, contactEmail }) };
}

/** Without an address, the coordinates are all that a driver can navigate to. */
export function convertPinForm(
  { address, position }: z.output<typeof pinFormSchema>,
  coordinatePrecision: CoordinatePrecision,
): PickedAddress {
  return {
    ...position,
    address: address || formatCoordinates(position),
    coordinatePrecision: address ? coordinatePrecision : 'exact',
    timeZone: findTimeZone(position),
  };
}

/** A tap cannot find a gate on a map that shows no streets. */
export function getTapPrecision(
  { lat, lon }: Coordinates,
  streetBounds: GeoBounds | null,
): CoordinatePrecision {
  if (!streetBounds) return 'town';

  const { south, west, north, east } = streetBounds;
  return lat >= south && lat <= north && lon >= west && lon <= east ? 'exact' : 'town';
}

export function toPinDraft({ address, lat, lon, coordinatePrecision }: PickedAddress): PinDraft {
  // An address that only repeats the coordinates would be wrong once the pin has moved.
  return {
    address: parseCoordinates(address) ? '' : address,
    position: { lat, lon },
    coordinatePrecision,
  };
}
