import os from 'node:os';

/** Returns the address at which a phone reaches this machine. Expo's own variable overrides it. */
export function getLanAddress(): string {
  const lanInterface = Object.values(os.networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);

  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? lanInterface?.address ?? 'localhost';
}
