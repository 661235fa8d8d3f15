import { locationsResponseSchema, type TrackingMode } from '@tiedown/domain';
import type { AxiosInstance } from 'axios';

import { isRefusal, parseResponse } from '@/api/ApiError';
import type { Clock } from '@/device/clock/types';
import type { SqlDatabase } from '@/device/database/types';

import { readNewestPings } from './trackingTables';

/** About 50 kB, which a weak connection can send within the request timeout. */
const BATCH_SIZE = 250;

interface UploaderDependencies {
  database: SqlDatabase;
  api: AxiosInstance;
  clock: Clock;
  signal: AbortSignal;
}

/** Creates a function that sends the newest batch, or only the mode if the mode or move is new. */
export function createPingUploader({ database, api, clock, signal }: UploaderDependencies) {
  let lastReport: { trackingMode: TrackingMode; moveId: string | undefined } | undefined;

  return async (trackingMode: TrackingMode, moveId: string | undefined) => {
    const { pings, deletePings } = await readNewestPings(database, BATCH_SIZE);
    const isModeReported =
      lastReport?.trackingMode === trackingMode && lastReport.moveId === moveId;
    if (pings.length === 0 && (isModeReported || !moveId)) return { hasMore: false };

    try {
      const body = { trackingMode, pings, sentAt: clock.now().toISOString() };
      const { data } = await api.post<unknown>('/locations', body, { signal });
      parseResponse(locationsResponseSchema, data);
    } catch (error) {
      // A refused batch is dropped, because it would otherwise fail every later cycle.
      if (!isRefusal(error)) throw error;
    }

    lastReport = { trackingMode, moveId };
    await deletePings();

    return { hasMore: pings.length === BATCH_SIZE };
  };
}
