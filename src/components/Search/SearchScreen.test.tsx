import {screen, waitFor} from '@testing-library/react-native';
import {createLocationStandIn} from '../../../dev/standIns/location';
import {enterText, pressControl} from '../../../test/actions';
import {createPlace, createSavedPlace} from '../../../test/factories';
import {renderApp} from '../../../test/renderApp';
import {InMemoryServer} from '../../../test/server';
import {HELSINKI, LISBON} from '../../../test/server/placeRoutes';
import {clearUserPosition} from '../../hooks/userPositionStore';

const SEARCH = 'GET /places/search';
const ekberg = createPlace({name: 'Ekberg', lat: 60.18, lng: 24.9384});

async function openSearch() {
  await pressControl('Map', 'tab');
  await pressControl('Search places');
}

async function renderSearch(options = {places: [ekberg]}) {
  const app = await renderApp(options);
  await openSearch();
  return app;
}

const searchFor = text => enterText('Search places', text);

async function chooseLisbon(chipLabel) {
  await pressControl(chipLabel);
  await enterText('Search cities', 'lis');
  await pressControl(/Lisbon/);
}

function createDeniedLocation() {
  const location = createLocationStandIn();
  location.setDenied(true);
  return location;
}

function createUncoveredServer(places = []) {
  const server = new InMemoryServer({places});
  server.on('GET /places/area', () => ({city: HELSINKI, has_places: false}));
  return server;
}

beforeEach(clearUserPosition);

describe('before typing', () => {
  it('suggests nearby places with their distance', async () => {
    await renderSearch();

    expect(await screen.findByText(/^Cafe · (1.1 km|0.7 mi)/)).toBeVisible();
  });

  it('searches for a category from its chip', async () => {
    await renderSearch();

    await pressControl('Pizza');

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('Pizza');
  });

  it('says where nothing is listed, and offers to add a place', async () => {
    await renderSearch({server: createUncoveredServer()});

    expect(
      await screen.findByText('Nothing listed near Helsinki'),
    ).toBeVisible();
    expect(screen.getByRole('button', {name: 'Add a place'})).toBeVisible();
  });

  it('asks for a city when there is no position', async () => {
    await renderSearch({platform: {location: createDeniedLocation()}});

    expect(screen.getByRole('button', {name: 'Choose a city'})).toBeVisible();
  });
});

describe('results', () => {
  it('marks a saved place in place of its Save button', async () => {
    await renderSearch({savedPlaces: [createSavedPlace({place: ekberg})]});

    await searchFor('ekb');

    expect(await screen.findByText('Saved')).toBeVisible();
    expect(screen.queryByRole('button', {name: 'Save Ekberg'})).toBeNull();
  });

  it('offers to add the text as a place when nothing matches', async () => {
    await renderSearch();
    await searchFor('Blue Door');

    await pressControl('Add a place');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Blue Door');
  });

  it('warns above distant results where nothing is listed', async () => {
    await renderSearch({server: createUncoveredServer([ekberg])});

    await searchFor('ekb');

    expect(
      await screen.findByText('Nothing is listed in this area yet.'),
    ).toBeVisible();
  });

  it('links to the data credits', async () => {
    const {platform} = await renderSearch();

    await pressControl(/OpenStreetMap contributors/, 'link');
    await pressControl(/GeoNames/);

    expect(platform.links.openUrl).toHaveBeenCalledWith(
      'https://www.geonames.org/',
    );
  });
});

describe('Near…', () => {
  it('searches around the chosen city', async () => {
    const {server} = await renderSearch();
    await chooseLisbon('Near Helsinki');

    await searchFor('ekb');

    await waitFor(() => expect(server.getRequests(SEARCH)).toHaveLength(1));
    expect(server.getRequests(SEARCH)[0].params).toEqual({
      q: 'ekb',
      lat: LISBON.lat,
      lng: LISBON.lng,
    });
  });

  it("returns to the user's position", async () => {
    await renderSearch();
    await chooseLisbon('Near Helsinki');

    await pressControl('Near Lisbon');
    await pressControl('Near me');

    expect(await screen.findByText('Near Helsinki')).toBeVisible();
  });

  it('keeps the chosen city for the next search while the location is denied', async () => {
    await renderSearch({platform: {location: createDeniedLocation()}});
    await chooseLisbon('Choose a city');

    await pressControl('Back');
    await pressControl('Search places');

    expect(await screen.findByText('Near Lisbon')).toBeVisible();
  });

  it('says when no city matches', async () => {
    await renderSearch();
    await pressControl('Near Helsinki');

    await enterText('Search cities', 'xyz');

    expect(await screen.findByText(/No city starts with “xyz”/)).toBeVisible();
  });
});

describe('offline', () => {
  it('shows results after Retry', async () => {
    const {server} = await renderSearch();
    server.interceptNext(SEARCH, () => 'disconnect');
    await searchFor('ekb');
    await screen.findByRole('heading', {name: 'You’re offline'});

    await pressControl('Retry');

    expect(await screen.findByText('Ekberg')).toBeVisible();
  });

  it('shows one offline notice', async () => {
    const {setOnline} = await renderSearch();
    await setOnline(false);

    await searchFor('ekb');

    await screen.findByText(/^Search needs a connection/);
    expect(screen.getAllByText(/^You’re offline/)).toHaveLength(1);
  });

  it("finds the user's saved places", async () => {
    const {setOnline} = await renderSearch({
      savedPlaces: [createSavedPlace({place: ekberg})],
    });
    await setOnline(false);

    await searchFor('ekb');

    expect(await screen.findByText(/these are your own places/)).toBeVisible();
    expect(screen.getByText('Ekberg')).toBeVisible();
  });
});

describe('the city picker', () => {
  async function renderCityMatches(items) {
    const {server} = await renderSearch();
    server.on('GET /places/cities', () => ({items}));
    await pressControl('Near Helsinki');
    await enterText('Search cities', 'lis');
  }

  it('tells same-named cities apart by their region', async () => {
    await renderCityMatches([
      LISBON,
      {...LISBON, lat: 44, region: 'Maine, United States'},
    ]);

    expect(await screen.findByText('Portugal')).toBeVisible();
    expect(screen.getByText('Maine, United States')).toBeVisible();
  });

  it('adds the population where the region is the same too', async () => {
    await renderCityMatches([LISBON, {...LISBON, lat: 41, population: 900}]);

    expect(await screen.findByText('Portugal · Population 900')).toBeVisible();
  });
});
