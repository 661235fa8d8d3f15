import {
  type Actor,
  type CompletedImport,
  findOpenQuestion,
  type ImportChoices,
} from '@tiedown/domain';
import chunk from 'lodash/chunk.js';
import pLimit from 'p-limit';

import { acquireAdvisoryLock } from '../database/advisoryLock';
import type { DatabaseTransaction } from '../database/database';
import type { AppDependencies } from '../dependencies';
import { ApiError } from '../errors';
import { pushItems } from '../sync/pushItems';
import type { SyncDependencies } from '../sync/syncDependencies';
import type { MoveDraft } from './buildMoveDrafts';
import { planImport } from './planImport';
import type { Spreadsheet } from './reading/readSpreadsheet';
import { saveMapping } from './savedMappings';

const LOCK_NAME = 'imports';

/** Each batch commits by itself, so that a driver's push never waits for a whole import. */
const BATCH_VEHICLE_COUNT = 100;

/** An import holds one connection for its lock while it takes others, which could drain the pool. */
const limitImportCount = pLimit(2);

export type ImportDependencies = SyncDependencies & Pick<AppDependencies, 'database'>;

async function createMoves(dependencies: SyncDependencies, actor: Actor, moves: MoveDraft[]) {
  const items = moves.map((payload) => ({ id: payload.id, entity: 'move', op: 'create', payload }));
  const { results } = await pushItems(dependencies, actor, items);

  for (const result of results) {
    if (result.status === 'applied') continue;

    const { code, message } = result.error;
    throw new ApiError(
      code === 'forbidden' ? code : 'invalid_request',
      `move was rejected: ${message}`,
    );
  }
}

/**
 * Creates draft moves from the lines without an error. An organisation's imports run one at a time,
 * so each sees what the one before it created. Repeating an interrupted import adds the rest.
 */
export function importMoves(
  dependencies: ImportDependencies,
  actor: Actor,
  spreadsheet: Spreadsheet,
  choices: ImportChoices,
): Promise<CompletedImport> {
  const { database } = dependencies;
  const { orgId } = actor;

  async function runImport(transaction: DatabaseTransaction): Promise<CompletedImport> {
    await acquireAdvisoryLock(transaction, LOCK_NAME, orgId);
    const plan = await planImport(
      { ...dependencies, database: transaction },
      orgId,
      spreadsheet,
      choices,
    );
    const { moves, moveCount, vehicleCount } = plan;

    const question = findOpenQuestion(plan, choices);
    if (question) {
      throw new ApiError('invalid_request', `body.choices.${question} is required for this source`);
    }

    const batchMoveCount = Math.ceil((BATCH_VEHICLE_COUNT * moveCount) / vehicleCount);

    for (const batch of chunk(moves, batchMoveCount)) {
      // Fails if the lock was lost with its connection, and restarts the idle transaction timeout.
      await acquireAdvisoryLock(transaction, LOCK_NAME, orgId);
      await createMoves(dependencies, actor, batch);
    }
    if (choices.mapping) {
      await saveMapping(transaction, orgId, spreadsheet.columnNames, choices.mapping);
    }

    return { moveCount, vehicleCount, plans: moves };
  }

  return limitImportCount(() => database.transaction().execute(runImport));
}
