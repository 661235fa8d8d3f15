import { type LocationPing, locationPingSchema, type LocationsResponse } from '@tiedown/domain';

/** Separates the valid pings of a request from the rejected ones. */
export function parsePings(values: unknown[]) {
  const pings: LocationPing[] = [];
  const rejectedPings: LocationsResponse['rejectedPings'] = [];

  for (const [index, value] of values.entries()) {
    const { data, error } = locationPingSchema.safeParse(value);

    if (error) {
      const problems = error.issues.map(
        ({ path, message }) => `${['ping', ...path].join('.')}: ${message}`,
      );
      rejectedPings.push({ index, message: problems.join('; ') });
    } else {
      pings.push(data);
    }
  }

  return { pings, rejectedPings };
}
