import {spawn} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';

import {SERVER_DIRECTORY, SetupError} from './python';

const DEFAULT_DATABASE_URL = 'postgresql://localhost/forkmark_dev';

export interface ThrowawayDatabase {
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

  async function runModule(moduleName: string): Promise<void> {
    const child = spawn(python, ['-m', moduleName], {
      cwd: SERVER_DIRECTORY,
      env: environment,
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    const [exitCode] = await once(child, 'exit');
    if (exitCode !== 0) {
      throw new SetupError(`${moduleName} failed for the database ${name}.`);
    }
  }

  await runModule('dev.prepare');
  return {environment, drop: () => runModule('dev.drop_database')};
}
