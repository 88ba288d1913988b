import {screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {pressControl, renderPlaceDetail} from '../../../test/actions';
import {createPlace, createSavedPlace} from '../../../test/factories';

async function renderPlace(fields = {}) {
  const place = createPlace({name: 'Savoy', lat: 60.1, lng: 24.9, ...fields});
  const {platform} = await renderPlaceDetail(createSavedPlace({place}));
  return platform.links;
}

afterEach(() => jest.restoreAllMocks());

it('shows the place on a fixed mini-map', async () => {
  await renderPlace();

  expect(screen.getByTestId('map').props).toMatchObject({
    isInteractive: false,
    camera: {center: {lat: 60.1, lng: 24.9}},
    pins: [{name: 'Savoy', kind: 'wishlist'}],
  });
});

it('has no map or Directions for a place without a position', async () => {
  await renderPlace({lat: null, lng: null});

  expect(screen.getByText('Not on the map')).toBeVisible();
  expect(screen.queryByTestId('map')).toBeNull();
  expect(screen.queryByText('Directions')).toBeNull();
});

it.each([
  ['ios', 'Apple Maps', 'maps://?daddr=60.100000,24.900000'],
  [
    'android',
    'Another maps app',
    'geo:60.100000,24.900000?q=60.100000,24.900000(Savoy)',
  ],
])('on %s, opens directions in %s', async (os, appName, expectedUrl) => {
  const links = await renderPlace();
  jest.replaceProperty(Platform, 'OS', os);

  await pressControl('Directions');
  await pressControl(appName);

  expect(links.openUrl).toHaveBeenCalledWith(expectedUrl);
});

it('offers only the maps apps that are installed', async () => {
  const links = await renderPlace();
  links.canOpenUrl.mockImplementation(async url => url.startsWith('waze:'));

  await pressControl('Directions');

  expect(screen.getByText('Waze')).toBeVisible();
  expect(screen.queryByText('Citymapper')).toBeNull();
});

it("opens Google's web directions when no maps app is installed", async () => {
  const links = await renderPlace();
  links.canOpenUrl.mockResolvedValue(false);

  await pressControl('Directions');

  expect(links.openUrl).toHaveBeenCalledWith(
    expect.stringMatching(/^https:.*destination=60.100000,24.900000$/),
  );
});

it.each([
  ['Website', {website: 'https://example.com'}, 'https://example.com'],
  ['Call', {phone: '+358 9 1234'}, 'tel:+35891234'],
])('%s opens its target', async (label, fields, expectedUrl) => {
  const links = await renderPlace(fields);

  await pressControl(label);

  expect(links.openUrl).toHaveBeenCalledWith(expectedUrl);
});

it('hides a website that is not http(s)', async () => {
  await renderPlace({website: 'forkmark://profile'});

  expect(screen.queryByText('Website')).toBeNull();
});

it('says when no app can open a link', async () => {
  const links = await renderPlace({phone: '112'});
  links.openUrl.mockRejectedValue(new Error('No handler.'));

  await pressControl('Call');

  expect(screen.getByText('No app on this phone can open that.')).toBeVisible();
});
