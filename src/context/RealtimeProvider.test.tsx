import {act, screen} from '@testing-library/react-native';

import {setAppState} from '../../test/device';
import {createId, createSavedPlace} from '../../test/factories';
import {renderApp} from '../../test/renderApp';
import {renderSocialApp} from '../../test/renderSocialApp';
import {registerReplacedTextRoutes} from '../../test/server/replacedTextRoutes';
import {createNotification} from '../../test/socialFactories';
import {navigationRef} from '../navigation/navigationRef';

const findBadge = () => screen.findByLabelText('Notifications, 1 unread');

afterEach(() => setAppState('active'));

test('an event updates the badge', async () => {
  const {data, platform} = await renderSocialApp();
  const notification = createNotification();
  data.notifications.push(notification);

  await platform.socket.emitEvent({
    type: 'notification.created',
    notification_id: notification.id,
  });

  expect(await findBadge()).toBeVisible();
});

test('a new connection fetches what was missed', async () => {
  const {data, platform} = await renderSocialApp();
  data.notifications.push(createNotification());

  await platform.socket.acceptConnection();

  expect(await findBadge()).toBeVisible();
});

test('a save on another device appears', async () => {
  const {server, platform} = await renderApp();
  const savedPlace = createSavedPlace();
  server.savedPlaces.set(savedPlace.place.id, savedPlace);

  await platform.socket.emitEvent({type: 'saved_places.changed'});

  expect(await screen.findByText(savedPlace.place.name)).toBeVisible();
});

test('a note that another device replaces is offered at once', async () => {
  const savedPlace = createSavedPlace();
  const {server, platform} = await renderApp({savedPlaces: [savedPlace]});
  registerReplacedTextRoutes(server, [
    {
      id: createId(),
      place_id: savedPlace.place.id,
      visit_id: null,
      field: 'note',
      text: 'Terrace',
    },
  ]);

  await platform.socket.emitEvent({type: 'saved_places.changed'});

  await act(async () => navigationRef.navigate('UnsentChanges'));
  expect(await screen.findByText('Terrace')).toBeVisible();
});

test('the socket is open only while the app is in the foreground', async () => {
  const {platform} = await renderApp();

  await setAppState('background');
  expect(platform.socket.hasConnection()).toBe(false);
  await setAppState('active');
  expect(platform.socket.hasConnection()).toBe(true);
});

test('no socket opens before sign-in', async () => {
  const {platform} = await renderApp({isSignedIn: false});

  expect(platform.socket.connect).not.toHaveBeenCalled();
});
