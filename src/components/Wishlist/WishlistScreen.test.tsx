import {screen} from '@testing-library/react-native';
import {enterText, getVisibleOrder, pressControl} from '../../../test/actions';
import {
  createPlace,
  createRatedPlace,
  createSavedPlace,
} from '../../../test/factories';
import {createFakePlatform} from '../../../test/fakes';
import {renderApp} from '../../../test/renderApp';
import {InMemoryServer} from '../../../test/server';

const NAMES = ['Amélie', 'Kappeli', 'Savoy'];
const FIND_LABEL = 'Find in your places and notes';
const savedPlaces = [
  createSavedPlace({
    place: createPlace({name: 'Amélie', lat: 61}),
    created_at: '2025-02-01T00:00:00+00:00',
  }),
  createSavedPlace({
    place: createPlace({name: 'Kappeli', lat: 60.17}),
    created_at: '2025-01-01T00:00:00+00:00',
    note: 'Salmon soup',
  }),
  createSavedPlace({
    place: createPlace({name: 'Savoy', lat: 62}),
    created_at: '2025-03-01T00:00:00+00:00',
  }),
];

async function chooseSortOrder(name) {
  await pressControl(/^Sort by/);
  await pressControl(name);
}

it('leads from the empty state to Search', async () => {
  await renderApp();
  await screen.findByText('Save your first place');
  await pressControl('Search');

  expect(await screen.findByPlaceholderText('Search places')).toBeVisible();
});

it('leaves out visited places', async () => {
  await renderApp({savedPlaces: [createRatedPlace('Savoy', 4)]});

  expect(await screen.findByText('You’ve tried them all')).toBeVisible();
});

it('lists the newest save first', async () => {
  await renderApp({savedPlaces});
  await screen.findByText('Savoy');

  expect(getVisibleOrder(NAMES)).toEqual(['Savoy', 'Amélie', 'Kappeli']);
});

it('sorts by name', async () => {
  await renderApp({savedPlaces});
  await chooseSortOrder('Name');

  expect(getVisibleOrder(NAMES)).toEqual(['Amélie', 'Kappeli', 'Savoy']);
});

it('sorts by distance', async () => {
  await renderApp({savedPlaces});
  await chooseSortOrder('Distance');

  expect(getVisibleOrder(NAMES)).toEqual(['Kappeli', 'Amélie', 'Savoy']);
});

it('links to Settings when sorting by distance without permission', async () => {
  const {location} = createFakePlatform();
  location.setDenied(true);
  const {platform} = await renderApp({savedPlaces, platform: {location}});
  await chooseSortOrder('Distance');
  await pressControl('Settings');

  expect(platform.links.openSettings).toHaveBeenCalled();
});

it('finds a place by its note', async () => {
  await renderApp({savedPlaces});
  await enterText(FIND_LABEL, 'salmon');

  expect(getVisibleOrder(NAMES)).toEqual(['Kappeli']);
});

it('carries unmatched text over to Search', async () => {
  await renderApp({savedPlaces});
  await enterText(FIND_LABEL, 'durian');
  await pressControl('Search all places instead');

  expect(
    await screen.findByPlaceholderText('Search places'),
  ).toHaveDisplayValue('durian');
});

it('shows a skeleton until the first response', async () => {
  const server = new InMemoryServer({savedPlaces});
  const releaseResponse = server.delayNextResponse('GET /saved-places');
  await renderApp({server});
  expect(await screen.findByLabelText('Loading')).toBeVisible();
  releaseResponse();

  expect(await screen.findByText('Savoy')).toBeVisible();
});

it('loads the places on Retry after a failure', async () => {
  const server = new InMemoryServer({savedPlaces});
  server.refuseNext('GET /saved-places', 400, 'bad_request', 'Try again.');
  await renderApp({server});
  await pressControl('Retry');

  expect(await screen.findByText('Savoy')).toBeVisible();
});
