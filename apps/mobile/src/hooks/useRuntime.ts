import { useState } from 'react';
import { useStore } from 'zustand';

import { useSessionContext } from '@/context/SessionProvider';
import type { Runtime } from '@/session/openRuntime';

/** Returns the signed-in user's runtime, for other hooks to build on. */
export function useRuntime(): Runtime {
  const currentRuntime = useStore(useSessionContext().store, (state) => state.runtime);

  // A screen or sheet that is closing may render once more after sign-out.
  const [initialRuntime] = useState(currentRuntime);
  const runtime = currentRuntime ?? initialRuntime;
  if (!runtime) throw new Error('useRuntime requires a signed-in user');

  return runtime;
}
