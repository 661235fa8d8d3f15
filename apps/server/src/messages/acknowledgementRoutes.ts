import {
  type Acknowledgements,
  acknowledgementsSchema,
  type Actor,
  canAcknowledgeAssignment,
  canAcknowledgeMessage,
  type Move,
} from '@tiedown/domain';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import uniq from 'lodash/uniq.js';
import { z } from 'zod';

import { commitChanges } from '../sync/serverUpdates';
import type { SyncDependencies } from '../sync/syncDependencies';

type Dependencies = Pick<SyncDependencies, 'syncRepository' | 'clock'>;

const acknowledgementOptions = {
  schema: {
    summary: 'Confirm that the phone has stored push messages and assignments',
    body: acknowledgementsSchema,
    response: { 204: z.undefined() },
  },
};

/** Ignores what is unknown, outdated, already acknowledged or addressed to another user. */
function saveAcknowledgements(
  dependencies: Dependencies,
  actor: Actor,
  { messageIds, assignments }: Acknowledgements,
): Promise<void> {
  const now = dependencies.clock.getCurrentTime().toISOString();
  const isStoredOnPhone = (move: Move) =>
    assignments.some(
      ({ moveId, assignedAt }) => moveId === move.id && assignedAt === move.assignedAt,
    );

  return commitChanges(dependencies, actor.orgId, async (reader) => {
    const moves = await reader.loadMoves(uniq(assignments.map(({ moveId }) => moveId)));
    const messages = await reader.loadMessages(uniq(messageIds));

    return {
      moves: moves
        .filter((move) => canAcknowledgeAssignment(actor.id, move) && isStoredOnPhone(move))
        .map((previous) => ({ previous, current: { ...previous, assignmentAcknowledgedAt: now } })),
      messages: messages
        .filter((message) => canAcknowledgeMessage(actor.id, message))
        .map((previous) => ({
          previous,
          current: { ...previous, deliveryStatus: 'sent', failureReason: null },
        })),
    };
  });
}

export const acknowledgementRoutes: FastifyPluginCallbackZod<Dependencies> = (
  app,
  dependencies,
  done,
) => {
  app.post('/acknowledgements', acknowledgementOptions, async ({ actor, body }, reply) => {
    await saveAcknowledgements(dependencies, actor, body);

    return reply.status(204).send();
  });

  done();
};
