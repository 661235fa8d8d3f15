export default function tearDownRun(): Promise<void> {
  return globalThis.stopBackend();
}
