import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  createLocationStandIn,
  DEMO_POSITION,
} from '../../../dev/standIns/location';
import {pressControl} from '../../../test/actions';
import {
  createPlace,
  createRatedPlace,
  createSavedPlace,
} from '../../../test/factories';
import {renderApp} from '../../../test/renderApp';
import {LISBON} from '../../../test/server/placeRoutes';
import {createFriendRating} from '../../../test/socialFactories';
import {
  clearUserPosition,
  useUserPositionStore,
} from '../../hooks/userPositionStore';

const NEARBY = 'GET /places/nearby';
const LISBON_CAMERA = {center: {lat: LISBON.lat, lng: LISBON.lng}, zoom: 12};
const wishlistSave = createSavedPlace({place: createPlace({name: 'Savoy'})});
const visitedSave = createRatedPlace('Kappeli', 4);
const unsavedPlace = createPlace({name: 'Ekberg'});

async function renderMap(options = {}) {
  const app = await renderApp({
    savedPlaces: [wishlistSave, visitedSave],
    places: [unsavedPlace],
    ...options,
  });
  await pressControl('Map', 'tab');
  return app;
}

function renderMapWithoutLocation(options = {}) {
  const location = createLocationStandIn();
  location.setDenied(true);
  return renderMap({platform: {location}, ...options});
}

const getMap = () => screen.getByTestId('map');
const findPin = name => screen.findByRole('button', {name});
const getPinNames = () =>
  getMap()
    .props.pins.map(({name, kind}) => `${name}, ${kind}`)
    .sort();
const emitMapEvent = (...event) =>
  act(async () => fireEvent(getMap(), ...event));

beforeEach(clearUserPosition);

describe('pins', () => {
  it('marks wishlist and visited places differently', async () => {
    await renderMap();

    expect(getPinNames()).toEqual(['Kappeli, visited', 'Savoy, wishlist']);
  });

  it('draws no pin for a place without a position', async () => {
    await renderMap({
      savedPlaces: [
        createSavedPlace({place: createPlace({lat: null, lng: null})}),
      ],
    });

    expect(getPinNames()).toEqual([]);
  });

  it('explains an empty map', async () => {
    await renderMap({savedPlaces: []});

    expect(
      screen.getByText('Places you save appear here as pins.'),
    ).toBeVisible();
  });

  it('filters by the selected chip', async () => {
    await renderMap();

    await pressControl('Visited');

    expect(getPinNames()).toEqual(['Kappeli, visited']);
  });

  it.each([
    [unsavedPlace, 'Ekberg, friend'],
    [visitedSave.place, 'Kappeli, friend'],
  ])(
    "shows only friends' pins with the Friends chip (%#)",
    async (place, expectedPin) => {
      const {server} = await renderMap();
      const friendPlace = {
        place,
        place_id: place.id,
        visited_count: 1,
        wishlist_count: 0,
        top_rating: createFriendRating(),
      };
      server.on('GET /friends/places', () => ({items: [friendPlace]}));

      await pressControl('Friends');
      await findPin(expectedPin);

      expect(getPinNames()).toEqual([expectedPin]);
    },
  );

  it('opens Place Detail from a pin', async () => {
    await renderMap();

    await pressControl('Savoy, wishlist');

    expect(screen.getByRole('heading', {name: 'Savoy'})).toBeVisible();
  });

  it('offers a choice between overlapping pins', async () => {
    await renderMap();

    await emitMapEvent('pinsPress', [
      wishlistSave.place.id,
      visitedSave.place.id,
    ]);
    await pressControl(/^Kappeli/);

    expect(screen.getByRole('heading', {name: 'Kappeli'})).toBeVisible();
  });
});

describe('camera', () => {
  it('starts on the user', async () => {
    await renderMap();

    expect(getMap().props.camera.center).toEqual(DEMO_POSITION);
  });

  it('stays where it is while the user moves', async () => {
    const {platform} = await renderMap();
    const {camera} = getMap().props;

    await act(async () => platform.location.moveTo(LISBON_CAMERA.center));

    expect(getMap().props.camera).toBe(camera);
  });

  it("recenters on the user's new position", async () => {
    const {platform} = await renderMap();
    await act(async () => platform.location.moveTo(LISBON_CAMERA.center));

    await pressControl('Center on my location');

    expect(getMap().props.camera.center).toEqual(LISBON_CAMERA.center);
  });
});

describe('with the location denied', () => {
  it('centers on the last city used', async () => {
    useUserPositionStore.setState({lastCity: LISBON});

    await renderMapWithoutLocation();

    expect(getMap().props.camera.center).toEqual(LISBON_CAMERA.center);
    expect(screen.getByText(/Showing Lisbon/)).toBeVisible();
  });

  it('centers on a saved place if no city was used', async () => {
    await renderMapWithoutLocation({savedPlaces: [wishlistSave]});

    const {lat, lng} = wishlistSave.place;
    expect(getMap().props.camera.center).toEqual({lat, lng});
  });

  it('links to Settings', async () => {
    const {platform} = await renderMapWithoutLocation();

    await pressControl('Settings');

    expect(platform.links.openSettings).toHaveBeenCalled();
  });
});

describe('Search this area', () => {
  it('requests a capped number of places around the visible center', async () => {
    const {server} = await renderMap();
    await emitMapEvent('cameraChange', LISBON_CAMERA);

    await pressControl('Search this area');

    expect(server.getRequests(NEARBY)[0].params).toMatchObject({
      ...LISBON_CAMERA.center,
      limit: 30,
    });
  });

  it('adds unsaved pins and keeps the status of saved ones', async () => {
    await renderMap();

    await pressControl('Search this area');
    await findPin('Ekberg, unsaved');

    expect(getPinNames()).toEqual([
      'Ekberg, unsaved',
      'Kappeli, visited',
      'Savoy, wishlist',
    ]);
  });

  it('lists the results', async () => {
    await renderMap();
    await pressControl('Search this area');

    await pressControl('3 places here');

    expect(screen.getByRole('button', {name: 'Save Ekberg'})).toBeVisible();
  });

  it('is offered again after the map moves', async () => {
    await renderMap();
    await pressControl('Search this area');
    await screen.findByText('3 places here');

    await emitMapEvent('cameraChange', LISBON_CAMERA);

    expect(screen.getByText('Search this area')).toBeVisible();
  });

  it('clears the results', async () => {
    await renderMap();
    await pressControl('Search this area');

    await pressControl('Clear these places');

    expect(getPinNames()).not.toContain('Ekberg, unsaved');
  });

  it('offers to add a place where nothing is listed', async () => {
    await renderMap({savedPlaces: [], places: []});
    await pressControl('Search this area');

    await pressControl('Add a place');

    expect(screen.getByRole('heading', {name: 'Add a place'})).toBeVisible();
  });

  it('can be retried after a connection failure', async () => {
    const {server} = await renderMap();
    server.interceptNext(NEARBY, () => 'disconnect');
    await pressControl('Search this area');

    await pressControl('Retry');

    expect(await findPin('Ekberg, unsaved')).toBeVisible();
  });
});

describe('offline', () => {
  it('says so once, with Retry', async () => {
    const {setOnline} = await renderMap();

    await setOnline(false);
    await emitMapEvent('loadError');

    expect(screen.getAllByText(/You’re offline/)).toHaveLength(1);
    expect(screen.getByRole('button', {name: 'Retry'})).toBeVisible();
  });

  it('replaces the banner about the location', async () => {
    const {setOnline} = await renderMapWithoutLocation();

    await setOnline(false);

    expect(screen.getByText('You’re offline')).toBeVisible();
    expect(screen.queryByText(/Location is off/)).toBeNull();
  });
});

describe('when tiles fail', () => {
  it('keeps the pins and says that the user is offline', async () => {
    await renderMap();

    await emitMapEvent('loadError');

    expect(screen.getByText('You’re offline')).toBeVisible();
    expect(getPinNames()).toHaveLength(2);
  });

  it('reloads the map where it was on Retry', async () => {
    await renderMap();
    await emitMapEvent('cameraChange', LISBON_CAMERA);
    await emitMapEvent('loadError');
    const failedMap = getMap();

    await pressControl('Retry');

    expect(getMap() === failedMap).toBe(false);
    expect(getMap().props.camera).toEqual(LISBON_CAMERA);
  });

  it('reloads the map on reconnection', async () => {
    const {setOnline} = await renderMap();
    await setOnline(false);
    await emitMapEvent('loadError');

    await setOnline(true);

    expect(screen.queryByText('You’re offline')).toBeNull();
  });
});
