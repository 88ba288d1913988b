import Geolocation from '@react-native-community/geolocation';
import {Alert, AppState, PermissionsAndroid, Platform} from 'react-native';

import {createNativeLocation} from './location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));

const RATIONALE = {title: 'Title', message: 'Why', continueLabel: 'Continue'};

function changeAppState(state) {
  AppState.currentState = state;
  return AppState.addEventListener.mock.lastCall[1](state);
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
});

describe('on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  test('configures the library to never prompt by itself or ask for Always', () => {
    createNativeLocation();

    expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith(
      expect.objectContaining({
        skipPermissionRequests: true,
        authorizationLevel: 'whenInUse',
      }),
    );
  });

  test('requests authorization without waiting for a callback', async () => {
    await createNativeLocation().requestPermission(RATIONALE);

    expect(Geolocation.requestAuthorization).toHaveBeenCalledTimes(1);
  });

  test('reports a watched position', () => {
    const listener = jest.fn();
    createNativeLocation().watchPosition(listener);

    Geolocation.watchPosition.mock.lastCall[0]({
      coords: {latitude: 60, longitude: 25},
    });

    expect(listener).toHaveBeenCalledWith({
      status: 'located',
      position: {lat: 60, lng: 25},
    });
  });

  test.each([
    [1, 'denied'],
    [2, 'unavailable'],
    [3, 'unavailable'],
  ])('reports error code %i as %s', (code, status) => {
    const listener = jest.fn();
    createNativeLocation().watchPosition(listener);

    Geolocation.getCurrentPosition.mock.lastCall[1]({
      code,
      PERMISSION_DENIED: 1,
    });

    expect(listener).toHaveBeenCalledWith({status});
  });

  test('keeps the watch while another listener remains', () => {
    const location = createNativeLocation();
    location.watchPosition(jest.fn());
    const unsubscribe = location.watchPosition(jest.fn());
    Geolocation.clearWatch.mockClear();

    unsubscribe();

    expect(Geolocation.clearWatch).not.toHaveBeenCalled();
  });

  test('clears the watch when the last listener leaves', () => {
    const unsubscribe = createNativeLocation().watchPosition(jest.fn());

    unsubscribe();

    expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
  });

  test('does not watch in the background', async () => {
    createNativeLocation().watchPosition(jest.fn());

    await changeAppState('background');

    expect(Geolocation.clearWatch).toHaveBeenCalledTimes(1);
    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
    jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
    jest
      .spyOn(Alert, 'alert')
      .mockImplementation((_title, _message, [button]) => button.onPress());
  });

  test('shows the rationale with the request', async () => {
    await createNativeLocation().requestPermission(RATIONALE);

    expect(Alert.alert).toHaveBeenCalledWith('Title', 'Why', expect.anything());
  });

  test('requests the approximate and precise permissions together', async () => {
    await createNativeLocation().requestPermission();

    expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
    ]);
  });

  test('shows no rationale when the permission is granted', async () => {
    PermissionsAndroid.check.mockResolvedValue(true);

    await createNativeLocation().requestPermission(RATIONALE);

    expect(Alert.alert).not.toHaveBeenCalled();
  });

  test('reports a missing permission as denied', async () => {
    const update = await new Promise(createNativeLocation().watchPosition);

    expect(update).toEqual({status: 'denied'});
  });

  test('starts watching after a grant in Settings', async () => {
    await new Promise(createNativeLocation().watchPosition);
    PermissionsAndroid.check.mockResolvedValue(true);

    await changeAppState('active');

    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
  });
});
