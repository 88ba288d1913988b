import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import {Alert, AppState, PermissionsAndroid, Platform} from 'react-native';

import type {PermissionRationale} from '../common';
import {createEmitter} from '../emitter';
import type {LocationProvider, PositionUpdate} from '../location';

const WATCH_OPTIONS = {
  distanceFilter: 50,
  maximumAge: 60_000,
  timeout: 15_000,
};

// The user may grant the approximate position only, which is enough for search and the map.
function hasAndroidPermission(): Promise<boolean> {
  return PermissionsAndroid.check('android.permission.ACCESS_COARSE_LOCATION');
}

function showRationale(rationale: PermissionRationale): Promise<void> {
  return new Promise(resolve => {
    Alert.alert(rationale.title, rationale.message, [
      {text: rationale.continueLabel, onPress: () => resolve()},
    ]);
  });
}

async function requestAndroidPermission(
  rationale?: PermissionRationale,
): Promise<void> {
  if (await hasAndroidPermission()) {
    return;
  }
  if (rationale) {
    await showRationale(rationale);
  }
  await PermissionsAndroid.requestMultiple([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
  ]);
}

/** All listeners share one native watch, because the library's watch ids collide. */
export function createNativeLocation(): LocationProvider {
  const updates = createEmitter<PositionUpdate>();
  let listenerCount = 0;
  let watchId: number | null = null;

  function reportPosition({coords}: GeolocationResponse): void {
    const position = {lat: coords.latitude, lng: coords.longitude};
    updates.emit({status: 'located', position});
  }

  function reportError(error: GeolocationError): void {
    const isDenied = error.code === error.PERMISSION_DENIED;
    updates.emit({status: isDenied ? 'denied' : 'unavailable'});
  }

  function stopWatch(): void {
    if (watchId !== null) {
      Geolocation.clearWatch(watchId);
      watchId = null;
    }
  }

  async function restartWatch(): Promise<void> {
    // Without the permission, Android reports "unavailable" instead of "denied".
    const isDenied =
      Platform.OS === 'android' && !(await hasAndroidPermission());
    stopWatch();
    if (isDenied) {
      updates.emit({status: 'denied'});
    } else if (listenerCount > 0 && AppState.currentState !== 'background') {
      // A watch alone reports neither a cached position nor an earlier denial.
      Geolocation.getCurrentPosition(
        reportPosition,
        reportError,
        WATCH_OPTIONS,
      );
      watchId = Geolocation.watchPosition(
        reportPosition,
        reportError,
        WATCH_OPTIONS,
      );
    }
  }

  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
  // Stops the watch in the background, and applies a permission that was changed in Settings.
  AppState.addEventListener('change', restartWatch);

  return {
    async requestPermission(rationale) {
      if (Platform.OS === 'android') {
        await requestAndroidPermission(rationale);
        await restartWatch();
      } else {
        // Not awaited: iOS calls neither callback when the user has answered before.
        Geolocation.requestAuthorization(undefined, reportError);
      }
    },
    watchPosition(listener) {
      const unsubscribe = updates.subscribe(listener);
      listenerCount += 1;
      void restartWatch();
      return () => {
        unsubscribe();
        listenerCount -= 1;
        if (listenerCount === 0) {
          stopWatch();
        }
      };
    },
  };
}
