import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { createFakeNetworkStatus } from '@tiedown/dev/fakes/createFakeNetworkStatus';
import { createFakePushChannel } from '@tiedown/dev/fakes/createFakePushChannel';
import { createNodeFileUploader } from '@tiedown/dev/fakes/createNodeFileUploader';
import { createManualClock } from '@tiedown/dev/testing/phone/manualClock';
import type { OutboxItem, User } from '@tiedown/domain';
import { startSession } from '@tiedown/server/src/auth/sessions';

import { createSession } from '@/session/createSession';

import { assertPageIsPrivate } from './assertPageIsPrivate';
import { createKillSwitch } from './killSwitch';
import { createNetwork } from './network';
import type { Fault } from './schedule';
import type { SimulationServer } from './simulationServer';
import { createStorage } from './storage';

const MAX_REQUESTS_UNTIL_IDLE = 500;

export type Phone = ReturnType<typeof createPhone>;

/** Runs the app's real session, outbox and sync engine for one user. */
export function createPhone(server: SimulationServer, user: User) {
  const clock = createManualClock();
  const storage = createStorage();
  const network = createNetwork(server, (page) => assertPageIsPrivate(user, page));
  const unexpectedErrors: unknown[] = [];
  const reportError = (error: unknown) => void unexpectedErrors.push(error);
  let app = launchApp();

  function launchApp() {
    const killSwitch = createKillSwitch();
    const httpAdapter = killSwitch.guardCall(network.httpAdapter);
    const session = createSession({
      ...storage.createServices(killSwitch),
      apiUrl: '',
      httpAdapter,
      clock,
      reportError,
      createId: randomUUID,
      fileUploader: createNodeFileUploader(httpAdapter, storage.readFile),
      networkStatus: createFakeNetworkStatus(),
      pushChannel: createFakePushChannel(),
    });
    session.restore().catch(reportError);

    return { session, killSwitch };
  }

  const findRuntime = () => app.session.store.getState().runtime;
  const getRuntime = () => findRuntime() ?? assert.fail(`${user.displayName} is signed out`);

  /**
   * Runs the app until it waits for the network, and relaunches it if it was killed. Its storage is
   * in memory, so all of that work is done within one turn of the event loop.
   */
  async function runUntilBlocked(operation?: Promise<unknown>): Promise<void> {
    operation?.catch(reportError);
    await setImmediate();

    if (app.killSwitch.isKilled()) {
      server.countEvent('fault: kill');
      app = launchApp();
      await setImmediate();
    }

    assert.deepEqual(unexpectedErrors, []);
  }

  async function ensureSignedIn(): Promise<void> {
    while (!findRuntime()) {
      const token = await startSession(server, user.id);
      await runUntilBlocked(app.session.signIn({ user, token }));
    }
  }

  async function deliverRequest(fault: Fault | null): Promise<void> {
    await network.deliverRequest(fault);
    await runUntilBlocked();
  }

  /** Starts a cycle unless a request is already waiting. */
  async function startSync(): Promise<void> {
    await ensureSignedIn();
    if (!network.hasWaitingRequest()) await runUntilBlocked(getRuntime().sync.syncNow());
  }

  /** Delivers requests without faults until the phone sends no more. */
  async function drainRequests(): Promise<void> {
    for (let requestCount = 0; network.hasWaitingRequest(); requestCount += 1) {
      assert(
        requestCount < MAX_REQUESTS_UNTIL_IDLE,
        `${user.displayName} never stops sending requests`,
      );
      await deliverRequest(null);
      await ensureSignedIn();
    }
  }

  return {
    user,
    clock,
    network,
    /** The items whose save the app confirmed to the user. */
    savedItems: [] as OutboxItem[],
    /** The content of each captured image, by file id. */
    capturedImages: new Map<string, Buffer>(),
    findRuntime,
    getRuntime,
    getState: () => getRuntime().store.getState(),
    runUntilBlocked,
    ensureSignedIn,
    startSync,
    deliverRequest,
    drainRequests,
    signOut: () => runUntilBlocked(app.session.signOut()),
    killAfterWrites: (writeCount: number) => app.killSwitch.killAfterWrites(writeCount),
    close: storage.close,
  };
}
