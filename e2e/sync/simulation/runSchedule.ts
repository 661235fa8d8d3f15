import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { buildMoveItem } from '@tiedown/dev/builders';
import { listConflictAuthorIds, listItemFileIds, type User } from '@tiedown/domain';
import { pushItems } from '@tiedown/server/src/sync/pushItems';

import { REQUEST_TIMEOUT_MS } from '@/api/createApiClient';
import { listChanges } from '@/sync/changes';

import {
  assertConverged,
  assertFilesAreStored,
  assertNewEvidenceIsAccepted,
  assertNoEditIsOverwritten,
  assertRecordsAreStoredOnce,
  assertSavedRecordsAreShown,
  assertStateMatchesFullReplay,
  readServerState,
} from './invariants';
import { performAction } from './performAction';
import { createPhone, type Phone } from './phone';
import type { Step } from './schedule';
import type { SimulationServer } from './simulationServer';

async function runStep(server: SimulationServer, users: User[], phone: Phone, step: Step) {
  await phone.ensureSignedIn();

  switch (step.type) {
    case 'act':
      // A user has nothing to act on before the first pull.
      if (phone.getState().account.lastSyncedAt === null) await syncWithoutFaults(phone);

      for (const choice of step.choices) {
        await phone.runUntilBlocked(performAction(phone, { ...server, users, choice }));
      }
      return;
    case 'sync':
      for (const fault of step.faults) {
        await phone.startSync();
        await phone.deliverRequest(fault);
        if (phone.findRuntime()) assertSavedRecordsAreShown(phone);
        if (!phone.network.hasWaitingRequest() && !fault) return;
      }
      return;
    case 'deliver_late_request':
      return phone.network.deliverLateRequest(step.choice);
    case 'kill':
      phone.killAfterWrites(step.afterWriteCount);
      return;
    case 'skew_clock':
      server.countEvent('fault: clock skew');
      phone.clock.setSkew(step.skewMs);
      return;
    case 'time_out':
      if (phone.network.hasWaitingRequest()) server.countEvent('fault: timeout');
      phone.clock.advanceTime(REQUEST_TIMEOUT_MS);
      return phone.runUntilBlocked();
    case 'retry_failed':
      for (const change of listChanges(phone.getState().replica, 'failed')) {
        await phone.runUntilBlocked(phone.getRuntime().outbox.retryChange(change));
      }
      return;
    case 'sign_out':
      server.countEvent('fault: sign-out');
      return phone.signOut();
    case 'revoke_token':
      server.countEvent('fault: revoked token');
      return revokeToken(server, await phone.getRuntime().credentials.getToken());
  }
}

async function revokeToken({ app }: SimulationServer, token: string): Promise<void> {
  const headers = { authorization: `Bearer ${token}` };
  await app.inject({ method: 'POST', url: '/auth/logout', headers });
}

async function syncWithoutFaults(phone: Phone): Promise<void> {
  await phone.startSync();
  await phone.drainRequests();
}

/** Gives a move to each driver but the last, who starts with none. */
async function assignFirstMoves(server: SimulationServer, dispatcherPhone: Phone, users: User[]) {
  for (const driver of users.filter((user) => user.role === 'driver').slice(0, -1)) {
    const item = buildMoveItem({ id: randomUUID(), driverId: driver.id });

    await pushItems(server, dispatcherPhone.user, [item]);
    dispatcherPhone.savedItems.push(item);
  }
}

/** Ends the faults. Each phone sends what it has, the late requests arrive, and each phone pulls. */
async function recoverFromFaults(phones: Phone[]): Promise<void> {
  for (const phone of phones) {
    phone.killAfterWrites(Infinity);
    if (phone.savedItems.length === 0 && !phone.findRuntime()) continue;

    await phone.ensureSignedIn();
    await phone.drainRequests();
    if (phone.getState().pendingCount > 0) await syncWithoutFaults(phone);
    while (phone.network.hasLateRequest()) await phone.network.deliverLateRequest(0);
  }

  for (const phone of phones) await syncWithoutFaults(phone);
}

async function assertInvariants(server: SimulationServer, orgId: string, phones: Phone[]) {
  const serverState = await readServerState(server, orgId);

  phones.forEach(assertNewEvidenceIsAccepted);
  assertRecordsAreStoredOnce(serverState, phones);

  for (const phone of phones) {
    assertNoEditIsOverwritten(serverState, phone);
    await assertFilesAreStored(server, phone);
    await assertConverged(serverState, phone);

    server.countEvent('items saved', phone.savedItems.length);
    server.countEvent('files saved', phone.savedItems.flatMap(listItemFileIds).length);
    server.countEvent('changes visibly failed', phone.getState().failedCount);
  }

  for (const move of serverState.moves) {
    server.countEvent(`moves ${move.status}`);
    if (listConflictAuthorIds(move).length > 0) server.countEvent('moves with a conflict');
  }
}

/** Runs `steps` in a new organisation. @throws {AssertionError} If an invariant does not hold. */
export async function runSchedule(server: SimulationServer, steps: Step[]): Promise<void> {
  const users = await server.createUsers();
  const phones = users.map((user) => createPhone(server, user));
  const dispatcherPhone = phones.find(({ user }) => user.role === 'dispatcher');
  assert(dispatcherPhone);

  try {
    await assignFirstMoves(server, dispatcherPhone, users);

    for (const step of steps) {
      const phone = phones[step.phoneIndex];
      assert(phone);

      await runStep(server, users, phone, step);
      if (phone.findRuntime()) assertStateMatchesFullReplay(phone);
    }

    await recoverFromFaults(phones);
    await assertInvariants(server, dispatcherPhone.user.orgId, phones);
    server.countEvent('schedules');
  } finally {
    phones.forEach((phone) => phone.close());
  }
}
