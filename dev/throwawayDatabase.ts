import {spawnSync} from 'node:child_process';
import {randomBytes} from 'node:crypto';

import {runCommand, SERVER_DIRECTORY} from './script';

// The same default as in server/dev/settings.py.
const DEFAULT_DATABASE_URL = 'postgresql://localhost/forkmark_dev';

interface ThrowawayDatabase {
  /** `process.env`, with the database's URL and a Redis key prefix of its own. */
  environment: NodeJS.ProcessEnv;
  drop(): Promise<void>;
}

/** Creates a migrated database with the bundled places and the demo data. */
export async function createThrowawayDatabase(
  python: string,
): Promise<ThrowawayDatabase> {
  const name = `forkmark_test_${randomBytes(4).toString('hex')}`;
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = `/${name}`;
  const environment = {
    ...process.env,
    DATABASE_URL: url.href,
    REDIS_KEY_PREFIX: name,
  };
  const options = {cwd: SERVER_DIRECTORY, env: environment};
  const dropArgs = ['-m', 'dev.drop_database'];

  try {
    await runCommand(python, ['-m', 'dev.prepare'], options);
  } catch (error) {
    // A failed migration leaves the database behind. Its own error is the one to report.
    spawnSync(python, dropArgs, options);
    throw error;
  }
  return {environment, drop: () => runCommand(python, dropArgs, options)};
}
