import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Position} from '../../platform';
import type {SavedPlace} from '../../types/models';
import {formatDistance, getPlaceDistance} from '../../utils/distance';
import {FriendContextLine} from '../Friends/FriendContextLine';
import {AppText, joinDetails, PlaceCard} from '../shared';
import {SyncMarker} from '../Sync/SyncMarker';
import {OwnRating} from './OwnRating';
import {SavedPlaceContext} from './SavedPlaceContext';

interface SavedPlaceRowProps {
  savedPlace: SavedPlace;
  /** The user's position. The row shows the distance from it. */
  position?: Position | null;
  rank?: number | null;
}

/** One of the user's own places. Opens Place Detail. */
export const SavedPlaceRow = memo(function SavedPlaceRowContent({
  savedPlace,
  position = null,
  rank,
}: SavedPlaceRowProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {place, status, current_rating, rating_scale} = savedPlace;
  const distanceMeters = getPlaceDistance(place, position);
  const distance =
    distanceMeters === null ? null : formatDistance(distanceMeters);
  const isRated = current_rating !== null;
  const isDistanceTrailing = status === 'wishlist' && !isRated;
  // A non-breaking space keeps the number beside its unit when the line wraps.
  const inlineDistance = distance?.replace(' ', '\u00A0');
  const ownContext = <SavedPlaceContext savedPlace={savedPlace} />;

  return (
    <PlaceCard
      place={place}
      rank={rank}
      detail={joinDetails(
        place.city,
        isDistanceTrailing ? null : inlineDistance,
      )}
      context={
        <SyncMarker entityId={place.id}>
          {status === 'wishlist' ? (
            <FriendContextLine placeId={place.id}>
              {ownContext}
            </FriendContextLine>
          ) : (
            ownContext
          )}
        </SyncMarker>
      }
      trailing={
        isRated ? (
          <OwnRating rating={current_rating} scale={rating_scale} />
        ) : (
          <AppText variant="captionStrong" color="textSecondary">
            {isDistanceTrailing ? distance : t('savedPlaces.notRated')}
          </AppText>
        )
      }
      onPress={() => navigation.navigate('PlaceDetail', {placeId: place.id})}
    />
  );
});
