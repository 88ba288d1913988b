import {setImmediate} from 'node:timers/promises';

import {createSaveWrites} from '../../src/sync/savedPlaces/writes';
import {createPlace} from '../factories';
import {InMemoryServer, type ServerData} from '../server';
import {HeadlessApp} from './HeadlessApp';

/** Runs all work that does not wait for a timer. */
export async function flushPromises() {
  await setImmediate();
}

export async function advanceTime(durationMs: number) {
  await jest.advanceTimersByTimeAsync(durationMs);
  await flushPromises();
}

export function issueTokens(server: InMemoryServer) {
  const tokens = server.issueTokens();
  return {accessToken: tokens.access_token, refreshToken: tokens.refresh_token};
}

/** Starts a signed-in app against an in-memory server, with fake timers. */
export async function setUpHeadlessApp(
  data?: ServerData,
  app = new HeadlessApp(),
) {
  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});
  jest.clearAllTimers();
  const server = new InMemoryServer(data);
  server.install();
  await app.signIn(issueTokens(server));
  await flushPromises();

  async function enqueue(writes) {
    await app.engine.enqueue(...[writes].flat());
    await flushPromises();
  }

  /** Saves a place that the server knows, and returns that place. */
  async function saveNewPlace(fields = {}) {
    const place = createPlace();
    server.places.set(place.id, place);
    await enqueue(createSaveWrites({place, status: 'wishlist', ...fields}));
    return place;
  }

  async function restartApp() {
    await app.start();
    await flushPromises();
  }

  return {app, server, enqueue, saveNewPlace, restartApp};
}
