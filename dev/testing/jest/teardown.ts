const teardowns: (() => Promise<void>)[] = [];

/** Runs `teardown` after the current test. */
export function addTeardown(teardown: () => Promise<void>): void {
  teardowns.push(teardown);
}

export async function runTeardowns(): Promise<void> {
  await Promise.all(teardowns.splice(0).map((teardown) => teardown()));
}
