import BackgroundGeolocation, {
  AuthorizationStatus,
  PersistMode,
} from 'react-native-background-geolocation';

import {createNativeGeofencing} from './geofencing';

jest.mock('react-native-background-geolocation', () => ({
  ...jest.requireActual('@transistorsoft/background-geolocation-types'),
  __esModule: true,
  default: {
    addGeofence: jest.fn(),
    addGeofences: jest.fn(),
    getProviderState: jest.fn(),
    getState: jest.fn(),
    onGeofence: jest.fn(),
    ready: jest.fn(async () => ({})),
    registerHeadlessTask: jest.fn(),
    removeGeofences: jest.fn(),
    requestPermission: jest.fn(),
    setConfig: jest.fn(),
    startBackgroundTask: jest.fn(async () => 7),
    startGeofences: jest.fn(),
    stop: jest.fn(),
    stopBackgroundTask: jest.fn(),
  },
}));

const POSITION = {lat: 60, lng: 25};
const GEOFENCE = {id: 'p1', lat: 60.1, lng: 25.1, radiusMeters: 300};
const RATIONALE = {title: 'Title', message: 'Why', continueLabel: 'Continue'};
const ENTER_EVENT = {identifier: 'p1', action: 'ENTER'};
const BOUNDARY_EVENT = {
  identifier: 'boundary',
  action: 'EXIT',
  location: {coords: {latitude: 61, longitude: 26}},
};

async function emitGeofenceEvent(event, handler = jest.fn()) {
  createNativeGeofencing().setEventHandler(handler);
  await BackgroundGeolocation.onGeofence.mock.lastCall[0](event);
  return handler;
}

beforeEach(() => {
  jest.clearAllMocks();
  BackgroundGeolocation.getState.mockResolvedValue({enabled: false});
  BackgroundGeolocation.getProviderState.mockResolvedValue({
    status: AuthorizationStatus.WhenInUse,
  });
});

test('configures the library to neither upload nor store positions', async () => {
  await createNativeGeofencing().getPermission();

  const [config] = BackgroundGeolocation.ready.mock.lastCall;
  expect(config.http).toBeUndefined();
  expect(config.persistence.persistMode).toBe(PersistMode.None);
});

test('calls ready once', async () => {
  const geofencing = createNativeGeofencing();

  await Promise.all([geofencing.getPermission(), geofencing.stopMonitoring()]);

  expect(BackgroundGeolocation.ready).toHaveBeenCalledTimes(1);
});

test.each([
  ['Always', 'always'],
  ['WhenInUse', 'whenInUse'],
  ['NotDetermined', 'undetermined'],
  ['Denied', 'denied'],
  ['Restricted', 'denied'],
])('reports the status %s as %s', async (status, expected) => {
  BackgroundGeolocation.getProviderState.mockResolvedValue({
    status: AuthorizationStatus[status],
  });

  expect(await createNativeGeofencing().getPermission()).toBe(expected);
});

test('requests the location permission without the motion permission', async () => {
  await createNativeGeofencing().requestPermission(RATIONALE);

  expect(BackgroundGeolocation.requestPermission).toHaveBeenCalledWith(
    'location',
  );
});

test('resolves to the remaining permission when Always is denied', async () => {
  BackgroundGeolocation.requestPermission.mockRejectedValueOnce(
    AuthorizationStatus.Denied,
  );

  const permission =
    await createNativeGeofencing().requestPermission(RATIONALE);

  expect(permission).toBe('whenInUse');
});

test('monitors entry to each place and exit from the current area', async () => {
  await createNativeGeofencing().startMonitoring([GEOFENCE], POSITION);

  expect(BackgroundGeolocation.addGeofences.mock.lastCall[0]).toMatchObject([
    {identifier: 'p1', latitude: 60.1, radius: 300, notifyOnEntry: true},
    {identifier: 'boundary', latitude: 60, notifyOnExit: true},
  ]);
});

test.each([
  [false, 1],
  [true, 0],
])('with enabled=%s, starts the library %i times', async (enabled, count) => {
  BackgroundGeolocation.getState.mockResolvedValue({enabled});

  await createNativeGeofencing().startMonitoring([GEOFENCE], POSITION);

  expect(BackgroundGeolocation.startGeofences).toHaveBeenCalledTimes(count);
});

test('removes every geofence when it stops', async () => {
  await createNativeGeofencing().stopMonitoring();

  expect(BackgroundGeolocation.removeGeofences).toHaveBeenCalledWith();
  expect(BackgroundGeolocation.stop).toHaveBeenCalled();
});

test('reports entry to a place', async () => {
  const handler = await emitGeofenceEvent(ENTER_EVENT);

  expect(handler).toHaveBeenCalledWith({type: 'enter', geofenceId: 'p1'});
});

test('reports leaving the boundary as a move', async () => {
  const handler = await emitGeofenceEvent(BOUNDARY_EVENT);

  expect(handler).toHaveBeenCalledWith({
    type: 'move',
    position: {lat: 61, lng: 26},
  });
});

test('centres the boundary on the new position', async () => {
  await emitGeofenceEvent(BOUNDARY_EVENT);

  expect(BackgroundGeolocation.addGeofence).toHaveBeenCalledWith(
    expect.objectContaining({identifier: 'boundary', latitude: 61}),
  );
});

test('ends the background task when the handler fails', async () => {
  const handler = jest.fn().mockRejectedValue(new Error('Storage failed'));

  await expect(emitGeofenceEvent(ENTER_EVENT, handler)).rejects.toThrow();

  expect(BackgroundGeolocation.stopBackgroundTask).toHaveBeenCalledWith(7);
});

test("reports only geofence events from Android's headless task", async () => {
  const handler = jest.fn();
  createNativeGeofencing().setEventHandler(handler);
  const [task] = BackgroundGeolocation.registerHeadlessTask.mock.lastCall;

  await task({name: 'terminate', params: {}});
  await task({name: 'geofence', params: ENTER_EVENT});

  expect(handler.mock.calls).toEqual([[{type: 'enter', geofenceId: 'p1'}]]);
});
