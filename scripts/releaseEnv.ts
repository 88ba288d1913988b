import {readFileSync} from 'node:fs';
import {parseEnv} from 'node:util';

import {parseReleaseSettings} from '../src/config/releaseSettings';

const NATIVE_SETTINGS = {
  ios: ['APPLE_TEAM_ID', 'APP_STORE_ID', 'GEOLOCATION_LICENSE_IOS'],
  android: ['GEOLOCATION_LICENSE_ANDROID'],
};

export function readEnvFile(path: string): Record<string, string> {
  return parseEnv(readFileSync(path, 'utf8')) as Record<string, string>;
}

/** Throws if a release build for `os` would be misconfigured or would embed an unknown value. */
export function checkReleaseEnv(
  settings: Record<string, string>,
  os: keyof typeof NATIVE_SETTINGS,
): void {
  const exampleSettings = readEnvFile('.env.example');
  const unknownNames = Object.keys(settings).filter(
    name => !(name in exampleSettings),
  );
  if (unknownNames.length > 0) {
    throw new Error(
      `Remove ${unknownNames.join(', ')} from .env: every value there is embedded in the app.`,
    );
  }
  parseReleaseSettings(settings);
  const missingNames = NATIVE_SETTINGS[os].filter(name => !settings[name]);
  if (missingNames.length > 0) {
    throw new Error(`Set ${missingNames.join(', ')} in .env.`);
  }
}
