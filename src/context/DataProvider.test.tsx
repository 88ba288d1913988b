import NetInfo from '@react-native-community/netinfo';
import {screen} from '@testing-library/react-native';
import {enterText, pressControl, renderPlaceDetail} from '../../test/actions';
import {reopenApp} from '../../test/device';
import {createSavedPlace} from '../../test/factories';
import {renderApp} from '../../test/renderApp';

it('turns off NetInfo’s requests to a third party', async () => {
  await renderApp();

  const [{reachabilityShouldRun}] = jest.mocked(NetInfo.configure).mock
    .lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

it.each([
  ['sends the stored ETag in the same version', '1.0.0', true],
  ['sends no stored ETag after an app update', '1.1.0', false],
])('%s', async (_, appVersion, hasEtag) => {
  const {server, platform, restartApp} = await renderApp({
    platform: {appVersion: '1.0.0'},
  });
  const requestCount = server.getRequests('GET /saved-places').length;
  platform.appVersion = appVersion;

  await restartApp();

  const {headers} = server.getRequests('GET /saved-places')[requestCount];
  expect(Boolean(headers['if-none-match'])).toBe(hasEtag);
});

it('closes an open dialog when an update is required', async () => {
  const {server} = await renderPlaceDetail(createSavedPlace());
  await pressControl('Log visit');
  await enterText('Note', 'Soup');
  await pressControl('Close');
  server.minSupportedVersion = '9.0.0';

  await reopenApp();

  await screen.findByText('Time for an update');
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});
