import {createSavedPlace, createUser} from '../../test/factories';
import {FakeResponse, createErrorResponse} from '../../test/server';
import {
  flushPromises,
  issueTokens,
  setUpHeadlessApp,
} from '../../test/sync/setUpHeadlessApp';
import {listKeys} from './storage';
import {getUserKeyPrefix} from './storedAccount';

const DELETED = createErrorResponse(401, 'account_deleted', 'Sign in.');
const EXPIRED = createErrorResponse(401, 'invalid_refresh_token', 'Sign in.');

/** Leaves a cached place, a draft and an unsent save on an offline device. */
async function setUpOfflineDevice() {
  const {app, server, saveNewPlace, restartApp} = await setUpHeadlessApp({
    savedPlaces: [createSavedPlace()],
  });
  const outboxPrefix = `${getUserKeyPrefix(server.user.id)}outbox/`;
  server.isReachable = false;
  app.engine.drafts.setDraft('visit', {note: 'Half a sentence'});
  await saveNewPlace({note: 'Unsent'});

  async function restartOnline(refreshResponse) {
    server.isReachable = true;
    server.validAccessTokens.clear();
    server.on('POST /auth/refresh', () => refreshResponse);
    await restartApp();
  }

  const listOutboxKeys = () => listKeys(app.storage, outboxPrefix);
  return {app, server, restartOnline, listOutboxKeys};
}

test('a device that was offline during the deletion erases the account', async () => {
  const {app, restartOnline} = await setUpOfflineDevice();

  await restartOnline(DELETED);

  expect(await app.storage.getAllKeys()).toEqual([]);
  expect(await app.tokenStorage.loadTokens()).toBeNull();
});

test.each([
  ['an expired sign-in', EXPIRED],
  ['an unknown refusal', createErrorResponse(401, 'new_code', 'Sign in.')],
  ['a proxy’s 401', new FakeResponse(401, 'account_deleted')],
])('%s keeps the outbox', async (_, refreshResponse) => {
  const {restartOnline, listOutboxKeys} = await setUpOfflineDevice();

  await restartOnline(refreshResponse);

  expect(await listOutboxKeys()).toHaveLength(1);
});

test('an erasure that fails is repeated at the next start', async () => {
  const {app, restartOnline} = await setUpOfflineDevice();
  const {storage} = app;
  app.storage = {
    ...storage,
    removeMany: () => Promise.reject(new Error('I/O')),
  };
  await restartOnline(DELETED);
  app.storage = storage;

  await restartOnline(DELETED);

  expect(await storage.getAllKeys()).toEqual([]);
});

test('the deletion of another account keeps the previous user’s outbox', async () => {
  const {app, server, restartOnline, listOutboxKeys} =
    await setUpOfflineDevice();
  await restartOnline(EXPIRED);
  server.user = createUser({handle: 'bob'});
  const tokens = issueTokens(server);
  server.validAccessTokens.clear();
  server.on('POST /auth/refresh', () => DELETED);

  await app.manager.signIn(tokens).catch(() => {});
  await flushPromises();

  expect(app.phase).toBe('deleted');
  expect(await listOutboxKeys()).toHaveLength(1);
});
