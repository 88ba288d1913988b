import {focusManager, onlineManager} from '@tanstack/react-query';

import {createSavedPlace} from '../../test/factories';
import {FakeResponse} from '../../test/server';
import {
  advanceTime,
  flushPromises,
  setUpHeadlessApp,
} from '../../test/sync/setUpHeadlessApp';
import {createWrite} from './definitions';
import {removeSavedPlaceOperation} from './savedPlaces/savedPlaceOperations';
import {createEditWrites} from './savedPlaces/writes';
import {UNDO_DURATION_MS} from './syncEngine';

const SAVE = 'POST /saved-places';
const EDIT = 'PATCH /saved-places/{place_id}';

/** The time from the first failure to the fifth. */
const TIME_TO_STALL_MS = 30_000;

function failSaves(server, count) {
  for (let i = 0; i < count; i++) {
    server.refuseNext(SAVE, 503, 'unavailable', 'Try later.');
  }
}

describe('retries', () => {
  test('the backoff doubles from 2 seconds up to 60', async () => {
    const {server, saveNewPlace} = await setUpHeadlessApp();
    const attemptTimes = [];
    server.on(SAVE, () => {
      attemptTimes.push(Date.now());
      return new FakeResponse(502);
    });
    await saveNewPlace();

    await advanceTime(182_000);

    expect(
      attemptTimes.slice(1).map((time, i) => (time - attemptTimes[i]) / 1000),
    ).toEqual([2, 4, 8, 16, 32, 60, 60]);
  });

  test.each([
    [TIME_TO_STALL_MS - 1, 'pending'],
    [TIME_TO_STALL_MS, 'stalled'],
  ])('after %i ms of failures an operation is %s', async (time, status) => {
    const {app, server, saveNewPlace} = await setUpHeadlessApp();
    server.isReachable = false;
    await saveNewPlace();

    await advanceTime(time);

    expect(app.operationStatuses).toEqual([status]);
  });

  test.each([
    [408, 'pending'],
    [429, 'pending'],
    [500, 'pending'],
    [403, 'rejected'],
    [422, 'rejected'],
  ])('a %i leaves the operation %s', async (httpStatus, status) => {
    const {app, server, saveNewPlace} = await setUpHeadlessApp();
    server.refuseNext(SAVE, httpStatus, 'code', 'Message.');

    await saveNewPlace();

    expect(app.operationStatuses).toEqual([status]);
  });

  test.each([200, 403])(
    'a captive portal’s %i is neither success nor refusal',
    async httpStatus => {
      const {app, server, saveNewPlace} = await setUpHeadlessApp();
      server.interceptNext(SAVE, () => new FakeResponse(httpStatus, '<html>'));

      await saveNewPlace();

      expect(app.operationStatuses).toEqual(['pending']);
    },
  );

  test.each([
    ['reconnection', value => onlineManager.setOnline(value)],
    ['foregrounding', value => focusManager.setFocused(value)],
  ])('%s ends the backoff', async (_, setActive) => {
    const {server, saveNewPlace} = await setUpHeadlessApp();
    setActive(false);
    failSaves(server, 1);
    await saveNewPlace();

    setActive(true);
    await flushPromises();

    expect(server.savedPlaces.size).toBe(1);
  });

  test('a retry requested during a failing attempt follows it at once', async () => {
    const {app, server, saveNewPlace} = await setUpHeadlessApp();
    server.interceptNext(SAVE, () => {
      void app.engine.retryNow();
      return 'disconnect';
    });

    await saveNewPlace();

    expect(server.savedPlaces.size).toBe(1);
  });
});

describe('order', () => {
  test('an operation in backoff pauses the queue', async () => {
    const {server, saveNewPlace} = await setUpHeadlessApp();
    failSaves(server, 1);
    await saveNewPlace();

    await saveNewPlace();

    expect(server.getRequests(SAVE)).toHaveLength(1);
  });

  test('a stalled operation does not hold back another place', async () => {
    const {server, saveNewPlace} = await setUpHeadlessApp();
    failSaves(server, 5);
    await saveNewPlace();
    const otherPlace = await saveNewPlace();

    await advanceTime(TIME_TO_STALL_MS);

    expect([...server.savedPlaces.keys()]).toEqual([otherPlace.id]);
  });

  test('a rejected operation holds back only its own place', async () => {
    const {app, server, enqueue, saveNewPlace} = await setUpHeadlessApp();
    server.refuseNext(SAVE, 403, 'save_limit_reached', 'Full.');
    await saveNewPlace();
    await enqueue(createEditWrites(app.savedPlaces[0], {note: 'Held'}));

    const otherPlace = await saveNewPlace();

    expect(app.operationStatuses).toEqual(['rejected', 'pending']);
    expect([...server.savedPlaces.keys()]).toEqual([otherPlace.id]);
  });

  test('action times increase even if the device’s clock goes back', async () => {
    const {app, server, saveNewPlace} = await setUpHeadlessApp();
    server.isReachable = false;
    await saveNewPlace();
    jest.setSystemTime(Date.now() - 3_600_000);

    await saveNewPlace();

    const [first, second] = app.operations.map(({updatedAt}) => updatedAt);
    expect(second > first).toBe(true);
  });
});

describe('rejections', () => {
  test('a refused save stays visible', async () => {
    const {app, server, saveNewPlace} = await setUpHeadlessApp();
    server.refuseNext(SAVE, 403, 'save_limit_reached', 'Full.');

    await saveNewPlace({note: 'Typed'});

    expect(app.savedPlaces).toMatchObject([{note: 'Typed'}]);
  });

  test('an edit that lost shows the winning text', async () => {
    const saved = createSavedPlace();
    const {app, server, enqueue} = await setUpHeadlessApp({
      savedPlaces: [saved],
    });
    server.savedPlaces.set(saved.place.id, {...saved, note: 'Winner'});
    server.refuseNext(EDIT, 409, 'stale_write', 'Changed elsewhere.');

    await enqueue(createEditWrites(saved, {note: 'Loser'}));

    expect(app.savedPlaces).toMatchObject([{note: 'Winner'}]);
  });

  test('applying an edit again renews its time and those of the later edits', async () => {
    const saved = createSavedPlace();
    const {app, server, enqueue} = await setUpHeadlessApp({
      savedPlaces: [saved],
    });
    server.refuseNext(EDIT, 409, 'stale_write', 'Changed elsewhere.');
    await enqueue(createEditWrites(saved, {note: 'First'}));
    await enqueue(createEditWrites(saved, {note: 'Second'}));
    await advanceTime(60_000);

    await app.engine.reapplyOperation(app.operations[0].id);
    await flushPromises();

    expect(server.getRequests(EDIT).slice(1)).toMatchObject([
      {body: {note: 'First', updated_at: new Date().toISOString()}},
      {
        body: {
          note: 'Second',
          updated_at: new Date(Date.now() + 1).toISOString(),
        },
      },
    ]);
  });

  test('a refused read after a repeated key does not reject the write', async () => {
    const {app, server, saveNewPlace} = await setUpHeadlessApp();
    server.dropNextResponse(SAVE);
    await saveNewPlace();
    server.refuseNext('GET /saved-places', 403, 'forbidden', 'No.');

    await advanceTime(2000);

    expect(app.operationStatuses).toEqual(['pending']);
  });
});

describe('removal', () => {
  async function setUpRemoval() {
    const saved = createSavedPlace();
    const context = await setUpHeadlessApp({savedPlaces: [saved]});
    const {undo} = await context.app.engine.enqueueUndoable(
      createWrite(removeSavedPlaceOperation, {place: saved.place}),
    );
    return {...context, saved, undo};
  }

  test('Undo at the end of the offer keeps the place', async () => {
    const {app, saved, undo} = await setUpRemoval();
    await advanceTime(UNDO_DURATION_MS);

    await undo();
    await advanceTime(60_000);

    expect(app.savedPlaces).toEqual([saved]);
  });

  test('reconnection does not end the offer of Undo', async () => {
    const {app, server} = await setUpRemoval();

    await app.engine.retryNow();

    expect(server.savedPlaces.size).toBe(1);
  });

  test('the offer of Undo does not hold back another place', async () => {
    const {server, saveNewPlace} = await setUpRemoval();

    const place = await saveNewPlace();

    expect(server.savedPlaces.has(place.id)).toBe(true);
  });

  test('Undo after the removal was sent reports failure', async () => {
    const {undo} = await setUpRemoval();
    await advanceTime(2 * UNDO_DURATION_MS);

    expect(await undo()).toBe(false);
  });

  test('a restart during the offer sends the removal', async () => {
    const {server, restartApp} = await setUpRemoval();

    await restartApp();

    expect(server.savedPlaces.size).toBe(0);
  });

  test('a place that is already gone counts as removed', async () => {
    const {app, server} = await setUpRemoval();
    server.savedPlaces.clear();

    expect(await app.engine.flush()).toBe(0);
  });
});

test('flush times out on a request that hangs', async () => {
  const {app, server, saveNewPlace} = await setUpHeadlessApp();
  server.delayNextResponse(SAVE);
  await saveNewPlace();

  const unsentCount = app.engine.flush();
  await advanceTime(15_000);

  expect(await unsentCount).toBe(1);
});
