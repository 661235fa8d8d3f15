import type { AxiosInstance } from 'axios';
import { useStore } from 'zustand';

import { useSessionContext } from '@/context/SessionProvider';

/** Returns the client for online calls. It sends the bearer token if a user is signed in. */
export function useApi(): AxiosInstance {
  const { store, anonymousApi } = useSessionContext();

  return useStore(store, (state) => state.runtime?.api ?? anonymousApi);
}
