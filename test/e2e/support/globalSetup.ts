import {findPython} from '../../../dev/python';
import {createThrowawayDatabase} from '../../../dev/throwawayDatabase';
import {
  buildPreviewBundle,
  servePreview,
  startApi,
  startWorker,
} from './servers';

/** Starts the servers on free ports. Test workers find them through `process.env`. */
export default async function setUpServers() {
  const python = findPython();
  const cleanups = [];

  async function tearDown() {
    for (const cleanUp of cleanups.reverse()) {
      await cleanUp();
    }
  }

  async function startBackend() {
    const database = await createThrowawayDatabase(python);
    cleanups.push(database.drop);
    cleanups.push(startWorker(python, database.environment).stop);
    const api = await startApi(python, database.environment);
    cleanups.push(api.stop);
    Object.assign(process.env, database.environment, {
      E2E_API_URL: api.url,
      E2E_PYTHON: python,
    });
  }

  const backendStarted = startBackend();
  try {
    const [bundle] = await Promise.all([buildPreviewBundle(), backendStarted]);
    const preview = await servePreview(bundle, process.env.E2E_API_URL);
    cleanups.push(preview.stop);
    process.env.E2E_PREVIEW_URL = preview.url;
  } catch (error) {
    await Promise.allSettled([backendStarted]);
    await tearDown();
    throw error;
  }
  return tearDown;
}
