import { randomUUID } from 'node:crypto';

import type { LocationPing } from '@tiedown/domain';

/** Builds a ping near Shreveport, on the way from Dallas to Atlanta. A negative age is in the future. */
export function buildPing({
  ageMinutes = 0,
  ...overrides
}: Partial<LocationPing> & { ageMinutes?: number } = {}): LocationPing {
  return {
    id: randomUUID(),
    moveId: null,
    lat: 32.46,
    lon: -93.79,
    accuracyM: 8,
    recordedAt: new Date(Date.now() - ageMinutes * 60_000).toISOString(),
    ...overrides,
  };
}
