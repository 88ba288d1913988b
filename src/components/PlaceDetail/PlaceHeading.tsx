import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCurrentUser} from '../../hooks/useAuth';
import {spacing} from '../../theme';
import type {Place, SavedPlace} from '../../types/models';
import {getTierScale} from '../../utils/ratings';
import {OwnRating} from '../SavedPlaces/OwnRating';
import {AppText, joinDetails} from '../shared';

interface PlaceHeadingProps {
  place: Place;
  savedPlace?: SavedPlace;
}

export function PlaceHeading({place, savedPlace}: PlaceHeadingProps) {
  const {t} = useTranslation();
  const address = [place.address, place.city].filter(Boolean).join(', ');
  const hasStars = getTierScale(useCurrentUser().tier) === 'five';

  return (
    <View style={[styles.summary, hasStars && styles.wrapping]}>
      <View style={styles.lines}>
        <AppText role="heading" variant="detailTitle" selectable>
          {place.name}
        </AppText>
        <AppText variant="secondary" color="textSecondary" selectable>
          {joinDetails(t(`categories.${place.category}`), address)}
        </AppText>
      </View>
      {savedPlace && (
        <OwnRating
          rating={savedPlace.current_rating}
          scale={savedPlace.rating_scale}
          size="large"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center', columnGap: spacing.md},
  // Stars move below a long name, which they would otherwise squeeze.
  wrapping: {flexWrap: 'wrap', rowGap: spacing.xs},
  lines: {flexGrow: 1, flexShrink: 1, gap: 2},
});
