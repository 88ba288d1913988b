import {spawnSync} from 'node:child_process';

import {ScriptError, SERVER_DIRECTORY} from './script';

/** Returns the interpreter of the server's virtual environment. */
export function findPython(): string {
  const poetry = spawnSync('poetry', ['env', 'info', '--executable'], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
  });
  if (poetry.error) {
    throw new ScriptError(
      'Poetry 2 is not on PATH. See https://python-poetry.org/docs/#installation',
    );
  }
  const python = poetry.stdout.trim();
  if (
    poetry.status !== 0 ||
    spawnSync(python, ['-c', 'import uvicorn']).status !== 0
  ) {
    throw new ScriptError(
      "The server's packages are not installed. Run: poetry -C server install",
    );
  }
  return python;
}
