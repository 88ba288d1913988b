import fc from 'fast-check';

import {createPlace} from '../../test/factories';
import {createErrorResponse} from '../../test/server';
import {HeadlessApp} from '../../test/sync/HeadlessApp';
import {
  advanceTime,
  flushPromises,
  setUpHeadlessApp,
} from '../../test/sync/setUpHeadlessApp';
import {createWrite} from './definitions';
import * as registry from './registry';
import {replacedTextsSnapshot} from './replacedTexts/replacedTexts';
import {removeSavedPlaceOperation} from './savedPlaces/savedPlaceOperations';
import {savedPlacesSnapshot} from './savedPlaces/savedPlacesSnapshot';
import {deleteVisitOperation} from './savedPlaces/visitOperations';
import {
  createEditWrites,
  createSaveWrites,
  createVisitEditWrites,
  createVisitWrite,
} from './savedPlaces/writes';

// The actions below change only these snapshots. Downloading the others at each of the
// thousands of restarts would take most of the test's time.
jest.replaceProperty(registry, 'snapshotDefinitions', [
  savedPlacesSnapshot,
  replacedTextsSnapshot,
]);

const ANY_WRITE = '(POST|PATCH|DELETE) .+';
const SNAPSHOT_READ = 'GET /saved-places';
const places = [createPlace(), createPlace(), createPlace()];

/** The user's actions. Each returns its write, and the notes expected after it. */
const actions = {
  editNote: (saved, notes, text) => [
    createEditWrites(saved, {note: text})[0],
    {...notes, note: text},
  ],
  remove: ({place}) => [createWrite(removeSavedPlaceOperation, {place})],
  logVisit: ({place}, notes, text) => [
    createVisitWrite(place, {
      visited_on: '2025-06-15',
      rating: null,
      rating_scale: null,
      note: text,
    }),
    {...notes, visitNotes: [...notes.visitNotes, text]},
  ],
  editVisit: ({place, visits: [visit]}, notes, text) => [
    createVisitEditWrites(place, visit, {note: text})[0],
    {...notes, visitNotes: [...omit(notes.visitNotes, visit.note), text]},
  ],
  deleteVisit: ({place, visits: [visit]}, notes) => [
    createWrite(deleteVisitOperation, {place, visit}),
    {...notes, visitNotes: omit(notes.visitNotes, visit.note)},
  ],
};

function omit(texts, omittedText) {
  return texts.filter(text => text !== omittedText);
}

function getNotes(savedPlaces) {
  return places.map(({id}) => {
    const saved = savedPlaces.find(({place}) => place.id === id);
    const visitNotes = saved?.visits.map(({note}) => note).sort();
    return saved && {note: saved.note, visitNotes};
  });
}

/** Lets `writeCount` more writes through. Later ones never happen or return. */
function createCrashingStorage(storage) {
  const crashing = {...storage, writeCount: Infinity, hasCrashed: false};
  for (const name of ['setItem', 'setMany', 'removeItem', 'removeMany']) {
    crashing[name] = (...args) => {
      crashing.hasCrashed ||= crashing.writeCount-- <= 0;
      return crashing.hasCrashed
        ? new Promise(() => {})
        : storage[name](...args);
    };
  }
  return crashing;
}

async function runSequence(steps) {
  const app = new HeadlessApp();
  const disk = app.storage;
  app.storage = createCrashingStorage(disk);
  const {server, restartApp} = await setUpHeadlessApp({places}, app);
  const expectedNotes = places.map(() => undefined);
  const acknowledgedIds = [];
  const delayedResponses = [];

  async function restart() {
    app.storage.hasCrashed = true;
    app.storage = createCrashingStorage(disk);
    await restartApp();
  }

  function write({placeIndex, action}, stepIndex) {
    // Padded, so that the texts sort in the order they were written.
    const text = String(stepIndex).padStart(3, '0');
    const place = places[placeIndex];
    const saved = app.savedPlaces.find(row => row.place.id === place.id);
    const needsVisit = action === 'editVisit' || action === 'deleteVisit';
    const [nextWrite, notes] = saved
      ? actions[needsVisit && saved.visits.length === 0 ? 'logVisit' : action](
          saved,
          expectedNotes[placeIndex],
          text,
        )
      : [
          createSaveWrites({place, status: 'wishlist', note: text})[0],
          {note: text, visitNotes: []},
        ];
    void app.engine.enqueue({...nextWrite, id: text}).then(() => {
      acknowledgedIds.push(text);
      expectedNotes[placeIndex] = notes;
    });
  }

  const events = {
    loseRequest: () => server.interceptNext(ANY_WRITE, () => 'disconnect'),
    loseResponse: () => server.dropNextResponse(ANY_WRITE),
    failBeforeCommit: () => server.refuseNext(ANY_WRITE, 503, 'down', 'Down.'),
    failAfterCommit: () =>
      server.interceptNext(ANY_WRITE, async (_, respond) => {
        await respond();
        return createErrorResponse(500, 'internal', 'Failed.');
      }),
    loseRead: () => server.dropNextResponse(SNAPSHOT_READ),
    delayWrite: () =>
      delayedResponses.push(server.delayNextResponse(ANY_WRITE)),
    startStaleRead: () => {
      delayedResponses.push(server.delayNextResponse(SNAPSHOT_READ));
      void app.queryClient.invalidateQueries();
    },
    deliverResponse: () => delayedResponses.shift()?.(),
    toggleNetwork: () => (server.isReachable = !server.isReachable),
    expireAccessToken: () => server.validAccessTokens.clear(),
    waitBriefly: () => advanceTime(2000),
    waitUntilStalled: () => advanceTime(31_000),
    restart,
  };

  for (const [stepIndex, step] of steps.entries()) {
    if (step.action) {
      write(step, stepIndex);
    } else if (step.event) {
      await events[step.event]();
    } else {
      app.storage.writeCount = step.crashAfterWriteCount;
    }
    await flushPromises();
    if (app.storage.hasCrashed) {
      await restart();
    }
    expect(getNotes(app.savedPlaces)).toEqual(expectedNotes);
  }

  app.storage.writeCount = Infinity;
  server.isReachable = true;
  delayedResponses.forEach(deliver => deliver());
  // Each attempt uses up one of the faults that the steps left behind.
  for (let i = 0; i <= steps.length && app.operations.length > 0; i++) {
    await advanceTime(60_000);
  }
  expect(app.operations).toEqual([]);
  expect([...server.idempotencyKeys].sort()).toEqual(acknowledgedIds);
  expect(getNotes([...server.savedPlaces.values()])).toEqual(expectedNotes);
  expect(getNotes(app.savedPlaces)).toEqual(expectedNotes);
  app.stop();
}

const stepArbitrary = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({
      action: fc.constantFrom(...Object.keys(actions)),
      placeIndex: fc.nat({max: places.length - 1}),
    }),
  },
  {
    weight: 8,
    arbitrary: fc.record({
      event: fc.constantFrom(
        'loseRequest',
        'loseResponse',
        'failBeforeCommit',
        'failAfterCommit',
        'loseRead',
        'delayWrite',
        'startStaleRead',
        'deliverResponse',
        'toggleNetwork',
        'expireAccessToken',
        'waitBriefly',
        'waitUntilStalled',
        'restart',
      ),
    }),
  },
  {weight: 1, arbitrary: fc.record({crashAfterWriteCount: fc.nat({max: 4})})},
);

// Ten batches of 100 sequences, so that the timeout holds on a slow machine.
const SEEDS = Array.from({length: 10}, (_, index) => 20_250_615 + index);

test.each(SEEDS)(
  'no sequence of faults loses a write or applies one twice (seed %i)',
  async seed => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, {maxLength: 30, size: 'max'}),
        runSequence,
      ),
      {numRuns: 100, seed},
    );
  },
  120_000,
);
