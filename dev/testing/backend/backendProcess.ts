// Runs the backend for as long as the parent process stays connected.
import { startBackend } from './startBackend';

// Ctrl-C reaches the parent too. Its exit then triggers the cleanup below.
process.on('SIGINT', () => undefined);
process.on('SIGTERM', () => undefined);
const disconnection = new Promise((resolve) => process.once('disconnect', resolve));

try {
  const backend = await startBackend(process.argv[2]);
  if (process.connected) process.send?.(backend.urls);

  await disconnection;
  await backend.close();
  process.exit(0);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
