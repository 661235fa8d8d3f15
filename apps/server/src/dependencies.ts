import path from 'node:path';

import { type Clock, systemClock } from './clock';
import type { Config } from './config';
import { createDatabase, type Database } from './database/database';
import { migrateDatabase } from './database/migrateDatabase';
import { issueJobPlanner } from './documents/issueJob';
import { openDirectoryFileStore } from './files/directoryFileStore';
import type { FileStore } from './files/fileStore';
import { openS3FileStore } from './files/s3FileStore';
import { routeJobPlanner } from './geo/routing/routeJob';
import type { RoutingEngine } from './geo/routing/routingEngine';
import { createValhallaEngine } from './geo/routing/valhallaEngine';
import { earlierStopJobPlanner } from './geo/search/earlierStopJob';
import type { JobQueue } from './jobs/jobQueue';
import { openPgBossJobQueue } from './jobs/pgBossJobQueue';
import { createLogger, type Logger } from './logger';
import type { Mailer } from './mail/mailer';
import { createSmtpMailer } from './mail/smtpMailer';
import { assignmentJobPlanner } from './messages/assignmentJob';
import { createKannelSmsGateway } from './messages/kannelSmsGateway';
import { messageJobPlanner } from './messages/messageJob';
import type { SmsGateway } from './messages/smsGateway';
import type { ChangeNotifier } from './realtime/changeNotifier';
import { openPostgresChangeNotifier } from './realtime/postgresChangeNotifier';
import type { JobPlanner } from './sync/jobPlanner';
import { createPostgresSyncRepository } from './sync/postgresSyncRepository';
import type { SyncRepository } from './sync/syncRepository';

/** The planner of every feature for which a push causes jobs. */
const JOB_PLANNERS: JobPlanner[] = [
  messageJobPlanner,
  assignmentJobPlanner,
  routeJobPlanner,
  earlierStopJobPlanner,
  issueJobPlanner,
];

export interface AppDependencies {
  config: Config;
  logger: Logger;
  clock: Clock;
  database: Database;
  changeNotifier: ChangeNotifier;
  jobQueue: JobQueue;
  jobPlanners: JobPlanner[];
  syncRepository: SyncRepository;
  fileStore: FileStore;
  mailer: Mailer;
  /** Undefined if the operator runs none. */
  smsGateway: SmsGateway | undefined;
  routingEngine: RoutingEngine;
}

/** Migrates the database and builds the production adapters. */
export async function openDependencies(config: Config): Promise<AppDependencies> {
  const logger = createLogger(config.logLevel);

  const database = createDatabase(config.databaseUrl, logger);
  await migrateDatabase(database);

  const changeNotifier = await openPostgresChangeNotifier({ config, database, logger });
  const jobQueue = await openPgBossJobQueue({ config, database, changeNotifier, logger });

  return {
    config,
    logger,
    clock: systemClock,
    database,
    changeNotifier,
    jobQueue,
    jobPlanners: JOB_PLANNERS,
    syncRepository: createPostgresSyncRepository({ database, jobQueue, changeNotifier }),
    fileStore: config.s3
      ? await openS3FileStore(config.s3)
      : await openDirectoryFileStore(path.join(config.dataDirectory, 'files')),
    mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
    smsGateway: config.smsGatewayUrl ? createKannelSmsGateway(config.smsGatewayUrl) : undefined,
    routingEngine: createValhallaEngine({ database, dataDirectory: config.dataDirectory, logger }),
  };
}

/** Waits for running jobs, then closes every connection. Close the app first. */
export async function closeDependencies(dependencies: AppDependencies): Promise<void> {
  await dependencies.jobQueue.close();
  await dependencies.changeNotifier.close();
  await dependencies.database.destroy();
}
