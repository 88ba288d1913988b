import {InMemoryServer} from '../../test/server';
import {release1} from '../../test/storageFixtures/release1';
import {HeadlessApp} from '../../test/sync/HeadlessApp';
import {flushPromises, issueTokens} from '../../test/sync/setUpHeadlessApp';
import {i18n} from '../i18n';
import {migrations} from './migrations';
import {
  getOperationDefinition,
  operationDefinitions,
  snapshotDefinitions,
} from './registry';
import {storedQueries} from './social/storedQueries';

/** Oldest first. A release that stores a new shape adds a fixture. */
const RELEASES = [release1];

let app: HeadlessApp;

async function startOffline(storedValues) {
  const server = new InMemoryServer();
  server.install();
  server.isReachable = false;
  app = new HeadlessApp();
  await app.tokenStorage.saveTokens(issueTokens(server));
  for (const [key, value] of Object.entries(storedValues)) {
    await app.storage.setItem(key, JSON.stringify(value));
  }
  await app.start();
  await flushPromises();
}

function findSnapshot(name) {
  return snapshotDefinitions.find(definition => definition.name === name);
}

afterEach(() => app?.stop());

describe.each(RELEASES)('offline, with the storage of $version', release => {
  const operationTypes = Object.keys(release.payloads);

  test('the user is signed in', async () => {
    await startOffline(release.createValues([]));

    expect(app.phase).toBe('active');
  });

  test.each(Object.keys(release.items))('%s is readable', async name => {
    await startOffline(release.createValues([]));

    expect(app.getItems(findSnapshot(name))).toHaveLength(1);
  });

  test.each(Object.keys(release.socialQueries))(
    '%s is readable',
    async name => {
      await startOffline(release.createValues([]));

      const {queryKey} = storedQueries.find(query => query.name === name);
      expect(app.queryClient.getQueryData(queryKey)).toBeDefined();
    },
  );

  test('a draft is readable', async () => {
    await startOffline(release.createValues([]));

    expect(app.engine.drafts.getDraft('example')).toEqual(release.draft);
  });

  test('every operation reaches the network', async () => {
    await startOffline(release.createValues(operationTypes));

    const errors = await Promise.all(
      app.operations.map(({id, type, payload, updatedAt}) =>
        getOperationDefinition(type)
          .send(app.api, payload, {idempotencyKey: id, updatedAt})
          .catch(error => [type, error.code]),
      ),
    );

    expect(errors).toEqual(operationTypes.map(type => [type, 'offline']));
  });

  test('every operation has a description', async () => {
    await startOffline(release.createValues(operationTypes));

    const titles = app.operations.map(
      ({type, payload}) =>
        getOperationDefinition(type).describe(payload, i18n.t).title,
    );

    expect(titles).toEqual(operationTypes.map(() => expect.any(String)));
  });

  test.each(operationTypes)('%s yields valid items', async type => {
    await startOffline(release.createValues([type]));

    const errors = snapshotDefinitions.flatMap(definition =>
      app
        .getItems(definition)
        .flatMap(item => definition.itemSchema.safeParse(item).error ?? []),
    );

    expect(errors).toEqual([]);
  });
});

test('the newest fixture has every snapshot', () => {
  expect(Object.keys(RELEASES.at(-1).items).sort()).toEqual(
    snapshotDefinitions.map(({name}) => name).sort(),
  );
});

test('the newest fixture has every operation type', () => {
  expect(Object.keys(RELEASES.at(-1).payloads).sort()).toEqual(
    operationDefinitions.map(({type}) => type).sort(),
  );
});

describe('a migration', () => {
  const originalMigrations = {...migrations};

  afterEach(() => {
    for (const name of Object.keys(migrations)) {
      delete migrations[name];
    }
    Object.assign(migrations, originalMigrations);
  });

  test('supplies a field that a stored item lacks', async () => {
    const values = release1.createValues([]);
    const key = Object.keys(values).find(name =>
      name.endsWith('customPlaces/key/0'),
    );
    values[key] = {...values[key], phone: undefined};
    migrations.customPlaces = item => ({phone: '555', ...item});

    await startOffline(values);

    expect(app.getItems(findSnapshot('customPlaces'))).toMatchObject([
      {phone: '555'},
    ]);
  });

  test('converts a stored payload', async () => {
    migrations['list.delete'] = payload => ({isFinal: true, ...payload});

    await startOffline(release1.createValues(['list.delete']));

    expect(app.operations[0].payload).toMatchObject({isFinal: true});
  });
});
