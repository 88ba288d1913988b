// Gradle and Xcode run this before a release build: tsx scripts/checkReleaseEnv.ts ios|android
import {z} from 'zod';

import {checkReleaseEnv, readEnvFile} from './releaseEnv';

try {
  const os = z.enum(['ios', 'android']).parse(process.argv[2]);
  checkReleaseEnv(readEnvFile(process.env.ENVFILE || '.env'), os);
} catch (error) {
  // Xcode shows a line with this prefix as a build error.
  console.error(`error: ${(error as Error).message}`);
  process.exitCode = 1;
}
