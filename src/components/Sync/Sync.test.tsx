import {screen, userEvent, waitFor} from '@testing-library/react-native';

import {reopenApp} from '../../../test/device';
import {createId, createSavedPlace} from '../../../test/factories';
import {renderApp} from '../../../test/renderApp';
import {InMemoryServer} from '../../../test/server';
import {registerReplacedTextRoutes} from '../../../test/server/replacedTextRoutes';

const EDIT = 'PATCH /saved-places/{place_id}';
const NOTE = 'Order the salmon soup';
const saved = createSavedPlace({note: 'Old note'});

async function press(name, role = 'button') {
  // Of two matches, the later one is in the dialog or on the top screen.
  await userEvent.press((await screen.findAllByRole(role, {name})).at(-1));
}

/** Opens the saved place and replaces its note with `NOTE`. */
async function editNote() {
  await userEvent.press(await screen.findByText(saved.place.name));
  await press('Edit');
  await userEvent.paste(await screen.findByDisplayValue(saved.note), NOTE);
  await press(/^Save/);
}

async function renderOfflineEdit() {
  const app = await renderApp({savedPlaces: [saved]});
  await app.setOnline(false);
  await editNote();
  await screen.findByText('Waiting to sync');
  return app;
}

async function renderRejectedEdit() {
  const app = await renderApp({savedPlaces: [saved]});
  app.server.refuseNext(EDIT, 409, 'stale_write', 'Changed on another device.');
  await editNote();
  await press(/Not saved/, 'link');
  return app;
}

async function renderConflict() {
  const server = new InMemoryServer({savedPlaces: [saved]});
  registerReplacedTextRoutes(server, [
    {
      id: createId(),
      place_id: saved.place.id,
      visit_id: null,
      field: 'note',
      text: NOTE,
    },
  ]);
  const app = await renderApp({server});
  await press(/Two versions/, 'link');
  return app;
}

function getServerNote(server) {
  return server.savedPlaces.get(saved.place.id).note;
}

describe('offline', () => {
  test('the banner shows only while the device is offline', async () => {
    const {setOnline} = await renderApp();

    await setOnline(false);
    expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen();

    await setOnline(true);
    expect(screen.queryByText(/^You’re offline/)).not.toBeOnTheScreen();
  });

  test('the banner leads to the unsent text', async () => {
    await renderOfflineEdit();

    await press('Review');

    expect(await screen.findByText('Waiting to be sent')).toBeOnTheScreen();
    expect(screen.getByText(NOTE)).toBeOnTheScreen();
  });

  test('after five failures the place offers Retry, which sends it', async () => {
    const {server} = await renderOfflineEdit();
    for (let attempt = 2; attempt <= 5; attempt++) {
      await reopenApp();
    }
    server.isReachable = true;

    await press(/Not synced — Retry/, 'link');

    await waitFor(() => expect(getServerNote(server)).toBe(NOTE));
  });
});

test('an unsent change survives a required update', async () => {
  const {server, platform, restartApp} = await renderOfflineEdit();
  server.minSupportedVersion = '2.0.0';
  server.isReachable = true;
  // Never answered, so that no backoff timer can send the edit a second time.
  server.interceptNext(EDIT, () => new Promise(() => {}));
  await reopenApp();
  await screen.findByText('Time for an update');
  expect(getServerNote(server)).toBe(saved.note);

  platform.appVersion = '2.0.0';
  await restartApp();

  await waitFor(() => expect(getServerNote(server)).toBe(NOTE));
});

describe('a rejected change', () => {
  test('shows its text and the server’s reason', async () => {
    await renderRejectedEdit();

    expect(await screen.findByText(NOTE)).toBeOnTheScreen();
    expect(screen.getByText('Changed on another device.')).toBeOnTheScreen();
  });

  test('has text that can be copied', async () => {
    const {platform} = await renderRejectedEdit();

    await press('Copy text');

    expect(platform.clipboard.copyText).toHaveBeenCalledWith(NOTE);
  });

  test('is applied again by Retry', async () => {
    const {server} = await renderRejectedEdit();

    await press('Retry');

    await screen.findByText('Everything is synced');
    expect(getServerNote(server)).toBe(NOTE);
  });

  test('is discarded after a confirmation', async () => {
    const {server} = await renderRejectedEdit();

    await press('Discard');
    await screen.findByText('Discard this change?');
    await press('Discard');

    await screen.findByText('Everything is synced');
    expect(getServerNote(server)).toBe(saved.note);
  });
});

test.each([
  ['Use other', NOTE],
  ['Keep current', saved.note],
])('%s resolves a conflict', async (choice, expectedNote) => {
  const {server} = await renderConflict();

  await press(choice);
  await press(choice);

  await screen.findByText('Everything is synced');
  expect(getServerNote(server)).toBe(expectedNote);
});

describe('signing out with an unsent change', () => {
  async function pressSignOut() {
    await press(/Profile/, 'tab');
    await press('Settings');
    await press('Sign out');
  }

  test('sends it without asking if the server answers', async () => {
    const {server} = await renderOfflineEdit();
    server.isReachable = true;

    await pressSignOut();

    await screen.findByText('Continue with e-mail');
    expect(getServerNote(server)).toBe(NOTE);
  });

  test('can be cancelled, and the change is sent later', async () => {
    const {server, setOnline} = await renderOfflineEdit();

    await pressSignOut();
    await press('Stay signed in');
    await setOnline(true);

    expect(getServerNote(server)).toBe(NOTE);
  });

  test('discards it once confirmed', async () => {
    const {server, setOnline} = await renderOfflineEdit();

    await pressSignOut();
    await press('Discard and sign out');
    await screen.findByText('Continue with e-mail');
    await setOnline(true);

    expect(getServerNote(server)).toBe(saved.note);
  });
});
