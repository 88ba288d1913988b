// `npm run dev`: prepares the database, then runs every development process until Ctrl-C.
import {spawnSync} from 'node:child_process';
import {parseArgs} from 'node:util';
import concurrently, {type ConcurrentlyCommandInput} from 'concurrently';
import getPort from 'get-port';
import waitOn from 'wait-on';

import {createDevApi} from './panel/devApi';
import {PREVIEW_BUNDLE_PATH} from './preview/pageMiddleware';
import {findPython} from './python';
import {runScript, ScriptError, SERVER_DIRECTORY} from './script';

const LOOPBACK = '127.0.0.1';

/** The address of the API and of Metro for phones. The preview is always on loopback. */
const host = process.env.DEV_HOST ?? LOOPBACK;

async function readFreePort(
  variable: string,
  defaultPort: number,
): Promise<number> {
  const port = Number(process.env[variable] ?? defaultPort);
  if (!Number.isInteger(port) || port < 1024 || port > 65535) {
    throw new ScriptError(`${variable} must be a port from 1024 to 65535.`);
  }
  if ((await getPort({port, host: LOOPBACK})) !== port) {
    throw new ScriptError(
      `Port ${port} is in use. Stop what is using it, or set ${variable}.`,
    );
  }
  return port;
}

async function printSummaryWhenReady(
  apiUrl: string,
  previewUrl: string,
): Promise<void> {
  await waitOn({
    resources: [apiUrl, previewUrl].map(url => `tcp:${new URL(url).host}`),
  });
  console.log('Bundling the preview. The first time takes about a minute.');
  await fetch(previewUrl + PREVIEW_BUNDLE_PATH, {method: 'HEAD'});
  const accounts = await createDevApi(apiUrl).listAccounts();

  console.log(`
Forkmark is ready. Ctrl-C stops everything.

  Preview      ${previewUrl}
  API          ${apiUrl}/docs
  Test logins  ${accounts.map(account => account.email).join(', ')}

Any other e-mail address creates an account. Sign-in codes appear here and in the preview.
`);
}

async function startDevelopment(): Promise<void> {
  const {values: options} = parseArgs({
    options: {'preview-only': {type: 'boolean'}},
  });
  const python = findPython();
  const apiPort = await readFreePort('API_PORT', 8000);
  const previewPort = await readFreePort('PREVIEW_PORT', 8082);
  const apiUrl = `http://${LOOPBACK}:${apiPort}`;

  const commands: ConcurrentlyCommandInput[] = [
    {
      name: 'api',
      command: `"${python}" -m uvicorn dev.main:app --host ${host} --port ${apiPort} --no-access-log --reload --reload-dir forkmark --reload-dir dev`,
      cwd: SERVER_DIRECTORY,
      env: {PYTHONUNBUFFERED: '1'},
    },
    {
      name: 'worker',
      command: `"${python}" -m arq dev.worker.WorkerSettings`,
      cwd: SERVER_DIRECTORY,
      env: {PYTHONUNBUFFERED: '1'},
    },
    {
      name: 'preview',
      command: `metro serve --config dev/preview/metro.config.js --host ${LOOPBACK} --port ${previewPort}`,
      env: {PREVIEW_API_URL: apiUrl},
    },
  ];
  if (!options['preview-only']) {
    const metroPort = await readFreePort('METRO_PORT', 8081);
    commands.push({
      name: 'metro',
      command: `react-native start --no-interactive --host ${host} --port ${metroPort}`,
    });
  }

  console.log('Preparing the database.');
  // dev.prepare prints its own message when PostgreSQL or Redis is unreachable.
  const preparation = spawnSync(python, ['-m', 'dev.prepare'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  if (preparation.status !== 0) {
    process.exit(1);
  }

  concurrently(commands, {
    killOthersOn: ['success', 'failure'],
    prefixColors: ['auto'],
    padPrefix: true,
  }).result.then(
    () => process.exit(0),
    () => process.exit(1),
  );
  await printSummaryWhenReady(apiUrl, `http://${LOOPBACK}:${previewPort}`);
}

runScript(startDevelopment);
