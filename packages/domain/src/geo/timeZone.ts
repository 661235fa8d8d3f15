import lookUpTimeZone from '@photostructure/tz-lookup';

import type { Coordinates } from '../model/fields';

/** Returns the IANA time zone, offline. The table is lossy, so it can err close to a zone border. */
export function findTimeZone({ lat, lon }: Coordinates): string {
  return lookUpTimeZone(lat, lon);
}
