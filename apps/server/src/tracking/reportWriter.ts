import pLimit from 'p-limit';

import type { AppDependencies } from '../dependencies';
import { createPositionPublisher } from './positionPublisher';
import { type LocationReport, saveReports } from './saveReports';

const MAX_GROUP_SIZE = 100;

interface ReportGroup {
  reports: LocationReport[];
  commit: Promise<void>;
}

/** Creates a group commit: the reports that arrive during one statement share the next. */
export function createReportWriter(
  dependencies: Pick<AppDependencies, 'database' | 'clock' | 'changeNotifier' | 'logger'>,
) {
  const publisher = createPositionPublisher(dependencies);
  const runExclusively = pLimit(1);
  let openGroup: ReportGroup | undefined;

  function createGroup(): ReportGroup {
    const reports: LocationReport[] = [];

    const commit = runExclusively(async () => {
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
