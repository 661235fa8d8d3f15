import noop from 'lodash/noop';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useSessionContext } from '@/context/SessionProvider';

const subscribeToNothing = () => noop;

/** Returns who is signed in, and the actions that change it. `user` follows each pull. */
export function useSession() {
  const { store, signIn, signOut, restore } = useSessionContext();
  const { status, runtime, isExpired } = useStore(store);

  const user = useSyncExternalStore(
    runtime?.store.subscribe ?? subscribeToNothing,
    () => runtime?.store.getState().user ?? null,
  );

  return { status, user, isExpired, signIn, signOut, restore };
}
