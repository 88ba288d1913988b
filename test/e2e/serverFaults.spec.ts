import {randomUUID} from 'node:crypto';

import {
  SERVER_CONFIG_QUERY_KEY,
  fetchServerConfig,
} from '../../src/sync/serverConfig';
import {
  createEditWrites,
  createSaveWrites,
  createVisitWrite,
} from '../../src/sync/savedPlaces/writes';
import {
  createVisitInput,
  expect,
  fetchSavedPlaces,
  submitWrites,
  test,
  waitUntilAnswered,
  waitUntilSynced,
} from './support/headlessFixtures';
import {startApi} from './support/servers';

const DAY_MS = 86_400_000;

/** Queues `count` visits with distinct notes, and returns the notes, newest first. */
async function enqueueVisits(app, place, count) {
  const notes = Array.from({length: count}, (_, index) => `Visit ${index}`);
  await app.engine.enqueue(
    ...notes.map(note => createVisitWrite(place, createVisitInput({note}))),
  );
  return notes.reverse();
}

async function fetchVisitNotes(account) {
  const [savedPlace] = await fetchSavedPlaces(account);
  return savedPlace.visits.map(({note}) => note);
}

function waitForOperationCount(app, count) {
  return new Promise<void>(resolve =>
    app.engine.outbox.store.subscribe(
      operations => operations.length === count && resolve(),
    ),
  );
}

/** Runs `scenario` against an API process of its own, with `overrides` in its environment. */
async function runWithApi(overrides, scenario) {
  const environment = {...process.env, ...overrides};
  const api = await startApi(process.env.E2E_PYTHON, environment);
  try {
    await scenario(api.url);
  } finally {
    await api.stop();
  }
}

test('a write whose response was dropped is not applied again', async ({
  account,
  startDevice,
}) => {
  const place = await account.findPlace('karl fazer');
  const {app, network} = await startDevice();
  network.dropNextResponse('POST /saved-places');
  await app.engine.enqueue(...createSaveWrites({place, status: 'wishlist'}));
  await expect.poll(() => app.operations[0]?.attempts).toBe(1);
  app.stop();
  await account.api.delete(`/saved-places/${place.id}`);

  await app.start();
  await waitUntilSynced(app);

  expect(await fetchSavedPlaces(account)).toEqual([]);
  expect(app.savedPlaces).toEqual([]);
});

test('a replay of 200 operations survives the server being killed', async ({
  account,
  secondApi,
  startDevice,
}) => {
  const place = await account.savePlace('karl fazer');
  const {app} = await startDevice(secondApi.url);
  const notes = await enqueueVisits(app, place, 200);

  await waitForOperationCount(app, 120);
  await secondApi.restart();
  expect(app.operations[0].attempts).toBeGreaterThan(0);
  await waitUntilSynced(app);

  expect(await fetchVisitNotes(account)).toEqual(notes);
  expect(app.savedPlaces).toEqual(await fetchSavedPlaces(account));
});

test('a replay survives PostgreSQL going down and coming back', async ({
  account,
  startProxy,
  startDevice,
}) => {
  const place = await account.savePlace('karl fazer');
  const database = await startProxy(process.env.DATABASE_URL, 5432);

  await runWithApi({DATABASE_URL: database.url}, async apiUrl => {
    const {app} = await startDevice(apiUrl);
    const notes = await enqueueVisits(app, place, 20);

    await waitForOperationCount(app, 10);
    database.disconnect();
    await expect.poll(() => app.operations[0].attempts).toBeGreaterThan(0);
    database.reconnect();
    await waitUntilSynced(app);

    expect(await fetchVisitNotes(account)).toEqual(notes);
  });
});

test('reads and writes succeed with Redis down', async ({
  account,
  startProxy,
  startDevice,
}) => {
  const place = await account.findPlace('karl fazer');
  const redis = await startProxy(
    process.env.REDIS_URL ?? 'redis://localhost',
    6379,
  );

  await runWithApi({REDIS_URL: redis.url}, async apiUrl => {
    const {app} = await startDevice(apiUrl);
    redis.disconnect();

    await submitWrites(app, createSaveWrites({place, status: 'wishlist'}));
    await app.engine.snapshots.reload();

    expect(app.operations).toEqual([]);
    expect(app.savedPlaces).toMatchObject([{place: {id: place.id}}]);
  });
});

test('a lost refresh response does not sign the user out', async ({
  account,
  startDevice,
}) => {
  const place = await account.findPlace('karl fazer');
  const {app, network} = await startDevice();
  app.api.session.tokens.accessToken = 'expired';
  network.dropNextResponse('POST /auth/refresh');

  await app.engine.enqueue(...createSaveWrites({place, status: 'wishlist'}));
  await expect.poll(() => app.operations[0]?.lastError?.code).toBe('offline');
  await waitUntilSynced(app);

  expect(app.phase).toBe('active');
  expect(await fetchSavedPlaces(account)).toHaveLength(1);
});

test('20 concurrent requests with one idempotency key apply once', async ({
  account,
}) => {
  const place = await account.savePlace('karl fazer');
  const headers = {'Idempotency-Key': randomUUID()};

  const responses = await Promise.all(
    Array.from({length: 20}, () =>
      account.api.post(
        '/visits',
        {id: randomUUID(), place_id: place.id, visited_on: '2025-06-15'},
        {headers},
      ),
    ),
  );

  expect(responses.map(({status}) => status).sort()).toEqual([
    201,
    ...Array(19).fill(204),
  ]);
  expect(await fetchVisitNotes(account)).toHaveLength(1);
});

for (const [direction, skewMs] of [
  ['ahead', DAY_MS],
  ['behind', -DAY_MS],
]) {
  test.describe(`with the device’s clock a day ${direction}`, () => {
    const getRealTime = Date.now;

    /** Returns a device that has read the server's clock and then lost its connection. */
    async function startSkewedDevice(startDevice) {
      const {app, network} = await startDevice();
      Date.now = () => getRealTime() + skewMs;
      const config = await fetchServerConfig(app.api, app.storage);
      app.queryClient.setQueryData(SERVER_CONFIG_QUERY_KEY, config);
      network.disconnect();
      return {app, network};
    }

    test.afterEach(() => {
      Date.now = getRealTime;
    });

    test('its later edit wins', async ({account, startDevice}) => {
      await account.savePlace('karl fazer', {note: 'Earlier'});
      const {app, network} = await startSkewedDevice(startDevice);
      await submitWrites(
        app,
        createEditWrites(app.savedPlaces[0], {note: 'Later'}),
      );

      network.reconnect();
      await waitUntilAnswered(app);

      expect(await fetchSavedPlaces(account)).toMatchObject([{note: 'Later'}]);
    });

    test('its earlier edit loses', async ({account, startDevice}) => {
      const place = await account.savePlace('karl fazer');
      const {app, network} = await startSkewedDevice(startDevice);
      await submitWrites(
        app,
        createEditWrites(app.savedPlaces[0], {note: 'Earlier'}),
      );
      await account.api.patch(`/saved-places/${place.id}`, {note: 'Later'});

      network.reconnect();
      await waitUntilAnswered(app);

      expect(await fetchSavedPlaces(account)).toMatchObject([{note: 'Later'}]);
    });
  });
}
