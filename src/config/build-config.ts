import Constants from 'expo-constants';
import { z } from 'zod';

const buildConfigSchema = z.object({
  apiBaseUrl: z.string().optional(),
  coolFreeUntil: z.iso.date().optional(),
  hasGoogleMapsKey: z.record(z.string(), z.boolean()).default({}),
});

/** Returns the values that `app.config.ts` took from the environment at build time. */
export function readBuildConfig(): z.infer<typeof buildConfigSchema> {
  return buildConfigSchema.parse(Constants.expoConfig?.extra ?? {});
}

export function readReleaseApiBaseUrl(): string {
  const { apiBaseUrl } = readBuildConfig();
  if (!apiBaseUrl?.startsWith('https://')) {
    throw new Error(`API_BASE_URL must be an https URL, but is "${apiBaseUrl}"`);
  }
  return apiBaseUrl.replace(/\/+$/, '');
}
