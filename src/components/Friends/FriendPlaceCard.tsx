import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSavedPlace} from '../../hooks/useSavedPlaces';
import type {Place, RatingScale} from '../../types/models';
import {SaveButton} from '../SavePlace/SaveButton';
import {IconButton, PlaceCard, RatingBadge, Stars} from '../shared';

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
  const navigation = useNavigation();
  const isSaved = useSavedPlace(place.id) !== undefined;
  const hasScore = rating !== null && scale === 'ten';
  const hasStars = rating !== null && scale === 'five';
  // A score or a rank leaves room for an icon only.
  const isCrowded = hasScore || rank !== undefined;
  const saveIcon = !isSaved && (
    <IconButton
      icon="bookmark-plus-outline"
      label={t('savePlace.saveNamed', {name: place.name})}
      variant="plain"
      color="primary"
      onPress={onSave}
    />
  );

  return (
    <PlaceCard
      variant="compact"
      place={place}
      rank={rank}
      context={
        hasStars && (
          <View style={styles.stars}>
            <Stars rating={rating} />
          </View>
        )
      }
      trailing={hasScore && <RatingBadge rating={rating} scale={scale} />}
      action={
        isCrowded ? saveIcon : <SaveButton place={place} onPress={onSave} />
      }
      onPress={() => navigation.navigate('PlaceDetail', {placeId: place.id})}
    />
  );
}

const styles = StyleSheet.create({stars: {alignSelf: 'flex-start'}});
