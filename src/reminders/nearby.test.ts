import {act, waitFor} from '@testing-library/react-native';

import {DEMO_POSITION} from '../../dev/standIns/location';
import {pressControl} from '../../test/actions';
import {reopenApp} from '../../test/device';
import {createPlace, createSavedPlace, createUser} from '../../test/factories';
import {
  flushDeviceTasks,
  renderReminderApp,
} from '../../test/renderReminderApp';
import {selectGeofences} from './nearby';

const DAY_MS = 24 * 3_600_000;
const REPORT_ROUTE = 'POST /reminders/nearby';

/** 25 places in a line, each about 1 km north of the previous one. */
const savedPlaces = Array.from({length: 25}, (_, index) =>
  createSavedPlace({
    place: createPlace({
      name: `Café ${index}`,
      lat: DEMO_POSITION.lat + (index + 1) / 100,
    }),
  }),
);
const placeIds = savedPlaces.map(({place}) => place.id);
const getIds = geofences => geofences.map(({id}) => id);

async function renderNearbyApp(options = {}) {
  const app = await renderReminderApp({
    savedPlaces,
    settings: {nearby_enabled: true},
    ...options,
  });
  await waitFor(() => expect(app.getGeofences()).not.toEqual([]));
  const enterGeofence = () =>
    act(() =>
      app.geofencing.emitEvent({type: 'enter', geofenceId: placeIds[0]}),
    );
  return {...app, enterGeofence};
}

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

test('visited places and places without a position are not watched', () => {
  const candidates = [
    createSavedPlace({status: 'visited'}),
    createSavedPlace({place: createPlace({lat: null, lng: null})}),
  ];

  expect(selectGeofences(candidates, DEMO_POSITION, 300)).toEqual([]);
});

test('the 20 closest places are watched', async () => {
  const app = await renderNearbyApp();

  expect(getIds(app.getGeofences())).toEqual(placeIds.slice(0, 20));
});

test('a change of the wishlist selects the places again', async () => {
  const app = await renderNearbyApp();

  app.server.savedPlaces.delete(placeIds[0]);
  await reopenApp();

  await waitFor(() =>
    expect(getIds(app.getGeofences())).toEqual(placeIds.slice(1, 21)),
  );
});

test('a lapse of Pro removes the geofences', async () => {
  const app = await renderNearbyApp();

  app.server.user = createUser({id: app.server.user.id});
  await reopenApp();

  await waitFor(() => expect(app.getGeofences()).toEqual([]));
});

test('an expired sign-in removes the geofences', async () => {
  const app = await renderNearbyApp();

  app.server.validAccessTokens.clear();
  app.server.refuseNext(
    'POST /auth/refresh',
    401,
    'invalid_token',
    'Please sign in again.',
  );
  await reopenApp();

  await waitFor(() => expect(app.getGeofences()).toEqual([]));
});

test('a reminder that was raised offline reaches the history once', async () => {
  const app = await renderNearbyApp();
  await app.setOnline(false);
  await app.enterGeofence();

  await app.setOnline(true);
  await reopenApp();
  await flushDeviceTasks();

  expect(app.getBannerTitles()).toEqual(['You’re near Café 0']);
  expect(app.server.getRequests(REPORT_ROUTE)).toHaveLength(1);
});

test('an event after sign-out raises no banner', async () => {
  const app = await renderNearbyApp();
  await pressControl('Profile', 'tab');
  await pressControl('Settings');
  await pressControl('Sign out');

  await app.enterGeofence();

  expect(app.getBannerTitles()).toEqual([]);
});

describe('with the app closed', () => {
  async function renderClosedApp(options?) {
    const app = await renderNearbyApp(options);
    app.closeApp();
    return app;
  }

  test('a move selects the places again', async () => {
    const app = await renderClosedApp();

    await app.geofencing.emitEvent({
      type: 'move',
      position: {lat: 61, lng: 25},
    });

    expect(getIds(app.getGeofences())).toEqual(placeIds.slice(5));
  });

  test('an arrival is reported without a position', async () => {
    const app = await renderClosedApp();

    await app.enterGeofence();

    expect(app.server.getRequests(REPORT_ROUTE).map(({body}) => body)).toEqual([
      {place_id: placeIds[0], updated_at: expect.any(String)},
    ]);
  });

  test.each([
    [6.9, []],
    [7.1, ['You’re near Café 0']],
  ])(
    'a second arrival after %d days shows %j',
    async (dayCount, expectedTitles) => {
      const app = await renderClosedApp();
      await app.enterGeofence();
      app.push.state.setState({shown: []});

      const laterTime = Date.now() + dayCount * DAY_MS;
      jest.spyOn(Date, 'now').mockReturnValue(laterTime);
      await app.enterGeofence();

      expect(app.getBannerTitles()).toEqual(expectedTitles);
    },
  );

  test('an arrival that another device has reported raises no banner', async () => {
    const app = await renderClosedApp();
    app.server.refuseNext(
      REPORT_ROUTE,
      409,
      'already_reminded',
      'Already reminded.',
    );

    await app.enterGeofence();

    expect(app.getBannerTitles()).toEqual([]);
  });

  test.each([
    ['a lapse of Pro', REPORT_ROUTE, 403, 'pro_required'],
    ['an expired sign-in', 'POST /auth/refresh', 401, 'invalid_token'],
  ])('%s stops the reminders', async (_cause, route, status, code) => {
    const app = await renderClosedApp();
    app.server.validAccessTokens.clear();
    app.server.refuseNext(route, status, code, 'Refused.');

    await app.enterGeofence();

    expect([app.getBannerTitles(), app.getGeofences()]).toEqual([[], []]);
  });

  test('an offline arrival after the known end of Pro raises no banner', async () => {
    const user = createUser({
      tier: 'pro',
      pro_expires_at: '2025-01-01T00:00:00Z',
    });
    const app = await renderClosedApp({user});
    app.server.isReachable = false;

    await app.enterGeofence();

    expect(app.getBannerTitles()).toEqual([]);
  });
});
