import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {enterText, pressControl, renderPlaceDetail} from '../../test/actions';
import {
  createRatedPlace,
  createSavedPlace,
  createUser,
} from '../../test/factories';
import {renderApp} from '../../test/renderApp';
import {SIGN_IN_CODE} from '../../test/server';

const savedPlace = createSavedPlace();

function openWithLink(placeId) {
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValueOnce(`forkmark://places/${placeId}`);
}

it('stays inside the tab on Back', async () => {
  await renderPlaceDetail(createRatedPlace('Savoy', 4));
  await pressControl('Back');

  expect(screen.getByRole('tab', {name: 'Visited'})).toBeSelected();
});

it('keeps a tab’s open screen while another tab is used', async () => {
  await renderPlaceDetail(savedPlace);
  await pressControl('Profile', 'tab');
  await pressControl('Wishlist', 'tab');

  expect(screen.getByText('On your Wishlist')).toBeVisible();
});

it('returns to the Wishlist from a linked place', async () => {
  openWithLink(savedPlace.place.id);
  await renderApp({savedPlaces: [savedPlace]});
  await screen.findByText('On your Wishlist');
  await pressControl('Back');

  expect(screen.getByText('1 place to try')).toBeVisible();
});

it('explains a link to an unknown place', async () => {
  openWithLink(savedPlace.place.id);
  await renderApp();

  expect(await screen.findByText('This place isn’t available')).toBeVisible();
});

it('opens a link after a new user has signed in', async () => {
  openWithLink(savedPlace.place.id);
  await renderApp({
    savedPlaces: [savedPlace],
    user: createUser({handle: null}),
    isSignedIn: false,
  });
  await pressControl('Continue with e-mail');
  await enterText('E-mail', 'ann@example.com');
  await pressControl('Send code');
  await enterText('Six-digit code', SIGN_IN_CODE);
  await enterText('Handle', 'ann');
  await pressControl('Start saving places');

  expect(await screen.findByText('On your Wishlist')).toBeVisible();
});
