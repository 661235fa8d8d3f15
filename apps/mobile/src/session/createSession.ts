import type { SignInResponse, User } from '@tiedown/domain';
import type { AxiosInstance } from 'axios';
import noop from 'lodash/noop';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createApiClient } from '@/api/createApiClient';

import { createSignedInUserStore } from './createSignedInUserStore';
import type { DataServices } from './dataServices';
import { openRuntime, type Runtime } from './openRuntime';

interface SessionState {
  /** `failed` means that the stored data could not be opened. `restore` tries again. */
  status: 'loading' | 'signed_out' | 'signed_in' | 'failed';
  /** Null unless `status` is `signed_in`. */
  runtime: Runtime | null;
  /** True if the server ended the last session, and not the user. */
  isExpired: boolean;
}

export interface Session {
  store: StoreApi<SessionState>;
  /** The client for requests without a token. */
  anonymousApi: AxiosInstance;
  /** Opens the runtime of the user who is signed in, if there is one. Repeated calls share it. */
  restore: () => Promise<Runtime | null>;
  signIn: (response: SignInResponse) => Promise<void>;
  /** Keeps the user's database and files, so that unsynced work is sent after their next sign-in. */
  signOut: () => Promise<void>;
  /** Closes the runtime without signing out, and resolves once nothing is in flight. */
  close: () => Promise<void>;
}

/** Creates the process's one session, which the screens and the background location task share. */
export function createSession(services: DataServices): Session {
  const { tokenStore, reportError } = services;
  const signedInUser = createSignedInUserStore(services.openDatabase);
  const store = createStore<SessionState>(() => ({
    status: 'loading',
    runtime: null,
    isExpired: false,
  }));
  const enqueue = pLimit(1);
  let revocation: Promise<unknown> | undefined;

  async function startRuntime(user: User, token: string | null): Promise<void> {
    const runtime: Runtime = await openRuntime(services, {
      user,
      token,
      onSessionEnded: () => void enqueue(() => expireSession(runtime)).catch(reportError),
    });

    store.setState({ status: 'signed_in', runtime, isExpired: false });
  }

  async function endSession(runtime: Runtime, isExpired: boolean): Promise<void> {
    store.setState({ status: 'signed_out', runtime: null, isExpired });

    // Either deletion alone ends the session, so the failure of one must not skip the other.
    await runtime.close().catch(reportError);
    await signedInUser.deleteUser().catch(reportError);
    await tokenStore.deleteToken().catch(reportError);
  }

  async function expireSession(runtime: Runtime): Promise<void> {
    if (store.getState().runtime === runtime) await endSession(runtime, true);
  }

  async function restoreSession(): Promise<Runtime | null> {
    const { status, runtime } = store.getState();
    if (status === 'signed_in' || status === 'signed_out') return runtime;

    try {
      const user = await signedInUser.readUser();

      if (user) await startRuntime(user, null);
      else store.setState({ status: 'signed_out' });
    } catch (error) {
      reportError(error);
      store.setState({ status: 'failed' });
    }

    return store.getState().runtime;
  }

  async function signIn({ token, user }: SignInResponse): Promise<void> {
    const { runtime } = store.getState();
    if (runtime) await endSession(runtime, false);

    // In this order, a kill at any point never leaves one user with another user's token.
    await signedInUser.deleteUser();
    await tokenStore.writeToken(token);
    await signedInUser.writeUser(user);

    await startRuntime(user, token);
  }

  async function signOut(): Promise<void> {
    const { runtime } = store.getState();
    if (!runtime) return;

    // Signing out works offline too. The server then keeps the token until it expires.
    revocation = runtime.api.post('/auth/logout', {}).catch(noop);
    await endSession(runtime, false);
  }

  async function closeSession(): Promise<void> {
    const { runtime } = store.getState();

    store.setState({ status: 'loading', runtime: null });
    await Promise.all([runtime?.close(), revocation]);
  }

  return {
    store,
    anonymousApi: createApiClient(services),
    restore: () => enqueue(restoreSession),
    signIn: (response) => enqueue(signIn, response),
    signOut: () => enqueue(signOut),
    close: () => enqueue(closeSession),
  };
}
