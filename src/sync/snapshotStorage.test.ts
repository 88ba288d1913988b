import {createSavedPlace, createVisit} from '../../test/factories';
import {advanceTime, setUpHeadlessApp} from '../../test/sync/setUpHeadlessApp';
import {createEditWrites, createSaveWrites} from './savedPlaces/writes';

async function findKeys(app, text) {
  return (await app.storage.getAllKeys()).filter(key => key.includes(text));
}

function createHugeSavedPlace() {
  const note = '🍜'.repeat(1000);
  return createSavedPlace({
    visits: Array.from({length: 300}, () => createVisit({note})),
  });
}

test('an unchanged snapshot is not downloaded again after a restart', async () => {
  const {server, restartApp} = await setUpHeadlessApp({
    savedPlaces: [createSavedPlace()],
  });

  await restartApp();

  const {headers} = server.getRequests('GET /saved-places').at(-1);
  expect(headers['if-none-match']).toEqual(expect.any(String));
});

test('the cache survives a year without a connection', async () => {
  const savedPlaces = [createSavedPlace()];
  const {app, server, restartApp} = await setUpHeadlessApp({savedPlaces});
  server.isReachable = false;
  await restartApp();
  await advanceTime(365 * 86_400_000);

  await restartApp();

  expect(app.savedPlaces).toEqual(savedPlaces);
});

test('a place removed on another device leaves the storage', async () => {
  const saved = createSavedPlace();
  const {app, server, restartApp} = await setUpHeadlessApp({
    savedPlaces: [saved],
  });
  server.savedPlaces.clear();

  await restartApp();

  expect(await findKeys(app, saved.place.id)).toEqual([]);
});

test('one edit rewrites no other place', async () => {
  const [edited, other] = [createSavedPlace(), createSavedPlace()];
  const {app, enqueue} = await setUpHeadlessApp({savedPlaces: [edited, other]});
  const setMany = jest.spyOn(app.storage, 'setMany');

  await enqueue(createEditWrites(edited, {note: 'New'}));

  expect(JSON.stringify(setMany.mock.calls)).not.toContain(other.place.id);
});

test('a huge item is stored in well-formed values under 500 KB', async () => {
  const {app} = await setUpHeadlessApp({savedPlaces: [createHugeSavedPlace()]});

  const entries = await app.storage.getMany(await app.storage.getAllKeys());

  for (const value of Object.values(entries)) {
    expect(Buffer.byteLength(value)).toBeLessThan(500_000);
    expect(value.isWellFormed()).toBe(true);
  }
});

test('a huge item is read back whole', async () => {
  const savedPlaces = [createHugeSavedPlace()];
  const {app, server, restartApp} = await setUpHeadlessApp({savedPlaces});
  server.isReachable = false;

  await restartApp();

  expect(app.savedPlaces).toEqual(savedPlaces);
});

describe.each([
  ['truncated', (storage, key) => storage.setItem(key, '{"id":')],
  ['of another shape', (storage, key) => storage.setItem(key, '{"id":7}')],
  ['missing', (storage, key) => storage.removeItem(key)],
])('a cached place that is %s', (_, damageEntry) => {
  async function setUpDamage() {
    const [damaged, intact] = [createSavedPlace(), createSavedPlace()];
    const context = await setUpHeadlessApp({savedPlaces: [damaged, intact]});
    const [key] = await findKeys(context.app, damaged.place.id);
    await damageEntry(context.app.storage, key);
    return {...context, damaged, intact};
  }

  test('is downloaded again', async () => {
    const {app, damaged, intact, restartApp} = await setUpDamage();

    await restartApp();

    expect(app.savedPlaces).toEqual([damaged, intact]);
  });

  test('leaves the other places and the outbox usable offline', async () => {
    const {app, server, intact, enqueue, restartApp} = await setUpDamage();
    server.isReachable = false;
    await enqueue(createEditWrites(intact, {note: 'Unsent'}));

    await restartApp();

    expect(app.savedPlaces).toMatchObject([{id: intact.id, note: 'Unsent'}]);
  });
});

test('a cache that the storage cannot read is downloaded again', async () => {
  const savedPlaces = [createSavedPlace()];
  const {app, restartApp} = await setUpHeadlessApp({savedPlaces});
  jest
    .spyOn(app.storage, 'getMany')
    .mockRejectedValue(new Error('Row too big'));

  await restartApp();

  expect(app.savedPlaces).toEqual(savedPlaces);
});

test('a corrupt operation does not take the others with it', async () => {
  const {app, server, saveNewPlace, restartApp} = await setUpHeadlessApp();
  server.isReachable = false;
  await saveNewPlace();
  const intactPlace = await saveNewPlace();
  const [key] = await findKeys(app, app.operations[0].id);
  await app.storage.setItem(key, '{');
  server.isReachable = true;

  await restartApp();

  expect([...server.savedPlaces.keys()]).toEqual([intactPlace.id]);
});

test('a write that the storage refuses fails and is not shown', async () => {
  const {app} = await setUpHeadlessApp();
  const {place} = createSavedPlace();
  jest.spyOn(app.storage, 'setMany').mockRejectedValue(new Error('Disk full'));

  await expect(
    app.engine.enqueue(...createSaveWrites({place, status: 'wishlist'})),
  ).rejects.toThrow('Disk full');
  expect(app.savedPlaces).toEqual([]);
});
