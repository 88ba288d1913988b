import {useTranslation} from 'react-i18next';
import {useOpenPlace} from '../../hooks/useOpenPlace';
import {useSavedPlace} from '../../hooks/useSavedPlaces';
import type {Place, RatingScale} from '../../types/models';
import {SaveButton} from '../SavePlace/SaveButton';
import {IconButton, PlaceCard, RatingBadge} from '../shared';
import {SyncMarker} from '../Sync/SyncMarker';

interface FriendPlaceCardProps {
  place: Place;
  /** The friend's rating, shown in the scale that it was given in. */
  rating: number | null;
  scale: RatingScale | null;
  rank?: number | null;
  onSave: () => void;
}

/** A place that a friend has saved. Opens Place Detail. */
export function FriendPlaceCard({
  place,
  rating,
  scale,
  rank,
  onSave,
}: FriendPlaceCardProps) {
  const {t} = useTranslation();
  const openPlace = useOpenPlace();
  const isSaved = useSavedPlace(place.id) !== undefined;
  const isRated = rating !== null && scale !== null;

  // A rating leaves room for an icon only, and a rank for nothing.
  function renderAction() {
    if (rank !== undefined || (isRated && isSaved)) {
      return null;
    }
    return isRated ? (
      <IconButton
        icon="bookmark-plus-outline"
        label={t('savePlace.saveNamed', {name: place.name})}
        variant="plain"
        color="primary"
        onPress={onSave}
      />
    ) : (
      <SaveButton place={place} onPress={onSave} />
    );
  }

  return (
    <PlaceCard
      variant="compact"
      place={place}
      rank={rank}
      context={<SyncMarker entityId={place.id} />}
      trailing={isRated && <RatingBadge rating={rating} scale={scale} />}
      action={renderAction()}
      onPress={() => openPlace(place)}
    />
  );
}
