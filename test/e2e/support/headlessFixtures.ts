import {HeadlessApp} from '../../sync/HeadlessApp';
import {getDevApi} from './account';
import {test as base, expect} from './fixtures';
import {startTcpProxy} from './tcpProxy';

type TcpProxy = Awaited<ReturnType<typeof startTcpProxy>>;

interface Fixtures {
  /** Starts a proxy that ends with the test. */
  startProxy: typeof startTcpProxy;
  /** Signs `account` in on a new device, whose connection the test can break. */
  startDevice(apiUrl?: string): Promise<{app: HeadlessApp; network: TcpProxy}>;
}

/** For tests that run the app's data layer in Node against the real server. */
export const test = base.extend<Fixtures>({
  async startProxy({}, provide) {
    const proxies = [];
    await provide(async (...args) => {
      proxies.push(await startTcpProxy(...args));
      return proxies.at(-1);
    });
    proxies.forEach(proxy => proxy.stop());
  },

  async startDevice({account, startProxy}, provide) {
    const apps = [];
    await provide(async (apiUrl = process.env.E2E_API_URL) => {
      const network = await startProxy(apiUrl);
      const app = new HeadlessApp(network.url);
      apps.push(app);
      await app.signIn(await getDevApi().signIn(account.email));
      await app.engine.snapshots.reload();
      return {app, network};
    });
    apps.forEach(app => app.stop());
  },
});

export async function fetchSavedPlaces(account) {
  return (await account.api.get('/saved-places')).data.items;
}

/** Stores `writes`, and makes one attempt to send them. */
export async function submitWrites(app: HeadlessApp, writes) {
  await app.engine.enqueue(...[writes].flat());
  await app.engine.flush();
}

export async function waitUntilSynced(app: HeadlessApp) {
  await expect.poll(() => app.engine.flush(), {timeout: 60_000}).toBe(0);
}

/** Retries until each operation is either sent or rejected. */
export async function waitUntilAnswered(app: HeadlessApp) {
  await expect
    .poll(async () => {
      await app.engine.flush();
      return app.operationStatuses.filter(status => status !== 'rejected');
    })
    .toEqual([]);
}

export function createVisitInput(fields = {}) {
  return {
    visited_on: '2025-06-15',
    rating: null,
    rating_scale: null,
    note: null,
    ...fields,
  };
}

export {expect};
