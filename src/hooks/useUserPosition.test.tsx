import {act, renderHook} from '@testing-library/react-native';

import {DEMO_POSITION} from '../../dev/standIns/location';
import {createFakePlatform} from '../../test/fakes';
import {PlatformProvider} from '../context/PlatformProvider';
import {useUserPosition} from './useUserPosition';
import {useUserPositionStore} from './userPositionStore';

const TOKYO = {lat: 35.68, lng: 139.76};

async function renderUserPosition(
  platform = createFakePlatform(),
  options = {},
) {
  const hook = renderHook(() => useUserPosition(options), {
    wrapper: ({children}) => (
      <PlatformProvider platform={platform}>{children}</PlatformProvider>
    ),
  });
  await act(async () => {});
  return hook;
}

function createSpiedPlatform() {
  const platform = createFakePlatform();
  return {
    platform,
    request: jest.spyOn(platform.location, 'requestPermission'),
  };
}

test('follows the position as it moves', async () => {
  const platform = createFakePlatform();
  const {result} = await renderUserPosition(platform);

  act(() => platform.location.moveTo(TOKYO));

  expect(result.current).toEqual({position: TOKYO, status: 'located'});
});

test('keeps the last known position after a denial', async () => {
  const platform = createFakePlatform();
  const {result} = await renderUserPosition(platform);

  act(() => platform.location.setDenied(true));

  expect(result.current).toEqual({position: DEMO_POSITION, status: 'denied'});
});

test('restores the position stored by an earlier launch', async () => {
  const {storage} = useUserPositionStore.persist.getOptions();
  await storage?.setItem('userPosition', {
    state: {position: TOKYO},
    version: 0,
  });
  await useUserPositionStore.persist.rehydrate();
  const platform = createFakePlatform();
  platform.location.setDenied(true);

  const {result} = await renderUserPosition(platform);

  expect(result.current.position).toEqual(TOKYO);
});

test('does not prompt by default', async () => {
  const {platform, request} = createSpiedPlatform();

  await renderUserPosition(platform);

  expect(request).not.toHaveBeenCalled();
});

test('explains the first prompt', async () => {
  const {platform, request} = createSpiedPlatform();

  await renderUserPosition(platform, {prompt: true});

  expect(request).toHaveBeenCalledWith(
    expect.objectContaining({title: 'Find places near you'}),
  );
});

test('prompts once per launch', async () => {
  const {platform, request} = createSpiedPlatform();

  await renderUserPosition(platform, {prompt: true});
  await renderUserPosition(platform, {prompt: true});

  expect(request).toHaveBeenCalledTimes(1);
});

test('omits the explanation on a later launch', async () => {
  const {platform, request} = createSpiedPlatform();
  useUserPositionStore.setState({hasShownRationale: true});

  await renderUserPosition(platform, {prompt: true});

  expect(request).toHaveBeenCalledWith(undefined);
});
