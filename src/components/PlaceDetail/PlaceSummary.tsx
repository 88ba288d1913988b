import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import type {Place, SavedPlace} from '../../types/models';
import {OwnRating} from '../SavedPlaces/OwnRating';
import {AppText, joinDetails} from '../shared';

interface PlaceSummaryProps {
  place: Place;
  savedPlace?: SavedPlace;
}

export function PlaceSummary({place, savedPlace}: PlaceSummaryProps) {
  const {t} = useTranslation();
  const address = [place.address, place.city].filter(Boolean).join(', ');

  return (
    <View style={styles.summary}>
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
  summary: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  lines: {flex: 1, gap: 2},
});
