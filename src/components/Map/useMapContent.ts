import {useMemo} from 'react';
import {useFriendPlaces} from '../../hooks/useFriendActivity';
import {useNearbyPlaces} from '../../hooks/useNearbyPlaces';
import {useSavedPlaces} from '../../hooks/useSavedPlaces';
import type {MapPinKind} from '../../platform';
import type {AreaBounds} from '../../services/friendActivity';
import type {NearbyQuery} from '../../services/places';
import type {Place} from '../../types/models';
import {createPins} from '../../utils/mapPins';

export type MapLayer = Exclude<MapPinKind, 'unsaved'>;

export type MapContent = ReturnType<typeof useMapContent>;

const DEFAULT_LAYERS: MapLayer[] = ['wishlist', 'visited'];

/**
 * The places of `selectedLayers`, or the user's own if none is selected, and the results of
 * `areaQuery`. A place gets one pin: the user's own status, else a friend's, else unsaved.
 */
export function useMapContent(
  selectedLayers: MapLayer[],
  bounds: AreaBounds,
  areaQuery: NearbyQuery | null,
) {
  const layers = selectedLayers.length > 0 ? selectedLayers : DEFAULT_LAYERS;
  const hasFriendLayer = layers.includes('friend');
  const saves = useSavedPlaces();
  const friends = useFriendPlaces(hasFriendLayer ? bounds : null);
  const results = useNearbyPlaces(areaQuery);

  const {places, pins} = useMemo(() => {
    const placesById = new Map<string, Place>();
    const kindsById = new Map<string, MapPinKind>();
    results.data?.forEach(place => placesById.set(place.id, place));
    friends.data?.forEach(({place}) => {
      placesById.set(place.id, place);
      kindsById.set(place.id, 'friend');
    });
    saves.savedPlaces.forEach(({place, status}) => {
      if (layers.includes(status)) {
        placesById.set(place.id, place);
        kindsById.set(place.id, status);
      } else if (!kindsById.has(place.id)) {
        // A result that the user has saved must not look unsaved.
        kindsById.set(place.id, status);
      }
    });
    const visiblePlaces = [...placesById.values()];
    return {
      places: visiblePlaces,
      pins: createPins(visiblePlaces, ({id}) => kindsById.get(id) ?? 'unsaved'),
    };
  }, [friends.data, layers, results.data, saves.savedPlaces]);

  function refetch(): void {
    void saves.refresh();
    if (hasFriendLayer) {
      void friends.refetch();
    }
    if (areaQuery) {
      void results.refetch();
    }
  }

  return {
    places,
    pins,
    /** Undefined until `areaQuery` has an answer. */
    results: results.data,
    isSearching: results.isLoading,
    isLoading: saves.isLoading || friends.isFetching || results.isLoading,
    error: results.error ?? friends.error ?? saves.error,
    refetch,
  };
}
