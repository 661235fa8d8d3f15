import assert from 'node:assert/strict';

import { canViewMessage, canViewMove, listItemFileIds, redactMove } from '@tiedown/domain';
import { readStoredImage } from '@tiedown/server/src/files/imageStorage';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';

import { listIds, listRows } from '@/database/documentTable';
import { deriveDataState } from '@/stores/dataState';
import { listChanges } from '@/sync/changes';
import { isMoveEdit } from '@/sync/outboxEntry';
import { readReplica } from '@/sync/replica';

import type { Phone } from './phone';
import { buildExpectedRecords, listRecords, listUnfailedItems } from './records';
import type { SimulationServer } from './simulationServer';

type ServerState = Awaited<ReturnType<typeof readServerState>>;

/** Reads the organisation's rows from PostgreSQL, and not through a pull. */
export async function readServerState(
  { database, syncRepository }: SimulationServer,
  orgId: string,
) {
  const selectIds = async (table: 'moves' | 'messages') =>
    listIds(await database.selectFrom(table).select('id').where('orgId', '=', orgId).execute());

  return {
    moves: await syncRepository.loadMoves(await selectIds('moves')),
    messages: await syncRepository.loadMessages(await selectIds('messages')),
  };
}

/** Holds at every moment: a record that a driver saved shows for as long as its move does. */
export function assertSavedRecordsAreShown(phone: Phone): void {
  const { movesById } = phone.getState();
  const shownIds = listIds(listRecords(listRows(movesById), []));

  for (const [id, fields] of buildExpectedRecords(listUnfailedItems(phone))) {
    const isMoveShown = 'moveId' in fields && movesById.has(String(fields.moveId));

    assert(!isMoveShown || shownIds.includes(id), `${phone.user.displayName} hides record ${id}`);
  }
}

/** Holds at every moment: incremental replay gives what a restart would show. */
export function assertStateMatchesFullReplay(phone: Phone): void {
  const state = phone.getState();

  assert.deepEqual(state, deriveDataState(state.replica, state.account));
}

/** A driver's edit may lose to a review or a signature, but a new record is always accepted. */
export function assertNewEvidenceIsAccepted(phone: Phone): void {
  for (const { item, isEvidence, error } of listChanges(phone.getState().replica, 'failed')) {
    assert(
      !isEvidence || item.op !== 'create',
      `a ${item.entity} failed: ${JSON.stringify(error)}`,
    );
  }
}

/** The server has each saved record exactly once, as it was last saved, and no other record. */
export function assertRecordsAreStoredOnce(
  { moves, messages }: ServerState,
  phones: Phone[],
): void {
  const expectedRecords = buildExpectedRecords(phones.flatMap(listUnfailedItems));
  const storedRecords = listRecords(moves, messages);

  assert.deepEqual(listIds(storedRecords).sort(), [...expectedRecords.keys()].sort());

  for (const record of storedRecords) {
    const expectedFields = expectedRecords.get(record.id) ?? {};
    assert.deepEqual(pick(record, Object.keys(expectedFields)), expectedFields);
  }
}

export function assertNoEditIsOverwritten({ moves }: ServerState, phone: Phone): void {
  for (const { payload } of listUnfailedItems(phone).filter(isMoveEdit)) {
    const notes = moves.find(({ id }) => id === payload.id)?.notes;

    assert(notes?.startsWith(String(payload.notes)), `an edit of move ${payload.id} is lost`);
  }
}

export async function assertFilesAreStored(server: SimulationServer, phone: Phone): Promise<void> {
  for (const fileId of phone.savedItems.flatMap(listItemFileIds)) {
    const file = await server.fileRepository.findFile(fileId);
    const image = file && (await readStoredImage(server.fileStore, file, 'full'));

    assert(image, `file ${fileId} is not on the server`);
    assert.deepEqual(image.content, phone.capturedImages.get(fileId));
  }
}

/** The phone shows exactly what its user may see of the server, and SQLite holds the same. */
export async function assertConverged(
  { moves, messages }: ServerState,
  phone: Phone,
): Promise<void> {
  const { user } = phone;
  const state = phone.getState();
  const visibleMoves = moves.filter((move) => canViewMove(user, move));
  const visibleMessages = messages.filter((message) => canViewMessage(user, message));

  assert.equal(state.pendingCount, 0, `${user.displayName} still has pending changes`);
  assert.deepEqual(
    sortBy(state.moves, 'id'),
    sortBy(visibleMoves, 'id').map((move) => redactMove(move, user)),
  );
  assert.deepEqual(sortBy(state.messages, 'id'), sortBy(visibleMessages, 'id'));
  assert.deepEqual(await readReplica(phone.getRuntime().database), state.replica);
}
