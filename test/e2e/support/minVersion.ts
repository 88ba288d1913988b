import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

import {SERVER_DIRECTORY} from '../../../dev/script';

/** Below the minimum that `requireUpdate` sets. */
export const OUTDATED_VERSION = '0.9.0';

/** Raises the minimum version, to one that still admits the app of every other test. */
export async function requireUpdate() {
  await promisify(execFile)(
    'poetry',
    ['run', 'forkmark', 'config', 'set-min-version', '0.10.0'],
    {cwd: SERVER_DIRECTORY},
  );
}
