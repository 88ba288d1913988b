import {z} from 'zod';

import type {AppConfig} from '.';

const releaseSettingsSchema = z.object({
  API_URL: z
    .string()
    .regex(/^https:\/\/[^\s/]+\S*$/, 'must be an https:// URL'),
  LINK_HOST: z
    .string()
    .regex(
      /^[a-z0-9-]+(\.[a-z0-9-]+)+$/,
      'must be a host name, with no scheme',
    ),
  // A secret token starts with "sk." and must never be embedded in the app.
  MAPBOX_ACCESS_TOKEN: z
    .string()
    .startsWith('pk.', 'must be a public token, starting with "pk."'),
  SUPPORT_EMAIL: z.email('must be an e-mail address'),
});

/** Converts the values of `.env` for a release build. Throws an error that names each invalid one. */
export function parseReleaseSettings(
  settings: Record<string, string | undefined>,
): AppConfig {
  const result = releaseSettingsSchema.safeParse(settings, {
    error: () => 'is required',
  });
  if (!result.success) {
    const problems = result.error.issues.map(
      issue => `${issue.path.join('.')} ${issue.message}`,
    );
    throw new Error(
      `Invalid release settings in .env: ${problems.join('; ')}.`,
    );
  }
  return {
    apiUrl: result.data.API_URL.replace(/\/+$/, ''),
    publicUrl: `https://${result.data.LINK_HOST}`,
    mapboxToken: result.data.MAPBOX_ACCESS_TOKEN,
    supportEmail: result.data.SUPPORT_EMAIL,
  };
}
