import {useEffect, useEffectEvent, useState} from 'react';
import {useSavedPlaces} from '../../hooks/useSavedPlaces';
import type {SearchArea} from '../../hooks/useSearchArea';
import type {MapCamera} from '../../platform';
import type {SavedPlace} from '../../types/models';
import {getPlacePosition} from '../../utils/mapPins';
import {STREET_ZOOM, WORLD_CAMERA} from '../../utils/mapProjection';

const CITY_ZOOM = 13;

interface HomeView {
  camera: MapCamera;
  /** The map moves to `camera` when this changes. The user's later moves do not change it. */
  key: string;
}

function getHomeView(area: SearchArea, savedPlaces: SavedPlace[]): HomeView {
  const {userPosition, origin, locationStatus} = area;
  if (userPosition) {
    return {
      camera: {center: userPosition, zoom: STREET_ZOOM},
      key: locationStatus === 'locating' ? 'storedPosition' : 'position',
    };
  }
  if (origin) {
    return {
      camera: {center: origin, zoom: CITY_ZOOM},
      key: `city ${origin.lat} ${origin.lng}`,
    };
  }
  const newestSave = savedPlaces
    .filter(({place}) => getPlacePosition(place))
    .sort((a, b) => Date.parse(b.created_at) - Date.parse(a.created_at))
    .at(0);
  const center = newestSave && getPlacePosition(newestSave.place);
  return center
    ? {camera: {center, zoom: CITY_ZOOM}, key: 'newestSave'}
    : {camera: WORLD_CAMERA, key: 'world'};
}

/** Starts on the user, else on the last city used, else on the newest save. */
export function useMapCamera(area: SearchArea) {
  const home = getHomeView(area, useSavedPlaces().savedPlaces);
  const [targetCamera, setTargetCamera] = useState(home.camera);
  const [visibleCamera, setVisibleCamera] = useState(home.camera);

  function moveCamera(camera: MapCamera): void {
    setTargetCamera({...camera});
    setVisibleCamera(camera);
  }

  const recenter = () => moveCamera(home.camera);
  const followHome = useEffectEvent(recenter);
  useEffect(() => followHome(), [home.key]);

  return {targetCamera, visibleCamera, setVisibleCamera, moveCamera, recenter};
}
