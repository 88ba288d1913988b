import {skipToken, useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';

import type {Position} from '../platform';
import {fetchArea} from '../services/places';
import type {CityResponse} from '../types/api';
import {useApi} from './useAuth';
import {useUserPositionStore} from './userPositionStore';
import {useUserPosition, type UserPosition} from './useUserPosition';

export interface SearchArea {
  /** The chosen city, else the user's position, else the last city used. */
  origin: Position | null;
  /** True if `origin` is the user's position. */
  isNearUser: boolean;
  cityName: string | null;
  /** True once the server has reported that the dataset has no place around `origin`. */
  isUncovered: boolean;
  /** Null while the permission is denied, as the stored position may be old. */
  userPosition: Position | null;
  locationStatus: UserPosition['status'];
}

/** Rounds to about 100 m, so that a drifting fix does not repeat every request. */
function roundPosition({lat, lng}: Position): Position {
  return {lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3))};
}

/** Decides where Search and Map look, asks for the location, and records the last city used. */
export function useSearchArea(chosenCity: CityResponse | null): SearchArea {
  const api = useApi();
  const {position, status} = useUserPosition({prompt: true});
  const lastCity = useUserPositionStore(state => state.lastCity);

  const userPosition = status === 'denied' ? null : position;
  const fixedCity = chosenCity ?? (userPosition ? null : lastCity);
  const center = fixedCity ?? position;
  const origin = center && roundPosition(center);

  const {data: area} = useQuery({
    queryKey: ['area', origin],
    queryFn: origin ? () => fetchArea(api, origin) : skipToken,
  });

  const usedCity = chosenCity ?? (status === 'located' ? area?.city : null);
  useEffect(() => {
    if (usedCity) {
      useUserPositionStore.setState({lastCity: usedCity});
    }
  }, [usedCity]);

  return {
    origin,
    isNearUser: userPosition !== null && fixedCity === null,
    cityName: (fixedCity ?? area?.city)?.name ?? null,
    isUncovered: area?.has_places === false,
    userPosition,
    locationStatus: status,
  };
}
