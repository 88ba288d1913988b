import BackgroundGeolocation, {
  AuthorizationStatus,
  LogLevel,
  Permission,
  PersistMode,
  type Config,
  type Geofence as LibraryGeofence,
  type GeofenceEvent,
} from 'react-native-background-geolocation';

import type {Position} from '../common';
import type {
  Geofence,
  Geofencing,
  GeofencingEvent,
  GeofencingPermission,
} from '../geofencing';

/** An extra geofence around the device. Leaving it signals a move without tracking the position. */
const BOUNDARY_ID = 'boundary';
const BOUNDARY_RADIUS_METERS = 1000;

// There is no `http` section and nothing is persisted or logged, so positions stay on the device.
const LIBRARY_CONFIG: Config = {
  geolocation: {
    locationAuthorizationRequest: 'Always',
    disableLocationAuthorizationAlert: true,
    // Saving a place while standing beside it is not an arrival.
    geofenceInitialTriggerEntry: false,
    // High accuracy needs an Android foreground service.
    geofenceModeHighAccuracy: false,
  },
  activity: {disableMotionActivityUpdates: true},
  app: {stopOnTerminate: false, startOnBoot: true, enableHeadless: true},
  persistence: {persistMode: PersistMode.None},
  logger: {debug: false, logLevel: LogLevel.Off},
};

function toLibraryGeofence(geofence: Geofence): LibraryGeofence {
  return {
    identifier: geofence.id,
    latitude: geofence.lat,
    longitude: geofence.lng,
    radius: geofence.radiusMeters,
    notifyOnEntry: true,
    notifyOnExit: false,
  };
}

function createBoundary(position: Position): LibraryGeofence {
  return {
    identifier: BOUNDARY_ID,
    latitude: position.lat,
    longitude: position.lng,
    radius: BOUNDARY_RADIUS_METERS,
    notifyOnEntry: false,
    notifyOnExit: true,
  };
}

async function getPermission(): Promise<GeofencingPermission> {
  const {status} = await BackgroundGeolocation.getProviderState();
  switch (status) {
    case AuthorizationStatus.Always:
      return 'always';
    case AuthorizationStatus.WhenInUse:
      return 'whenInUse';
    case AuthorizationStatus.NotDetermined:
      return 'undetermined';
    default:
      return 'denied';
  }
}

export function createNativeGeofencing(): Geofencing {
  let readyState: Promise<unknown> | undefined;

  /** The library requires exactly one `ready` call per launch, before any other call. */
  function waitUntilReady(): Promise<unknown> {
    readyState ??= BackgroundGeolocation.ready(LIBRARY_CONFIG);
    return readyState;
  }

  return {
    async getPermission() {
      await waitUntilReady();
      return getPermission();
    },
    async requestPermission({title, message, continueLabel}) {
      await waitUntilReady();
      await BackgroundGeolocation.setConfig({
        app: {
          backgroundPermissionRationale: {
            title,
            message,
            positiveAction: continueLabel,
          },
        },
      });
      try {
        await BackgroundGeolocation.requestPermission(Permission.Location);
      } catch (rejection) {
        // A denial rejects with the numeric status.
        if (typeof rejection !== 'number') {
          throw rejection;
        }
      }
      return getPermission();
    },
    async startMonitoring(geofences, position) {
      await waitUntilReady();
      await BackgroundGeolocation.removeGeofences();
      await BackgroundGeolocation.addGeofences([
        ...geofences.map(toLibraryGeofence),
        createBoundary(position),
      ]);
      if (!(await BackgroundGeolocation.getState()).enabled) {
        await BackgroundGeolocation.startGeofences();
      }
    },
    async stopMonitoring() {
      await waitUntilReady();
      await BackgroundGeolocation.removeGeofences();
      await BackgroundGeolocation.stop();
    },
    setEventHandler(handler) {
      BackgroundGeolocation.onGeofence(async event => {
        // iOS suspends a backgrounded app within seconds unless a task is open.
        const taskId = await BackgroundGeolocation.startBackgroundTask();
        try {
          await dispatchEvent(event, handler);
        } finally {
          await BackgroundGeolocation.stopBackgroundTask(taskId);
        }
      });
      // Android delivers events here after the app has been closed.
      BackgroundGeolocation.registerHeadlessTask(async ({name, params}) => {
        if (name === 'geofence') {
          await dispatchEvent(params as GeofenceEvent, handler);
        }
      });
      // iOS relaunches a closed app for an event, and holds the event until `ready`.
      void waitUntilReady();
    },
  };
}

async function dispatchEvent(
  {identifier, action, location}: GeofenceEvent,
  handler: (event: GeofencingEvent) => Promise<void>,
): Promise<void> {
  if (identifier === BOUNDARY_ID) {
    const {latitude: lat, longitude: lng} = location.coords;
    await BackgroundGeolocation.addGeofence(createBoundary({lat, lng}));
    await handler({type: 'move', position: {lat, lng}});
  } else if (action === 'ENTER') {
    await handler({type: 'enter', geofenceId: identifier});
  }
}
