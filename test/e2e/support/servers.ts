import {spawn} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import connect from 'connect';
import getPort from 'get-port';
import Metro from 'metro';
import serveStatic from 'serve-static';
import waitOn from 'wait-on';

import {
  createPageMiddleware,
  PREVIEW_BUNDLE_PATH,
} from '../../../dev/preview/pageMiddleware';
import {PROJECT_DIRECTORY, SERVER_DIRECTORY} from '../../../dev/script';

const HOST = '127.0.0.1';
const LOG_PATH = path.join(PROJECT_DIRECTORY, 'test-results', 'server.log');

function startPythonModule(python, args, environment) {
  fs.mkdirSync(path.dirname(LOG_PATH), {recursive: true});
  const logFile = fs.openSync(LOG_PATH, 'a');
  const child = spawn(python, ['-u', '-m', ...args], {
    cwd: SERVER_DIRECTORY,
    env: environment,
    stdio: ['ignore', logFile, logFile],
  });
  fs.closeSync(logFile);
  const exited = once(child, 'exit');

  async function stop() {
    // A graceful shutdown would wait for open sockets, and the data is discarded anyway.
    child.kill('SIGKILL');
    await exited;
  }
  return {exited, stop};
}

export function startWorker(python, environment) {
  return startPythonModule(
    python,
    ['arq', 'dev.worker.WorkerSettings'],
    environment,
  );
}

/** Starts an API process on `port`, or on a free port, and waits until it listens. */
export async function startApi(python, environment, port?: number) {
  port ??= await getPort({host: HOST});
  const api = startPythonModule(
    python,
    ['uvicorn', 'dev.main:app', '--host', HOST, '--port', String(port)],
    environment,
  );
  const hasExited = await Promise.race([
    waitOn({
      resources: [`tcp:${HOST}:${port}`],
      interval: 100,
      window: 0,
      timeout: 120_000,
    }).then(() => false),
    api.exited.then(() => true),
  ]);
  if (hasExited) {
    throw new Error(
      `The API exited during start-up:\n${fs.readFileSync(LOG_PATH, 'utf8')}`,
    );
  }
  return {url: `http://${HOST}:${port}`, port, stop: api.stop};
}

/** A production bundle, which renders several times faster than a development one. */
export async function buildPreviewBundle() {
  const config = await Metro.loadConfig({
    config: path.join(PROJECT_DIRECTORY, 'dev/preview/metro.config.js'),
  });
  const {code} = await Metro.runBuild(
    {...config, reporter: {update() {}}},
    {entry: 'dev/index.preview.tsx', platform: 'web', minify: false},
  );
  return Buffer.from(code);
}

export async function servePreview(bundle, apiUrl) {
  const server = connect()
    .use(createPageMiddleware({apiUrl, showDevPanel: false}))
    .use('/assets', serveStatic(PROJECT_DIRECTORY))
    .use((request, response, next) => {
      if (request.url !== PREVIEW_BUNDLE_PATH) {
        return next();
      }
      response.setHeader('Content-Type', 'text/javascript; charset=utf-8');
      response.end(bundle);
    })
    .listen(0, HOST);
  await once(server, 'listening');

  return {
    url: `http://${HOST}:${server.address().port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
