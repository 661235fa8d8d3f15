import { setImmediate } from 'node:timers/promises';

import pLimit from 'p-limit';

import type { AppDependencies } from '../dependencies';
import { createPositionPublisher } from './positionPublisher';
import { type LocationReport, saveReports } from './saveReports';

const MAX_GROUP_SIZE = 100;

/** With several statements, one inserts its rows while another waits for the disk. */
const MAX_STATEMENT_COUNT = 3;

interface ReportGroup {
  reports: LocationReport[];
  commit: Promise<void>;
}

/** Creates a group commit: the reports that arrive while statements run share the next one. */
export function createReportWriter(
  dependencies: Pick<AppDependencies, 'database' | 'clock' | 'changeNotifier' | 'logger'>,
) {
  const publisher = createPositionPublisher(dependencies);
  const limitStatements = pLimit(MAX_STATEMENT_COUNT);
  let openGroup: ReportGroup | undefined;

  function createGroup(): ReportGroup {
    const reports: LocationReport[] = [];

    const commit = limitStatements(async () => {
      // The requests that are already readable join this group.
      await setImmediate();
      if (openGroup?.reports === reports) openGroup = undefined;
      publisher.queuePositions(await saveReports(dependencies, reports));
    });

    return { reports, commit };
  }

  /** Resolves once `report` is committed. */
  function writeReport(report: LocationReport): Promise<void> {
    if (!openGroup || openGroup.reports.length === MAX_GROUP_SIZE) openGroup = createGroup();
    openGroup.reports.push(report);

    return openGroup.commit;
  }

  return { writeReport, flushPositions: publisher.flushPositions };
}
