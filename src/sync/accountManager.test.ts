import {createSavedPlace, createUser} from '../../test/factories';
import {FakeResponse, createErrorResponse} from '../../test/server';
import {
  advanceTime,
  flushPromises,
  issueTokens,
  setUpHeadlessApp,
} from '../../test/sync/setUpHeadlessApp';
import {fetchCurrentUser} from '../services/users';
import {createWrite} from './definitions';
import {setDisplayNameOperation} from './social/socialOperations';
import {USER_STORAGE_KEY} from './storedAccount';

const REFRESH = 'POST /auth/refresh';
const SAVE = 'POST /saved-places';

/** Leaves one unsent save behind a sign-in that the server has ended. */
async function setUpExpiredSession() {
  const context = await setUpHeadlessApp({savedPlaces: [createSavedPlace()]});
  context.server.validAccessTokens.clear();
  context.server.refuseNext(REFRESH, 401, 'invalid_refresh_token', 'Sign in.');
  return {...context, unsentPlace: await context.saveNewPlace()};
}

test('concurrent calls share one refresh', async () => {
  const {app, server} = await setUpHeadlessApp();
  server.validAccessTokens.clear();

  await Promise.all([1, 2, 3].map(() => fetchCurrentUser(app.api)));

  expect(server.getRequests(REFRESH)).toHaveLength(1);
});

test('a 401 that arrives after the refresh does not start another', async () => {
  const {app, server} = await setUpHeadlessApp();
  server.validAccessTokens.clear();
  const deliverLateResponse = server.delayNextResponse('GET /me');
  const lateCall = fetchCurrentUser(app.api);
  await fetchCurrentUser(app.api);

  deliverLateResponse();
  await lateCall;

  expect(server.getRequests(REFRESH)).toHaveLength(1);
});

test('rotated tokens are stored', async () => {
  const {app, server} = await setUpHeadlessApp();
  server.validAccessTokens.clear();

  await fetchCurrentUser(app.api);

  const {accessToken} = await app.tokenStorage.loadTokens();
  expect(server.validAccessTokens).toContain(accessToken);
});

test.each([
  ['a lost connection', 'disconnect'],
  ['a 503', createErrorResponse(503, 'unavailable', 'Try later.')],
  ['a proxy’s 401', new FakeResponse(401, '<html>')],
])('%s during the refresh does not sign out', async (_, response) => {
  const {app, server, saveNewPlace} = await setUpHeadlessApp();
  server.validAccessTokens.clear();
  server.interceptNext(REFRESH, () => response);
  await saveNewPlace();

  await advanceTime(2000);

  expect([app.phase, server.savedPlaces.size]).toEqual(['active', 1]);
});

test('a refused refresh token ends the sign-in', async () => {
  const {app} = await setUpExpiredSession();

  expect(app.phase).toBe('expired');
  expect(await app.tokenStorage.loadTokens()).toBeNull();
});

test('a second 401 fails the call without another refresh', async () => {
  const {app, server, saveNewPlace} = await setUpHeadlessApp();
  server.on(SAVE, () => createErrorResponse(401, 'invalid_token', 'Sign in.'));

  await saveNewPlace();

  expect(app.operationStatuses).toEqual(['pending']);
  expect(server.getRequests(REFRESH)).toHaveLength(1);
});

test('unsent changes go out when the same user returns', async () => {
  const {app, server, unsentPlace} = await setUpExpiredSession();

  await app.manager.signIn(issueTokens(server));
  await flushPromises();

  expect(server.savedPlaces.has(unsentPlace.id)).toBe(true);
});

test('another user neither sees nor sends the first user’s data', async () => {
  const {app, server} = await setUpExpiredSession();
  server.user = createUser({handle: 'bob'});
  server.savedPlaces.clear();
  server.delayNextResponse('GET /saved-places');

  await app.manager.signIn(issueTokens(server));
  await advanceTime(120_000);

  expect([app.savedPlaces, server.savedPlaces.size]).toEqual([[], 0]);
});

test('unsent changes survive another user’s sign-in and sign-out', async () => {
  const {app, server, unsentPlace} = await setUpExpiredSession();
  const firstUser = server.user;
  server.user = createUser({handle: 'bob'});
  await app.manager.signIn(issueTokens(server));
  await app.manager.signOut();
  server.user = firstUser;

  await app.manager.signIn(issueTokens(server));
  await flushPromises();

  expect(server.savedPlaces.has(unsentPlace.id)).toBe(true);
});

test('a request from before a sign-out is not repeated as the next user', async () => {
  const {app, server, saveNewPlace} = await setUpHeadlessApp();
  server.validAccessTokens.clear();
  const deliverRefusal = server.delayNextResponse(SAVE);
  await saveNewPlace();
  await app.manager.signOut();
  server.user = createUser({handle: 'bob'});
  await app.manager.signIn(issueTokens(server));

  deliverRefusal();
  await advanceTime(120_000);

  expect(server.getRequests(SAVE)).toHaveLength(1);
});

test('sign-out leaves nothing on the device, even after a late response', async () => {
  const {app, server, saveNewPlace} = await setUpHeadlessApp({
    savedPlaces: [createSavedPlace()],
  });
  const deliverResponse = server.delayNextResponse(SAVE);
  await saveNewPlace();

  await app.manager.signOut();
  deliverResponse();
  await flushPromises();

  expect(await app.storage.getAllKeys()).toEqual([]);
  expect(await app.tokenStorage.loadTokens()).toBeNull();
});

test('writes are still sent after a sign-out that the keystore refused', async () => {
  const {app, server, saveNewPlace} = await setUpHeadlessApp();
  const error = new Error('The keystore is locked.');
  jest.spyOn(app.tokenStorage, 'clearTokens').mockRejectedValueOnce(error);
  await expect(app.manager.signOut()).rejects.toBe(error);

  await saveNewPlace();

  expect(server.savedPlaces.size).toBe(1);
});

test('a record from the server does not replace an unsent display name', async () => {
  const {app, server, enqueue} = await setUpHeadlessApp();
  server.isReachable = false;
  await enqueue(createWrite(setDisplayNameOperation, {displayName: 'Annie'}));

  app.manager.updateUser({...server.user, tier: 'pro'});

  expect(app.manager.store.getState().account.user).toMatchObject({
    display_name: 'Annie',
    tier: 'pro',
  });
});

test('sign-out revokes the refresh token', async () => {
  const {app, server} = await setUpHeadlessApp();
  const {refreshToken} = await app.tokenStorage.loadTokens();

  await app.manager.signOut();
  await flushPromises();

  expect(server.getRequests('POST /auth/sign-out')).toMatchObject([
    {body: {refresh_token: refreshToken}},
  ]);
});

test('a corrupt cached user is fetched again', async () => {
  const {app, restartApp} = await setUpHeadlessApp();
  await app.storage.setItem(USER_STORAGE_KEY, '{');

  await restartApp();

  expect(app.phase).toBe('active');
});
