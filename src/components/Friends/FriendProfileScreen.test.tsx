import {act, screen} from '@testing-library/react-native';

import {
  chooseMenuAction,
  getVisibleOrder,
  pressControl,
} from '../../../test/actions';
import {createPlace} from '../../../test/factories';
import {renderSocialApp} from '../../../test/renderSocialApp';
import {createFriendRating, createProfile} from '../../../test/socialFactories';
import {navigationRef} from '../../navigation/navigationRef';

const SAVES = [
  {name: 'Good', current_rating: 7},
  {name: 'Best', current_rating: 5, rating_scale: 'five'},
  {
    name: 'Untried',
    status: 'wishlist',
    current_rating: null,
    rating_scale: null,
  },
].map(({name, ...fields}) => ({
  ...createFriendRating(fields),
  place: createPlace({name}),
}));

async function renderFriendProfile() {
  const friend = createProfile();
  const app = await renderSocialApp({profiles: [friend]});
  app.server.on('GET /friends/{user_id}/saved-places', () => ({items: SAVES}));
  await act(async () =>
    navigationRef.navigate('FriendProfile', {userId: friend.id}),
  );
  await screen.findByText('Untried');
  return {...app, friend};
}

test('Ranked orders the friend’s visited places by rating', async () => {
  await renderFriendProfile();

  await pressControl('Ranked', 'radio');

  expect(getVisibleOrder(['Good', 'Best', 'Untried'])).toEqual([
    'Best',
    'Good',
  ]);
});

test('Remove friend asks first, and then hides the places', async () => {
  const {friend} = await renderFriendProfile();
  await chooseMenuAction('Remove friend');
  expect(friend.relationship).toBe('friend');

  await pressControl('Remove');

  expect(
    await screen.findByText('Become friends to see where Maya eats.'),
  ).toBeVisible();
  expect(screen.queryByText('Untried')).toBeNull();
});

test('an open profile becomes unavailable when the friend blocks the user', async () => {
  const {data, friend, platform} = await renderFriendProfile();
  data.profiles = [];

  await platform.socket.emitEvent({
    type: 'friendship.changed',
    user_id: friend.id,
  });

  expect(await screen.findByText('This profile isn’t available')).toBeVisible();
});

test('a blocked user can be unblocked from Blocked users', async () => {
  await renderFriendProfile();
  await chooseMenuAction('Block');
  await pressControl('Block');
  await screen.findByText('Maya is blocked');
  await act(async () => navigationRef.navigate('BlockedUsers'));

  await pressControl('Unblock: Maya Reyes');

  expect(await screen.findByText('No one is blocked')).toBeVisible();
});

test('a report needs a reason', async () => {
  await renderFriendProfile();
  await chooseMenuAction('Report');

  await pressControl('Send report');

  expect(await screen.findByText('Choose a reason.')).toBeVisible();
});

test('a report names the user and the reason', async () => {
  const {server, friend} = await renderFriendProfile();
  await chooseMenuAction('Report');
  await pressControl('Spam');

  await pressControl('Send report');

  await screen.findByText('Thanks. We’ll look into it.');
  expect(server.getRequests('POST /reports')).toMatchObject([
    {body: {user_id: friend.id, reason: 'spam'}},
  ]);
});

test('a friend’s name shows without a connection', async () => {
  const friend = createProfile({display_name: 'Maya Reyes'});
  const {setOnline} = await renderSocialApp({profiles: [friend]});
  await setOnline(false);

  await act(async () =>
    navigationRef.navigate('FriendProfile', {userId: friend.id}),
  );

  expect(
    await screen.findByRole('heading', {name: 'Maya Reyes'}),
  ).toBeVisible();
});
