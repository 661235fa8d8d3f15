import type { AppDependencies } from '../dependencies';

export type SyncDependencies = Pick<
  AppDependencies,
  'syncRepository' | 'jobPlanners' | 'clock' | 'logger'
>;
