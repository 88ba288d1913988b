import {useNavigation} from '@react-navigation/native';
import type {Position} from '../../platform';
import type {Place} from '../../types/models';
import {formatDistance, getPlaceDistance} from '../../utils/distance';
import {FriendContextLine} from '../Friends/FriendContextLine';
import {SaveButton} from '../SavePlace/SaveButton';
import {joinDetails, PlaceCard} from '../shared';

// Beyond this distance the city identifies a place better than its street does.
const SAME_CITY_RADIUS_METERS = 15_000;

interface SearchResultRowProps {
  place: Place;
  position: Position | null;
}

export function SearchResultRow({place, position}: SearchResultRowProps) {
  const navigation = useNavigation();
  const distanceMeters = getPlaceDistance(place, position);
  const isNearby =
    distanceMeters !== null && distanceMeters < SAME_CITY_RADIUS_METERS;

  return (
    <PlaceCard
      variant="row"
      place={place}
      detail={joinDetails(
        distanceMeters === null ? null : formatDistance(distanceMeters),
        isNearby ? null : place.city,
        place.address,
      )}
      context={<FriendContextLine placeId={place.id} />}
      action={<SaveButton place={place} />}
      onPress={() => navigation.navigate('PlaceDetail', {placeId: place.id})}
    />
  );
}
