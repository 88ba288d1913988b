import {useEffect, useEffectEvent, useState} from 'react';
import {useSavedPlaces} from '../../hooks/useSavedPlaces';
import type {SearchArea} from '../../hooks/useSearchArea';
import type {MapCamera} from '../../platform';
import type {SavedPlace} from '../../types/models';
import {getPlacePosition} from '../../utils/mapPins';
import {STREET_ZOOM, WORLD_CAMERA} from '../../utils/mapProjection';

const CITY_ZOOM = 13;

interface DefaultView {
  camera: MapCamera;
  /** The map moves to `camera` when this changes. The user's later moves do not change it. */
  key: string;
}

function getDefaultView(
  area: SearchArea,
  savedPlaces: SavedPlace[],
): DefaultView {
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
  const defaultView = getDefaultView(area, useSavedPlaces().savedPlaces);
  const [targetCamera, setTargetCamera] = useState(defaultView.camera);
  const [visibleCamera, setVisibleCamera] = useState(defaultView.camera);

  function moveCamera(camera: MapCamera): void {
    setTargetCamera({...camera});
    setVisibleCamera(camera);
  }

  const recenter = () => moveCamera(defaultView.camera);
  const applyDefaultView = useEffectEvent(recenter);
  useEffect(() => applyDefaultView(), [defaultView.key]);

  return {targetCamera, visibleCamera, setVisibleCamera, moveCamera, recenter};
}
