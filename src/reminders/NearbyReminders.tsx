import {useEffect, useEffectEvent, useMemo} from 'react';

import {usePlatform} from '../context/PlatformProvider';
import {useSavedPlaces} from '../hooks/useSavedPlaces';
import {useUserPosition} from '../hooks/useUserPosition';
import {runDeviceTask} from './deviceTasks';
import {monitorGeofences, selectGeofences} from './nearby';

/** Synchronizes the geofences with the wishlist. Unmounting leaves them monitored. */
export function NearbyReminders({radiusMeters}: {radiusMeters: number}) {
  const platform = usePlatform();
  const {savedPlaces} = useSavedPlaces();
  const {position: lastPosition, status} = useUserPosition();
  // The stored position can be older than the one that a background move selected the places at.
  const position = status === 'locating' ? null : lastPosition;
  const geofences = useMemo(
    () => position && selectGeofences(savedPlaces, position, radiusMeters),
    [position, radiusMeters, savedPlaces],
  );

  const updateMonitoring = useEffectEvent(() => {
    if (geofences && position) {
      void runDeviceTask(() => monitorGeofences(platform, geofences, position));
    }
  });
  // A position change that selects the same places restarts nothing.
  const selectionKey = JSON.stringify(geofences);
  useEffect(() => updateMonitoring(), [selectionKey]);

  return null;
}
