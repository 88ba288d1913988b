import {spawnSync} from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');

/** An error whose one-line message is enough to fix it, so no stack trace is printed. */
export class SetupError extends Error {}

/** Returns the interpreter of the server's virtual environment. */
export function findPython(): string {
  const poetry = spawnSync('poetry', ['env', 'info', '--executable'], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
  });
  if (poetry.error) {
    throw new SetupError(
      'Poetry 2 is not on PATH. See https://python-poetry.org/docs/#installation',
    );
  }
  const python = poetry.stdout.trim();
  if (
    poetry.status !== 0 ||
    spawnSync(python, ['-c', 'import uvicorn']).status !== 0
  ) {
    throw new SetupError(
      "The server's packages are not installed. Run: poetry -C server install",
    );
  }
  return python;
}
