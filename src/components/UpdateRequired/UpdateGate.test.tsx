import {screen, userEvent} from '@testing-library/react-native';

import {reopenApp} from '../../../test/device';
import {renderApp} from '../../../test/renderApp';
import {InMemoryServer} from '../../../test/server';

const TITLE = 'Time for an update';

function renderVersion(appVersion, minSupportedVersion) {
  const server = new InMemoryServer();
  server.minSupportedVersion = minSupportedVersion;
  return renderApp({server, platform: {appVersion}});
}

test('an unsupported version shows no other screen', async () => {
  await renderVersion('1.9.0', '1.10.0');

  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).not.toBeOnTheScreen();
});

test.each(['1.9.0', '1.10.0'])(
  'version %s opens when the minimum is 1.9.0',
  async appVersion => {
    await renderVersion(appVersion, '1.9.0');

    expect(await screen.findByText('Save your first place')).toBeOnTheScreen();
  },
);

test('Update opens the store', async () => {
  const {platform} = await renderVersion('1.0.0', '2.0.0');

  await userEvent.press(await screen.findByRole('button', {name: 'Update'}));

  expect(platform.links.openStorePage).toHaveBeenCalledTimes(1);
});

test('a store that does not open is explained', async () => {
  const {platform} = await renderVersion('1.0.0', '2.0.0');
  platform.links.openStorePage.mockRejectedValue(new Error('No handler'));

  await userEvent.press(await screen.findByRole('button', {name: 'Update'}));

  expect(await screen.findByText(/store didn’t open/)).toBeOnTheScreen();
});

test('an offline start blocks on the last version received', async () => {
  const {setOnline, restartApp} = await renderVersion('1.0.0', '2.0.0');
  await setOnline(false);

  await restartApp();

  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});

test('Retry checks the version again', async () => {
  const {server, restartApp} = await renderVersion('1.0.0', '2.0.0');
  server.isReachable = false;
  await restartApp();
  const retryButton = await screen.findByRole('button', {name: 'Retry'});
  server.isReachable = true;
  server.minSupportedVersion = '1.0.0';

  await userEvent.press(retryButton);

  expect(await screen.findByText('Save your first place')).toBeOnTheScreen();
});

test('the version is checked whenever the app is reopened', async () => {
  const {server} = await renderVersion('1.0.0', '1.0.0');
  await screen.findByText('Save your first place');
  server.minSupportedVersion = '2.0.0';

  await reopenApp();

  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
});

test('the app opens if it has never received a version', async () => {
  const server = new InMemoryServer();
  server.interceptNext('GET /config', () => 'disconnect');

  await renderApp({server});

  expect(await screen.findByText('Save your first place')).toBeOnTheScreen();
});
