import {createFakeTokenStorage} from '../../test/fakes';
import {createFakeSocket} from '../../test/fakes/socket';
import {InMemoryServer} from '../../test/server';
import {ApiClient} from './apiClient';
import {AuthSession} from './authSession';
import {connectRealtime} from './realtime';

const API_URL = 'https://forkmark.test';

function startRealtime() {
  const server = new InMemoryServer();
  server.install();
  const {access_token, refresh_token} = server.issueTokens();
  const session = new AuthSession({
    tokens: {accessToken: access_token, refreshToken: refresh_token},
    tokenStorage: createFakeTokenStorage(),
    publicApi: new ApiClient(API_URL),
    onExpired: () => {},
  });
  const options = {
    socket: createFakeSocket(),
    onConnect: jest.fn(),
    onEvent: jest.fn(),
  };
  const stop = connectRealtime({
    api: new ApiClient(API_URL, session),
    apiUrl: API_URL,
    ...options,
  });
  return {server, session, stop, ...options};
}

/** Drops the connection, and returns the milliseconds until the next one. */
async function measureReconnectDelay(socket) {
  await socket.dropConnection();
  const droppedAtMs = Date.now();
  await jest.runAllTimersAsync();
  return Date.now() - droppedAtMs;
}

beforeEach(() => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  jest.spyOn(Math, 'random').mockReturnValue(1);
});
afterEach(() => jest.useRealTimers());

test('keeps the access token out of the URL', () => {
  const {socket, session} = startRealtime();

  expect(socket.connect).toHaveBeenCalledWith(
    expect.objectContaining({
      url: 'wss://forkmark.test/ws',
      accessToken: session.tokens.accessToken,
    }),
  );
});

test('doubles the delay after each failure, up to 30 seconds', async () => {
  const {socket} = startRealtime();

  const delays = [];
  while (delays.length < 7) {
    delays.push(await measureReconnectDelay(socket));
  }

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('resets the delay once a connection opens', async () => {
  const {socket} = startRealtime();
  await measureReconnectDelay(socket);
  await socket.acceptConnection();

  expect(await measureReconnectDelay(socket)).toBe(1000);
});

test('reconnects with a new token after the old one expired', async () => {
  const {socket, server} = startRealtime();
  server.validAccessTokens.clear();

  await measureReconnectDelay(socket);

  expect(socket.connect.mock.lastCall[0].accessToken).toBe('access-2');
});

test('stops reconnecting once the sign-in is revoked', async () => {
  const {socket, server} = startRealtime();
  server.validAccessTokens.clear();
  server.refuseNext(
    'POST /auth/refresh',
    401,
    'invalid_refresh_token',
    'Please sign in again.',
  );

  await measureReconnectDelay(socket);

  expect(socket.hasConnection()).toBe(false);
});

test('does not reconnect after it was stopped', async () => {
  const {socket, stop} = startRealtime();
  await socket.dropConnection();

  stop();
  await jest.runAllTimersAsync();

  expect(socket.hasConnection()).toBe(false);
});

test('ignores an event type that it does not know', async () => {
  const {socket, onEvent} = startRealtime();

  await socket.emitEvent({type: 'future.event'});

  expect(onEvent).not.toHaveBeenCalled();
});
