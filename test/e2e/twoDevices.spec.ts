import {replacedTextsSnapshot} from '../../src/sync/replacedTexts/replacedTexts';
import {
  createEditWrites,
  createSaveWrites,
  createVisitEditWrites,
} from '../../src/sync/savedPlaces/writes';
import {
  expect,
  fetchSavedPlaces,
  submitWrites,
  test,
  waitUntilAnswered,
  waitUntilSynced,
} from './support/headlessFixtures';

/** Makes `createWrites(app, text)` on two offline devices, the first one earlier. */
async function writeOnTwoDevices(startDevice, createWrites) {
  const devices = [await startDevice(), await startDevice()];
  for (const [index, text] of ['Earlier', 'Later'].entries()) {
    const {app, network} = devices[index];
    network.disconnect();
    await submitWrites(app, createWrites(app, text));
  }
  return devices;
}

async function reconnect({app, network}) {
  network.reconnect();
  await waitUntilAnswered(app);
}

function expectReplacedText({app}, text) {
  return expect
    .poll(() => app.getItems(replacedTextsSnapshot))
    .toMatchObject([{text}]);
}

function editNote(app, note) {
  return createEditWrites(app.savedPlaces[0], {note});
}

for (const firstSender of ['earlier', 'later']) {
  test(`a place saved on both is one record when the ${firstSender} save arrives first`, async ({
    account,
    startDevice,
  }) => {
    const place = await account.findPlace('karl fazer');
    const devices = await writeOnTwoDevices(startDevice, (_, note) =>
      createSaveWrites({place, status: 'wishlist', note}),
    );
    const [first, second] =
      firstSender === 'earlier' ? devices : devices.reverse();

    await reconnect(first);
    await reconnect(second);

    expect(await fetchSavedPlaces(account)).toMatchObject([{note: 'Later'}]);
    await expectReplacedText(second, 'Earlier');
  });
}

test('an earlier edit that arrives last is kept as a rejected change', async ({
  account,
  startDevice,
}) => {
  await account.savePlace('karl fazer');
  const [earlier, later] = await writeOnTwoDevices(startDevice, editNote);

  await reconnect(later);
  await reconnect(earlier);

  await expect
    .poll(() => earlier.app.savedPlaces)
    .toMatchObject([{note: 'Later'}]);
  expect(earlier.app.operations).toMatchObject([
    {payload: {changes: {note: 'Earlier'}}, lastError: {code: 'stale_write'}},
  ]);
});

test('text that a later edit replaces is offered back, even if the response is lost', async ({
  account,
  startDevice,
}) => {
  await account.savePlace('karl fazer');
  const [earlier, later] = await writeOnTwoDevices(startDevice, editNote);
  await reconnect(earlier);
  later.network.dropNextResponse('PATCH');

  await reconnect(later);

  await expectReplacedText(later, 'Earlier');
});

test.describe('after the other device removes the place', () => {
  async function setUpLateEdit(account, startDevice, createWrites) {
    const place = await account.savePlace('karl fazer');
    await account.logVisit(place, {rating: 4});
    const {app} = await startDevice();
    await account.api.delete(`/saved-places/${place.id}`);
    await submitWrites(app, createWrites(app));
    return app;
  }

  test('a late edit does not bring it back', async ({account, startDevice}) => {
    const app = await setUpLateEdit(account, startDevice, device =>
      editNote(device, 'Late'),
    );

    await expect.poll(() => app.savedPlaces).toEqual([]);
    expect(await fetchSavedPlaces(account)).toEqual([]);
    expect(app.operationStatuses).toEqual(['rejected']);
  });

  test('applying a visit’s edit again restores the place and the visit', async ({
    account,
    startDevice,
  }) => {
    const app = await setUpLateEdit(
      account,
      startDevice,
      ({savedPlaces: [{place, visits}]}) =>
        createVisitEditWrites(place, visits[0], {note: 'Late'}),
    );

    await app.engine.reapplyOperation(app.operations[0].id);
    await waitUntilSynced(app);

    expect(await fetchSavedPlaces(account)).toMatchObject([
      {visits: [{rating: 4, note: 'Late'}]},
    ]);
  });
});
