import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { createQueryClient } from '@/api/createQueryClient';
import type { Session } from '@/session/createSession';

const SessionContext = createContext<Session | null>(null);

interface SessionProviderProps {
  /** The process's session, from `createSession`. */
  session: Session;
  children: ReactNode;
}

/** Restores the session, provides it to the data hooks, and syncs when the app is foregrounded. */
export function SessionProvider({ session, children }: SessionProviderProps) {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    void session.restore();

    const subscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active');
      if (appState === 'active') void session.store.getState().runtime?.sync.syncNow();
    });

    return () => subscription.remove();
  }, [session]);

  // One user's cached responses must never be shown to the next.
  useEffect(() => {
    const unsubscribe = session.store.subscribe(({ runtime }, previous) => {
      if (runtime !== previous.runtime) queryClient.removeQueries();
    });

    return () => {
      unsubscribe();
      queryClient.clear();
    };
  }, [session, queryClient]);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}

export function useSessionContext(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSessionContext requires a SessionProvider ancestor');

  return session;
}
