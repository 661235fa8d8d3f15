import {
  type Actor,
  type OutboxItem,
  parseOutboxItem,
  type PushRequest,
  type PushResult,
  RejectionError,
} from '@tiedown/domain';
import type { DatabaseError } from 'pg';

import { isRefusedDataError } from '../database/databaseErrors';
import { commitItems, type CommitResult } from './commitItems';
import type { SyncDependencies } from './syncDependencies';

const UNIQUE_VIOLATION_STATE = '23505';

type ParsedInput = { id: string } & ({ item: OutboxItem } | { rejection: RejectionError });

function parseInput(input: PushRequest['items'][number]): ParsedInput {
  try {
    return { id: input.id, item: parseOutboxItem(input) };
  } catch (error) {
    if (!(error instanceof RejectionError)) throw error;
    return { id: input.id, rejection: error };
  }
}

function toRejection({ code, column, constraint, message }: DatabaseError): RejectionError {
  // Two organisations hold different locks, so both can try to insert the same id.
  const rejectionCode = code === UNIQUE_VIOLATION_STATE ? 'duplicate_id' : 'invalid_payload';

  return new RejectionError(rejectionCode, `cannot be stored: ${column ?? constraint ?? message}`);
}

/** Commits `items`. If PostgreSQL refuses a value, bisects them to reject only the item at fault. */
async function commitOrBisect(
  dependencies: SyncDependencies,
  actor: Actor,
  items: OutboxItem[],
): Promise<CommitResult> {
  const [firstItem] = items;
  if (!firstItem) return { rejections: new Map() };

  try {
    return await commitItems(dependencies, actor, items);
  } catch (error) {
    if (!isRefusedDataError(error)) throw error;

    if (items.length === 1) {
      dependencies.logger.error({ err: error, itemId: firstItem.id }, 'PostgreSQL refused an item');
      return { rejections: new Map([[firstItem, toRejection(error)]]) };
    }

    const middleIndex = Math.ceil(items.length / 2);
    const first = await commitOrBisect(dependencies, actor, items.slice(0, middleIndex));
    const second = await commitOrBisect(dependencies, actor, items.slice(middleIndex));

    return {
      rejections: new Map([...first.rejections, ...second.rejections]),
      version: second.version ?? first.version,
    };
  }
}

/** Applies outbox items in order, and returns a result for each. A rejected item blocks no other. */
export async function pushItems(
  dependencies: SyncDependencies,
  actor: Actor,
  inputs: PushRequest['items'],
) {
  const parsedInputs = inputs.map(parseInput);
  const items = parsedInputs.flatMap((input) => ('item' in input ? input.item : []));
  const { rejections, version } = await commitOrBisect(dependencies, actor, items);

  const results = parsedInputs.map((input): PushResult => {
    const rejection = 'item' in input ? rejections.get(input.item) : input.rejection;
    if (!rejection) return { id: input.id, status: 'applied' };

    const { code, message } = rejection;
    return { id: input.id, status: 'rejected', error: { code, message } };
  });

  return { results, version };
}
