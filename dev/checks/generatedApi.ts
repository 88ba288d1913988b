// Fails if `npm run generate:api` would change a file. Changes nothing itself.
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {isDeepStrictEqual} from 'node:util';

import {
  createTemporaryDirectory,
  runCommand,
  runScript,
  ScriptError,
} from '../script';

function readFiles(directory: string): string[][] {
  return fs
    .readdirSync(directory)
    .sort()
    .map(name => [name, fs.readFileSync(path.join(directory, name), 'utf8')]);
}

runScript(async () => {
  const openApiDocument = execFileSync(
    'poetry',
    ['-C', 'server', 'run', 'forkmark', 'openapi'],
    {maxBuffer: Infinity},
  );
  if (!openApiDocument.equals(fs.readFileSync('server/openapi.json'))) {
    throw new ScriptError(
      'server/openapi.json is out of date. Run: npm run generate:api',
    );
  }

  const outputDirectory = createTemporaryDirectory();
  await runCommand('openapi-ts', ['--output', outputDirectory]);
  if (
    !isDeepStrictEqual(readFiles(outputDirectory), readFiles('src/types/api'))
  ) {
    throw new ScriptError(
      'src/types/api is out of date. Run: npm run generate:api',
    );
  }
});
