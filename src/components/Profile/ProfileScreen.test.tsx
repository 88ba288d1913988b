import {fireEvent, screen} from '@testing-library/react-native';
import {enterText, getVisibleOrder, pressControl} from '../../../test/actions';
import {createRatedPlace, createSavedPlace} from '../../../test/factories';
import {renderApp} from '../../../test/renderApp';
import {InMemoryServer} from '../../../test/server';

const NAMES = ['Amélie', 'Kappeli', 'Savoy', 'Vltava'];

async function renderProfile() {
  const ratedPlaces = NAMES.map((name, index) =>
    createRatedPlace(name, index + 1),
  );
  await renderApp({savedPlaces: [createSavedPlace(), ...ratedPlaces]});
  await pressControl('Profile', 'tab');
}

it('counts the places of each status', async () => {
  await renderProfile();

  expect(await screen.findByLabelText('1 Wishlist')).toBeVisible();
  expect(screen.getByLabelText('4 Visited')).toBeVisible();
});

it('shows the three best-rated places', async () => {
  await renderProfile();

  expect(getVisibleOrder(NAMES)).toEqual(['Vltava', 'Savoy', 'Kappeli']);
});

it('loads the top places on Retry after a failure', async () => {
  const server = new InMemoryServer({
    savedPlaces: [createRatedPlace('Savoy', 5)],
  });
  server.refuseNext('GET /saved-places', 503, 'unavailable', 'Try later.');
  await renderApp({server});
  await pressControl('Profile', 'tab');

  await pressControl('Retry');

  expect(await screen.findByText('Savoy')).toBeVisible();
});

it('shows no usage while the saved places are unknown', async () => {
  const server = new InMemoryServer({savedPlaces: [createSavedPlace()]});
  server.refuseNext('GET /saved-places', 503, 'unavailable', 'Try later.');
  await renderApp({server});

  await pressControl('Profile', 'tab');

  expect(await screen.findByText('Up to 50 free places')).toBeVisible();
});

it('marks a name that was changed offline as waiting', async () => {
  const {setOnline} = await renderApp();
  await setOnline(false);
  await pressControl('Profile', 'tab');
  fireEvent.press(screen.getByHintText('Edit name'));
  await enterText('Name', 'Alex M');

  await pressControl('Save');

  expect(await screen.findByText('Waiting to sync')).toBeVisible();
});

it('opens Ranked from the top places', async () => {
  await renderProfile();
  await pressControl('See ranked');

  expect(await screen.findByRole('radio', {name: 'Ranked'})).toBeChecked();
});

it('returns to the welcome screen on Sign out', async () => {
  await renderProfile();
  await pressControl('Settings');
  await pressControl('Sign out');

  expect(await screen.findByText('Continue with e-mail')).toBeVisible();
});
