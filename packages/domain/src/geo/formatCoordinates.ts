import type { Coordinates } from '../model/fields';

/** Five decimals are about a metre. */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
