import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {enterText, pressControl} from '../../../test/actions';
import {
  createPlace,
  createSavedPlace,
  createUser,
} from '../../../test/factories';
import {renderSocialApp} from '../../../test/renderSocialApp';
import {createActivity, createProfile} from '../../../test/socialFactories';

const place = createPlace({name: 'Padaria do Monte'});

async function renderSocial(options = {}) {
  const app = await renderSocialApp({places: [place], ...options});
  await pressControl('Social', 'tab');
  return app;
}

test('the empty feed shares an invitation link', async () => {
  const {platform} = await renderSocial();

  await pressControl('Invite a friend');

  expect(platform.share.shareLink).toHaveBeenCalledWith(
    expect.objectContaining({url: `${platform.config.publicUrl}/u/ann`}),
  );
});

test('the Friends total opens the full list', async () => {
  await renderSocial({profiles: [createProfile()]});

  await pressControl('1 Friend');

  expect(await screen.findByText('@maya')).toBeVisible();
});

test('the pending count holds only received requests, and opens them', async () => {
  await renderSocial({
    profiles: [
      createProfile({relationship: 'request_received'}),
      createProfile({handle: 'jon', relationship: 'request_sent'}),
    ],
  });

  await pressControl('1 Request');

  expect(
    await screen.findByRole('button', {name: 'Accept: Maya Reyes'}),
  ).toBeVisible();
});

test('one tap saves a friend’s place with the friend as its source', async () => {
  const {server} = await renderSocial({activity: [createActivity({place})]});

  await pressControl('Save Padaria do Monte');

  await waitFor(() =>
    expect(server.savedPlaces.get(place.id)).toMatchObject({
      status: 'wishlist',
      source_note: 'Maya Reyes',
    }),
  );
});

test('one-tap Save at the free limit opens the Paywall and saves nothing', async () => {
  const {server} = await renderSocial({
    user: createUser({saved_place_limit: 1}),
    savedPlaces: [createSavedPlace()],
    activity: [createActivity({place})],
  });

  await pressControl('Save Padaria do Monte');

  expect(await screen.findByText('FORKMARK PRO')).toBeVisible();
  expect(server.getRequests('POST /saved-places')).toEqual([]);
});

test('a free user sees a friend’s rating in the scale that it was given in', async () => {
  await renderSocial({
    activity: [createActivity({type: 'rated', rating: 9, rating_scale: 'ten'})],
  });

  expect(await screen.findByLabelText('Rated 9 out of 10')).toBeVisible();
});

test('returning to the tab drops an entry that was removed', async () => {
  const {data} = await renderSocial({activity: [createActivity({place})]});
  await screen.findByText(place.name);
  await pressControl('Profile', 'tab');
  data.activity = [];

  await pressControl('Social', 'tab');

  await waitFor(() =>
    expect(screen.queryByText(place.name)).not.toBeOnTheScreen(),
  );
});

test('the end of the feed loads the next page', async () => {
  const {server} = await renderSocial({
    activity: Array.from({length: 25}, () => createActivity()),
  });
  const [firstEntry] = await screen.findAllByText('Maya wants to try');

  await act(async () => fireEvent(firstEntry, 'endReached'));

  await waitFor(() =>
    expect(server.getRequests('GET /activity').at(-1).params).toEqual({
      cursor: '20',
    }),
  );
});

test('Add friend sends a request to a handle that it found', async () => {
  await renderSocial({profiles: [createProfile({relationship: 'none'})]});
  await pressControl('Add friend');
  await enterText('Search by handle', '@May');

  await pressControl('Add: Maya Reyes');

  expect(await screen.findByText('Withdraw')).toBeVisible();
});

test('Add friend shows the server’s refusal', async () => {
  const {server} = await renderSocial({
    profiles: [createProfile({relationship: 'none'})],
  });
  server.refuseNext(
    'POST /friends/requests',
    409,
    'request_already_sent',
    'Request already sent',
  );
  await pressControl('Add friend');
  await enterText('Search by handle', 'maya');

  await pressControl('Add: Maya Reyes');

  expect(await screen.findByText('Request already sent')).toBeVisible();
});

test('the display name can be edited on Profile', async () => {
  await renderSocialApp();
  await pressControl('Profile', 'tab');
  await pressControl(/^Ann/);
  await enterText('Name', ' Ann Lee ');

  await pressControl('Save');

  expect(await screen.findByText('Ann Lee')).toBeVisible();
});

test('a place in the feed opens while offline', async () => {
  const {setOnline} = await renderSocial({activity: [createActivity({place})]});
  await screen.findByText(place.name);
  await setOnline(false);

  await pressControl(place.name);

  expect(await screen.findByRole('heading', {name: place.name})).toBeVisible();
});

describe('a display name that is edited offline', () => {
  async function renameOffline() {
    const app = await renderSocialApp();
    await app.setOnline(false);
    await pressControl('Profile', 'tab');
    await pressControl(/^Ann/);
    await enterText('Name', 'Ann Lee');
    await pressControl('Save');
    return app;
  }

  test('survives a restart', async () => {
    const {restartApp} = await renameOffline();

    await restartApp();
    await pressControl('Profile', 'tab');

    expect(await screen.findByText('Ann Lee')).toBeVisible();
  });

  test('is sent on reconnection', async () => {
    const {server, setOnline} = await renameOffline();

    await setOnline(true);

    await waitFor(() => expect(server.user.display_name).toBe('Ann Lee'));
  });
});
