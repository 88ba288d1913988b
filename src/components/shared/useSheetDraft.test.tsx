import {screen} from '@testing-library/react-native';
import {
  enterText,
  pressControl,
  renderPlaceDetail,
} from '../../../test/actions';
import {reopenApp} from '../../../test/device';
import {
  createSavedPlace,
  createUser,
  createVisit,
} from '../../../test/factories';
import {SIGN_IN_CODE} from '../../../test/server';
import {deviceStorage} from '../../sync/deviceStorage';

const NOTE = 'Soup, then the';
const savedPlace = createSavedPlace({source_note: 'Priya'});

async function renderTypedVisit() {
  const app = await renderPlaceDetail(savedPlace);
  await pressControl('Log visit');
  await enterText('Note', NOTE);
  return app;
}

async function reopenSheet(buttonName = 'Log visit') {
  await pressControl(savedPlace.place.name);
  await pressControl(buttonName);
}

async function expireSignIn(server) {
  for (const route of ['GET /me', 'POST /auth/refresh']) {
    server.refuseNext(route, 401, 'unauthorized', 'Sign in again.');
  }
  await reopenApp();
}

async function signIn() {
  await pressControl('Continue with e-mail');
  await enterText('E-mail', 'ann@example.com');
  await pressControl('Send code');
  await enterText('Six-digit code', SIGN_IN_CODE);
}

it('restores text after the app was killed', async () => {
  const {restartApp} = await renderTypedVisit();
  await restartApp();
  await reopenSheet();

  expect(screen.getByLabelText('Note')).toHaveDisplayValue(NOTE);
});

it('restores text after a required update', async () => {
  const {server, platform, restartApp} = await renderTypedVisit();
  server.minSupportedVersion = '9.0.0';
  await reopenApp();
  await screen.findByText('Time for an update');
  platform.appVersion = '9.0.0';
  await restartApp();
  await reopenSheet();

  expect(screen.getByLabelText('Note')).toHaveDisplayValue(NOTE);
});

it('restores text after the sign-in expired', async () => {
  const {server} = await renderTypedVisit();
  await expireSignIn(server);
  await signIn();
  await reopenSheet();

  expect(screen.getByLabelText('Note')).toHaveDisplayValue(NOTE);
});

it('shows another user no draft', async () => {
  const {server} = await renderTypedVisit();
  await expireSignIn(server);
  server.user = createUser({handle: 'bob'});
  await signIn();
  await reopenSheet();

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
});

it('asks before discarding a restored draft', async () => {
  const {restartApp} = await renderTypedVisit();
  await restartApp();
  await reopenSheet();
  await pressControl('Close');

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});

it('keeps a rating in its scale after an upgrade', async () => {
  const {server, restartApp} = await renderTypedVisit();
  await pressControl('4 stars', 'radio');
  server.user = {...server.user, tier: 'pro'};
  await restartApp();
  await reopenSheet();

  expect(screen.getByRole('radio', {name: '4 stars'})).toBeChecked();
});

it.each([
  ['saved', ['Save visit']],
  ['discarded', ['Close', 'Discard']],
])('keeps no draft of a sheet that was %s', async (_, buttonNames) => {
  await renderTypedVisit();
  for (const name of buttonNames) {
    await pressControl(name);
  }

  expect((await deviceStorage.getAllKeys()).join()).not.toContain('/drafts/');
});

it('does not revert another device’s change to an untouched field', async () => {
  const {server, restartApp} = await renderPlaceDetail(savedPlace);
  await pressControl('Edit');
  await enterText('Note', NOTE);
  const {id} = savedPlace.place;
  server.savedPlaces.set(id, {...savedPlace, source_note: 'Maya'});
  await restartApp();
  await reopenSheet('Edit');
  await pressControl('Save changes');

  expect(server.savedPlaces.get(id)).toMatchObject({
    note: NOTE,
    source_note: 'Maya',
  });
});

it('lets the server keep a note that another device wrote after the draft began', async () => {
  const {server, restartApp} = await renderPlaceDetail(savedPlace);
  await pressControl('Edit');
  await enterText('Note', NOTE);
  const {id} = savedPlace.place;
  server.savedPlaces.set(id, {...savedPlace, note: 'From the tablet'});
  await restartApp();
  await reopenSheet('Edit');
  await pressControl('Save changes');

  expect(
    server.getRequests('PATCH /saved-places/{place_id}')[0].body,
  ).toMatchObject({
    note: NOTE,
    base_texts: {note: null},
  });
});

it('lets the server keep a visit’s note that another device wrote after the draft began', async () => {
  const visit = createVisit({note: 'Duck'});
  const visited = createSavedPlace({
    place: savedPlace.place,
    status: 'wishlist',
    visits: [visit],
  });
  const {server, restartApp} = await renderPlaceDetail(visited);
  await pressControl('Duck');
  await enterText('Note', NOTE);
  server.savedPlaces.set(visited.place.id, {
    ...visited,
    visits: [{...visit, note: 'Goose'}],
  });
  await restartApp();
  await reopenSheet('Goose');
  await pressControl('Save visit');

  expect(server.getRequests('PATCH /visits/{visit_id}')[0].body).toMatchObject({
    note: NOTE,
    base_texts: {note: 'Duck'},
  });
});
