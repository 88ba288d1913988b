import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {DEMO_POSITION} from '../../../dev/standIns/location';
import {
  enterText,
  pressControl,
  renderPlaceDetail,
} from '../../../test/actions';
import {createPlace, createSavedPlace} from '../../../test/factories';
import {createList} from '../../../test/listFactories';
import {renderApp} from '../../../test/renderApp';
import {renderListDetail} from '../../../test/renderLists';

const CREATE = 'POST /places';
const UPDATE = 'PATCH /places/{place_id}';

async function searchForBlueDoor() {
  await pressControl('Search');
  await enterText('Search places', 'Blue Door');
}

async function renderAddSheet({isOnline = true} = {}) {
  const app = await renderApp();
  await app.setOnline(isOnline);
  await searchForBlueDoor();
  await screen.findByText(
    isOnline ? /Nothing matches/ : /Search needs a connection/,
  );
  await pressControl('Add a place');
  return app;
}

async function renderEditSheet() {
  const place = createPlace({name: 'Blue Door', provider_id: 'user:1'});
  const app = await renderPlaceDetail(createSavedPlace({place}));
  await pressControl('Edit place details');
  return app;
}

const getBody = (server, route) => server.getRequests(route)[0].body;

describe('adding', () => {
  it('sends the entered fields, with no position', async () => {
    const {server} = await renderAddSheet();
    await pressControl('More');
    await pressControl('Ramen');
    await enterText('Address (optional)', ' Main Street 1 ');

    await pressControl('Add place');

    expect(getBody(server, CREATE)).toMatchObject({
      name: 'Blue Door',
      category: 'ramen',
      address: 'Main Street 1',
      lat: null,
      lng: null,
    });
  });

  it.each([
    ['blank', ' ', 'Give the place a name.'],
    ['too long', 'x'.repeat(201), 'Keep it to 200 characters or fewer.'],
  ])('refuses a name that is %s', async (_, name, expectedError) => {
    const {server} = await renderAddSheet();
    await enterText('Name', name);

    await pressControl('Add place');

    expect(screen.getByText(expectedError)).toBeVisible();
    expect(server.getRequests(CREATE)).toEqual([]);
  });

  it("takes the user's position", async () => {
    const {server} = await renderAddSheet();

    await pressControl('Where I am now');
    await pressControl('Add place');

    expect(getBody(server, CREATE)).toMatchObject(DEMO_POSITION);
  });

  it('does not take a stored position once the location is denied', async () => {
    const {platform} = await renderAddSheet();
    await act(async () => platform.location.setDenied(true));

    await pressControl('Where I am now');

    expect(screen.getByText(/Your location isn’t available/)).toBeVisible();
    expect(screen.queryByTestId('map')).toBeNull();
  });

  it('takes the center of the map', async () => {
    const {server} = await renderAddSheet();
    const center = {lat: 60.2, lng: 24.9};
    await pressControl('Choose on map');
    fireEvent(screen.getByTestId('map'), 'cameraChange', {center, zoom: 16});

    await pressControl('Use this spot');
    await pressControl('Add place');

    expect(getBody(server, CREATE)).toMatchObject(center);
  });

  it('asks before it discards typed text', async () => {
    await renderAddSheet();
    await enterText('Address (optional)', 'Main Street 1');

    await pressControl('Close');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });

  it('shows the place in the search that missed it', async () => {
    await renderAddSheet();
    await pressControl('Add place');

    await pressControl('Close');

    expect(
      await screen.findByRole('button', {name: 'Save Blue Door'}),
    ).toBeVisible();
  });
});

describe('adding offline', () => {
  it('sends the place and its save after reconnecting', async () => {
    const {server, setOnline} = await renderAddSheet({isOnline: false});
    await pressControl('Add place');
    await pressControl('Save');

    await setOnline(true);

    await waitFor(() =>
      expect([...server.savedPlaces.values()]).toMatchObject([
        {place: {name: 'Blue Door'}},
      ]),
    );
  });

  it('finds and opens the unsaved place after a restart', async () => {
    const {restartApp} = await renderAddSheet({isOnline: false});
    await pressControl('Add place');
    await restartApp();

    await searchForBlueDoor();
    await pressControl('Blue Door');

    expect(screen.getByRole('heading', {name: 'Blue Door'})).toBeVisible();
  });
});

describe('editing', () => {
  it('sends only the changed field', async () => {
    const {server} = await renderEditSheet();
    await enterText('Name', 'Red Door');

    await pressControl('Save changes');

    expect(getBody(server, UPDATE)).toEqual({
      name: 'Red Door',
      updated_at: expect.any(String),
    });
  });

  it('removes both coordinates together', async () => {
    const {server} = await renderEditSheet();
    await pressControl('Remove');

    await pressControl('Save changes');

    expect(getBody(server, UPDATE)).toMatchObject({lat: null, lng: null});
  });

  it('renames the saved place at once while offline', async () => {
    const {setOnline} = await renderEditSheet();
    await setOnline(false);
    await enterText('Name', 'Red Door');

    await pressControl('Save changes');
    await pressControl('Back');

    expect(screen.getByText('Red Door')).toBeVisible();
  });

  it('renames the place in a list at once while offline', async () => {
    const place = createPlace({name: 'Blue Door', provider_id: 'user:1'});
    const list = createList({items: [{place, added_by: null}]});
    const {setOnline} = await renderListDetail(list, {places: [place]});
    await setOnline(false);
    await pressControl('Blue Door');
    await pressControl('Edit place details');
    await enterText('Name', 'Red Door');

    await pressControl('Save changes');
    await pressControl('Back');

    expect(screen.getByText('Red Door')).toBeVisible();
  });

  it('is not offered for a place that the user did not add', async () => {
    const place = createPlace();

    await renderPlaceDetail(createSavedPlace({place}));

    expect(screen.queryByText('Edit place details')).toBeNull();
  });
});
