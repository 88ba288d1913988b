import {screen, waitFor} from '@testing-library/react-native';
import {enterText, pressControl} from '../../../test/actions';
import {reopenApp} from '../../../test/device';
import {createRatedPlace, createSavedPlace} from '../../../test/factories';
import {
  flushDeviceTasks,
  renderReminderApp,
} from '../../../test/renderReminderApp';
import {useUserPositionStore} from '../../hooks/userPositionStore';
import {deviceStorage} from '../../sync/deviceStorage';

const SUBMIT_LABEL = 'Delete my account';

async function renderDeletion(options?) {
  const app = await renderReminderApp(options);
  app.server.on('DELETE /me', () => undefined);
  await pressControl('Profile', 'tab');
  await pressControl('Settings');
  await pressControl('Delete account');
  await enterText('Your handle', '@Ann ');
  return app;
}

async function listUserKeys() {
  return (await deviceStorage.getAllKeys()).filter(key => /user/i.test(key));
}

it('needs the user’s own handle', async () => {
  await renderDeletion();

  await enterText('Your handle', 'anna');

  expect(screen.getByRole('button', {name: SUBMIT_LABEL})).toBeDisabled();
});

it('says that it needs a connection', async () => {
  const {setOnline} = await renderDeletion();

  await setOnline(false);

  expect(screen.getByText(/needs a connection/)).toBeVisible();
  expect(screen.getByRole('button', {name: SUBMIT_LABEL})).toBeDisabled();
});

it('shows one offline notice', async () => {
  const {setOnline} = await renderDeletion();

  await setOnline(false);

  expect(screen.getAllByText(/^You’re offline/)).toHaveLength(1);
});

it('shows a failure and keeps the user signed in', async () => {
  const {server, platform} = await renderDeletion();
  server.refuseNext('DELETE /me', 503, 'unavailable', 'Try again soon.');

  await pressControl(SUBMIT_LABEL);

  expect(await screen.findByText('Try again soon.')).toBeVisible();
  expect(await platform.tokenStorage.loadTokens()).not.toBeNull();
});

it('leaves nothing of the account on the phone', async () => {
  const unrated = createRatedPlace('Savoy', null);
  const app = await renderDeletion({
    savedPlaces: [createSavedPlace(), unrated],
    settings: {nearby_enabled: true, review_enabled: true},
    reviewReminders: [
      {place_id: unrated.place.id, due_at: '2100-01-01T00:00:00Z'},
    ],
  });
  await waitFor(() =>
    expect([...app.getGeofences(), ...app.getScheduled()]).toHaveLength(2),
  );

  await pressControl(SUBMIT_LABEL);
  await screen.findByText('Your account has been deleted.');
  await flushDeviceTasks();

  expect({
    keys: await listUserKeys(),
    tokens: await app.platform.tokenStorage.loadTokens(),
    geofences: app.getGeofences(),
    scheduled: app.getScheduled(),
    position: useUserPositionStore.getState().position,
  }).toEqual({
    keys: [],
    tokens: null,
    geofences: [],
    scheduled: [],
    position: null,
  });
  expect(app.platform.files.clearCacheFiles).toHaveBeenCalled();
});

it('clears the phone when a retry finds that the first attempt succeeded', async () => {
  const {server} = await renderDeletion();
  server.dropNextResponse('DELETE /me');
  await pressControl(SUBMIT_LABEL);
  await screen.findByRole('alert');
  server.endSignIn('account_deleted');

  await pressControl(SUBMIT_LABEL);

  await waitFor(async () => expect(await listUserKeys()).toEqual([]));
});

it('keeps the phone’s data when an expired sign-in prevents the deletion', async () => {
  const {server} = await renderDeletion();
  const keys = await listUserKeys();
  server.endSignIn('invalid_refresh_token');

  await pressControl(SUBMIT_LABEL);

  await screen.findByText(/You’ve been signed out/);
  expect(await listUserKeys()).toEqual(keys);
});

describe('after a deletion on another phone', () => {
  it('the open app says so', async () => {
    const {server} = await renderReminderApp();
    server.endSignIn('account_deleted');

    await reopenApp();

    expect(await screen.findByText(/account has been deleted/)).toBeVisible();
  });

  it('the open app deletes the exported files', async () => {
    const {server, platform} = await renderReminderApp();
    server.endSignIn('account_deleted');

    await reopenApp();

    await waitFor(() =>
      expect(platform.files.clearCacheFiles).toHaveBeenCalled(),
    );
  });

  it('a background fetch erases the account while the app is closed', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const {server, push, closeApp} = await renderReminderApp();
    closeApp();
    server.endSignIn('account_deleted');

    await push.runBackgroundFetch();

    expect(await listUserKeys()).toEqual([]);
  });
});
