// Shared by the Node scripts of dev/ and by the Playwright set-up.
import {spawn, type SpawnOptions} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');

/** An error whose message is enough to fix it, so no stack trace is printed. */
export class ScriptError extends Error {}

export function runScript(main: () => Promise<void>): void {
  main().catch(error => {
    console.error(error instanceof ScriptError ? error.message : error);
    process.exitCode = 1;
  });
}

/** Shows only the command's standard error, and throws unless it exits with 0. */
export async function runCommand(
  command: string,
  args: string[],
  options: SpawnOptions = {},
): Promise<void> {
  const child = spawn(command, args, {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
    ...options,
  });
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) {
    throw new ScriptError(
      `"${path.basename(command)} ${args.join(' ')}" exited with ${exitCode}.`,
    );
  }
}

/** Creates a directory that is removed when this process exits. */
export function createTemporaryDirectory(): string {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'forkmark-'));
  process.on('exit', () => fs.rmSync(directory, {recursive: true}));
  return directory;
}
