import type {StaticScreenProps} from '@react-navigation/native';
import {ScrollView, StyleSheet, View} from 'react-native';
import {usePlace} from '../../hooks/usePlace';
import {useSavedPlace} from '../../hooks/useSavedPlaces';
import {spacing} from '../../theme';
import {FriendRatings} from '../Friends/FriendRatings';
import {ErrorState, Screen, SkeletonList, StackHeader} from '../shared';
import {SyncMarker} from '../Sync/SyncMarker';
import {VisitLog} from '../Visits/VisitLog';
import {ImportedTexts} from './ImportedTexts';
import {PlaceActions} from './PlaceActions';
import {PlaceChips} from './PlaceChips';
import {PlaceHero} from './PlaceHero';
import {PlaceLinks} from './PlaceLinks';
import {PlaceNotes} from './PlaceNotes';
import {PlaceSummary} from './PlaceSummary';
import {PlaceToolbar} from './PlaceToolbar';

export function PlaceDetailScreen({
  route,
}: StaticScreenProps<{placeId: string}>) {
  const {placeId} = route.params;
  const savedPlace = useSavedPlace(placeId);
  const {place, error, refetch} = usePlace(placeId);

  if (!place) {
    return (
      <Screen>
        <StackHeader hasDivider={false} />
        {error ? (
          <ErrorState message={error.message} onRetry={refetch} />
        ) : (
          <SkeletonList rowCount={3} />
        )}
      </Screen>
    );
  }
  return (
    <Screen edges={['left', 'right']}>
      <ScrollView>
        <PlaceHero place={place} />
        <View style={styles.sections}>
          <View style={styles.overview}>
            <PlaceSummary place={place} savedPlace={savedPlace} />
            <SyncMarker entityId={place.id} />
            {savedPlace && <PlaceChips savedPlace={savedPlace} />}
            <PlaceActions place={place} savedPlace={savedPlace} />
            <PlaceLinks place={place} />
          </View>
          {savedPlace && <PlaceNotes savedPlace={savedPlace} />}
          {savedPlace && <ImportedTexts place={place} />}
          <FriendRatings placeId={place.id} />
          {savedPlace && <VisitLog savedPlace={savedPlace} />}
        </View>
      </ScrollView>
      <PlaceToolbar savedPlace={savedPlace} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: {gap: 20, padding: spacing.gutter},
  overview: {gap: spacing.md},
});
