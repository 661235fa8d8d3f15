import { createRequire } from 'node:module';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Keeps Expo's CLI from contacting Expo's servers and from broadcasting on the network. */
export const EXPO_ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
