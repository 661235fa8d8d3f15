import groupBy from 'lodash/groupBy.js';
import throttle from 'lodash/throttle.js';

import type { AppDependencies } from '../dependencies';
import { buildPositionsEvent } from '../realtime/serverEvents';
import type { PositionRow } from './saveReports';

const PUBLISH_INTERVAL_MS = 250;

/** Sends positions to dispatchers in batches, because a NOTIFY per request serialises commits. */
export function createPositionPublisher({
  changeNotifier,
  logger,
}: Pick<AppDependencies, 'changeNotifier' | 'logger'>) {
  const pendingRows = new Map<string, PositionRow>();

  async function publishPositions(): Promise<void> {
    const rowsByOrganisation = groupBy([...pendingRows.values()], (row) => row.orgId);
    pendingRows.clear();

    const events = Object.entries(rowsByOrganisation).map(([orgId, rows]) =>
      buildPositionsEvent(
        orgId,
        rows.map(({ driverId, trackingMode, fix }) => ({ driverId, trackingMode, fix })),
      ),
    );

    // The positions are stored, so a dispatcher's next poll gets them.
    await changeNotifier
      .publishEvents(events)
      .catch((error: unknown) => logger.warn(error, 'Publishing positions failed'));
  }

  const schedulePublication = throttle(publishPositions, PUBLISH_INTERVAL_MS, { leading: false });

  return {
    queuePositions(rows: PositionRow[]): void {
      for (const row of rows) pendingRows.set(row.driverId, row);
      void schedulePublication();
    },

    flushPositions: (): Promise<void> => {
      schedulePublication.cancel();

      return publishPositions();
    },
  };
}
