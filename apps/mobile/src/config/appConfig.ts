import Constants from 'expo-constants';
import { z } from 'zod';

const appConfigSchema = z.object({
  apiUrl: z
    .url({ protocol: /^https?$/, error: 'EXPO_PUBLIC_API_URL must be an http or https URL' })
    .overwrite((url) => url.replace(/\/+$/, '')),
  sentryDsn: z.string().optional(),
});

/** Reads the values that app.config.ts took from the environment at build time. */
export function readAppConfig() {
  return appConfigSchema.parse(Constants.expoConfig?.extra);
}

export function readAppVersion(): string {
  return Constants.expoConfig?.version ?? '';
}
