import {createId, createSavedPlace, createVisit} from '../../test/factories';
import {registerReplacedTextRoutes} from '../../test/server/replacedTextRoutes';
import {
  flushPromises,
  setUpHeadlessApp,
} from '../../test/sync/setUpHeadlessApp';
import {createWrite} from './definitions';
import {replacedTextsSnapshot} from './replacedTexts/replacedTexts';
import {savedPlacesSnapshot} from './savedPlaces/savedPlacesSnapshot';
import {deleteVisitOperation} from './savedPlaces/visitOperations';
import {createEditWrites} from './savedPlaces/writes';

test('a write’s late response does not hide another device’s later edit', async () => {
  const saved = createSavedPlace();
  const {app, server, enqueue} = await setUpHeadlessApp({savedPlaces: [saved]});
  const deliverResponse = server.delayNextResponse('PATCH /saved-places/{id}');
  await enqueue(createEditWrites(saved, {note: 'Earlier'}));
  server.savedPlaces.set(saved.place.id, {...saved, note: 'Later'});
  await app.engine.snapshots.refetch(savedPlacesSnapshot);

  deliverResponse();
  await flushPromises();

  expect(app.savedPlaces).toMatchObject([{note: 'Later'}]);
});

test('a write with no read beside it downloads no saves', async () => {
  const {server, saveNewPlace} = await setUpHeadlessApp();

  await saveNewPlace();

  expect(server.getRequests('GET /saved-places')).toHaveLength(1);
});

test('deleting a visit ends the conflict over its note', async () => {
  const visit = createVisit();
  const {place} = createSavedPlace();
  const {app, server, enqueue} = await setUpHeadlessApp({
    savedPlaces: [createSavedPlace({place, visits: [visit]})],
  });
  registerReplacedTextRoutes(server, [
    {
      id: createId(),
      place_id: place.id,
      visit_id: visit.id,
      field: 'note',
      text: 'Soup',
    },
  ]);
  await app.engine.snapshots.reload();
  // The server deletes a visit's replaced texts with it.
  registerReplacedTextRoutes(server, []);

  await enqueue(createWrite(deleteVisitOperation, {place, visit}));

  expect(app.getItems(replacedTextsSnapshot)).toEqual([]);
});
