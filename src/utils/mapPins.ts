import type {MapPin, MapPinKind, Position} from '../platform';
import type {Place} from '../types/models';

/** Returns null for a place that its creator added without a position. */
export function getPlacePosition({
  lat,
  lng,
}: Pick<Place, 'lat' | 'lng'>): Position | null {
  return lat === null || lng === null ? null : {lat, lng};
}

/** Returns a pin for each of `places` that has a position. */
export function createPins(
  places: readonly Place[],
  getKind: (place: Place) => MapPinKind,
): MapPin[] {
  return places.flatMap(place => {
    const {id, name, category} = place;
    const position = getPlacePosition(place);
    return position
      ? [{id, name, category, position, kind: getKind(place)}]
      : [];
  });
}
