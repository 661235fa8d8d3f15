import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { type OutboxItem, userSchema } from '@tiedown/domain';
import type { AxiosAdapter } from 'axios';
import { expect, onTestFinished } from 'vitest';

import { createSession } from '@/session/createSession';
import type { DataServices } from '@/session/dataServices';
import { type Change, listChanges } from '@/sync/changes';

import type { SignedInUser } from '../../api/apiUser';
import { buildCapturedPhoto } from '../../builders';
import { createDirectoryFileStore } from '../../fakes/createDirectoryFileStore';
import { createNodeDataServices } from '../../fakes/createNodeDataServices';
import { createNodeFileUploader } from '../../fakes/createNodeFileUploader';
import { openNodeDatabase } from '../../fakes/openNodeDatabase';
import { createTestImage } from '../server';
import type { Interceptor } from './interceptors';
import { createManualClock } from './manualClock';

type WrapServices = (services: DataServices) => Partial<DataServices>;

type TestPhone = ReturnType<typeof createTestPhone>;

const createDirectory = () => mkdtempSync(join(tmpdir(), 'tiedown-phone-'));

/**
 * Creates a signed-out phone for one Vitest test: the real data layer on SQLite files, with a manual
 * clock. The test fails if the phone reports an unexpected error.
 */
export function createTestPhone(initialServerUrl: string, wrapServices: WrapServices = () => ({})) {
  let serverUrl = initialServerUrl;
  let directory = createDirectory();
  const nodeServices = createNodeDataServices({ apiUrl: '', directory });
  const clock = createManualClock();
  const interceptors = new Map<string | undefined, Interceptor>();
  const requestPaths: (string | undefined)[] = [];
  const reportedErrors: unknown[] = [];

  const httpAdapter: AxiosAdapter = (request) => {
    const forwardRequest = () => nodeServices.httpAdapter({ ...request, baseURL: serverUrl });
    requestPaths.push(request.url);

    return interceptors.get(request.url)?.(request, forwardRequest) ?? forwardRequest();
  };
  const openDatabase = (fileName: string) => openNodeDatabase(join(directory, fileName));

  function launchApp() {
    const services: DataServices = {
      ...nodeServices,
      clock,
      httpAdapter,
      openDatabase,
      fileStore: createDirectoryFileStore(directory),
      fileUploader: createNodeFileUploader(httpAdapter),
      reportError: (error) => reportedErrors.push(error),
    };

    return createSession({ ...services, ...wrapServices(services) });
  }

  let session = launchApp();

  function getRuntime() {
    const { runtime } = session.store.getState();
    if (!runtime) throw new Error('the test phone is signed out');

    return runtime;
  }

  const getState = () => getRuntime().store.getState();

  /** Also waits for the sign-out that a 401 starts, which `restore` queues behind. */
  async function waitUntilIdle(): Promise<void> {
    await session.store.getState().runtime?.sync.waitUntilIdle();
    await session.restore();
  }

  onTestFinished(async () => {
    await session.close();
    rmSync(directory, { recursive: true });
    expect(reportedErrors).toEqual([]);
  });

  return {
    clock,
    openDatabase,
    reportedErrors,
    tokenStore: nodeServices.tokenStore,
    pushChannel: nodeServices.pushChannel,
    getSession: () => session,
    getRuntime,
    getState,
    getMove: (moveId: string) => getState().movesById.get(moveId),
    isOnline: () => getRuntime().sync.store.getState().isOnline,
    listChanges: (status: Change['status']) => listChanges(getState().replica, status),
    countRequests: (path: string) => requestPaths.filter((sent) => sent === path).length,
    interceptRequests: (path: string, interceptor: Interceptor) =>
      interceptors.set(path, interceptor),
    clearInterceptors: () => interceptors.clear(),
    waitUntilIdle,

    setServerUrl(url: string) {
      serverUrl = url;
    },

    async signIn(user: SignedInUser) {
      await session.signIn({ token: user.token, user: userSchema.parse(user) });
      await waitUntilIdle();
    },

    async setConnected(isConnected: boolean) {
      nodeServices.networkStatus.setConnected(isConnected);
      await waitUntilIdle();
    },

    async advanceTime(durationMs: number) {
      clock.advanceTime(durationMs);
      await waitUntilIdle();
    },

    async syncNow() {
      void getRuntime().sync.syncNow();
      await waitUntilIdle();
    },

    /** Saves each item as its own user action, and waits for the cycles that this starts. */
    async submitItems(items: OutboxItem[]) {
      for (const item of items) await getRuntime().outbox.submitAll([item]);
      await waitUntilIdle();
    },

    /** Imports `count` photos, and returns the payload fields that attach them to a record. */
    async capturePhotos(count: number) {
      const uri = `data:image/jpeg;base64,${(await createTestImage()).toString('base64')}`;
      const importImage = () => getRuntime().images.importImage(uri);
      const photoIds = await Promise.all(Array.from({ length: count }, importImage));

      return { photoIds, photos: photoIds.map((id) => buildCapturedPhoto({ id })) };
    },

    /**
     * Relaunches on a copy of the files as they are while the app runs. Nothing is flushed or closed
     * first, as in a killed process, and the document directory has a new path.
     */
    async killAndRelaunch() {
      const previousDirectory = directory;
      directory = createDirectory();
      cpSync(previousDirectory, directory, { recursive: true });

      await session.close();
      rmSync(previousDirectory, { recursive: true });

      session = launchApp();
      await session.restore();
      await waitUntilIdle();
    },
  };
}

/** Creates a test phone on which `user` is signed in and has pulled. */
export async function startTestPhone(
  server: { url: string },
  user: SignedInUser,
  wrapServices?: WrapServices,
): Promise<TestPhone> {
  const phone = createTestPhone(server.url, wrapServices);
  await phone.signIn(user);

  return phone;
}
