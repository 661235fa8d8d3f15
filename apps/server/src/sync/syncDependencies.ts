import type { Clock } from '../clock';
import type { Logger } from '../logger';
import type { JobPlanner } from './jobPlanner';
import type { SyncRepository } from './syncRepository';

export interface SyncDependencies {
  syncRepository: SyncRepository;
  jobPlanners: JobPlanner[];
  clock: Clock;
  logger: Logger;
}
