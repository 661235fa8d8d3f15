import type { AppDependencies } from '../dependencies';

export type DocumentDependencies = Pick<
  AppDependencies,
  'clock' | 'config' | 'database' | 'fileStore' | 'jobQueue' | 'logger' | 'mailer'
>;
