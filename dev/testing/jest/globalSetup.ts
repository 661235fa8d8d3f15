import { forkBackend } from '../backend/forkBackend';

declare global {
  // Jest passes state from globalSetup to globalTeardown only through a global.
  var stopBackend: () => Promise<void>;
}

export default async function setUpRun(): Promise<void> {
  globalThis.stopBackend = await forkBackend();
}
