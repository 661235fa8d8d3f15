import { createPostgresAuthRepository } from '@tiedown/server/src/auth/postgresAuthRepository';
import type { AppDependencies } from '@tiedown/server/src/dependencies';
import { createUploadListener } from '@tiedown/server/src/documents/issueJob';
import { createPostgresFileRepository } from '@tiedown/server/src/files/postgresFileRepository';

import { insertOrganisation } from '../testing/server/insertOrganisation';
import type { SeedTarget } from './seedTarget';

export function createPostgresSeedTarget(dependencies: AppDependencies): SeedTarget {
  const { database } = dependencies;

  return {
    ...dependencies,
    authRepository: createPostgresAuthRepository(database),
    fileRepository: createPostgresFileRepository(database),
    onFileStored: createUploadListener(dependencies),
    insertOrganisation: (organisation, users) => insertOrganisation(database, organisation, users),
  };
}
