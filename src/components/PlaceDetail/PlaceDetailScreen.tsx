import type {StaticScreenProps} from '@react-navigation/native';
import {useState} from 'react';
import {RefreshControl, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useFriendRatings} from '../../hooks/useFriendActivity';
import {usePlace} from '../../hooks/usePlace';
import {useSavedPlace, useSavedPlaces} from '../../hooks/useSavedPlaces';
import {spacing} from '../../theme';
import {FriendRatings} from '../Friends/FriendRatings';
import {refreshQueries, Screen} from '../shared';
import {useRefreshProps} from '../shared/useRefreshProps';
import {SyncMarker} from '../Sync/SyncMarker';
import {VisitLog} from '../Visits/VisitLog';
import {ImportedTexts} from './ImportedTexts';
import {PlaceActions} from './PlaceActions';
import {PlaceChips} from './PlaceChips';
import {PlaceDetailFailure} from './PlaceDetailFailure';
import {PlaceDetailSkeleton} from './PlaceDetailSkeleton';
import {PlaceHero, useHeroHeight} from './PlaceHero';
import {PlaceLinks} from './PlaceLinks';
import {PlaceNotes} from './PlaceNotes';
import {PlaceHeading} from './PlaceHeading';
import {PlaceToolbar, TOOLBAR_HEIGHT} from './PlaceToolbar';

export function PlaceDetailScreen({
  route,
}: StaticScreenProps<{placeId: string}>) {
  const {placeId} = route.params;
  const savedPlace = useSavedPlace(placeId);
  const {place, error, refetch} = usePlace(placeId);
  const insets = useSafeAreaInsets();
  const heroHeight = useHeroHeight();
  const [isHeroHidden, setIsHeroHidden] = useState(false);
  const {refresh} = useSavedPlaces();
  const friendRatings = useFriendRatings(placeId);
  const refreshProps = useRefreshProps(() =>
    Promise.all([refresh(), refreshQueries(friendRatings)]),
  );

  if (error) {
    return <PlaceDetailFailure error={error} onRetry={refetch} />;
  }
  if (!place) {
    return (
      <Screen edges={['left', 'right']}>
        <PlaceToolbar />
        <PlaceDetailSkeleton />
      </Screen>
    );
  }
  return (
    <Screen edges={['left', 'right']}>
      {/* First, so that screen readers reach Back before the content. */}
      <PlaceToolbar
        savedPlace={savedPlace}
        title={isHeroHidden ? place.name : undefined}
      />
      <ScrollView
        refreshControl={
          <RefreshControl progressViewOffset={insets.top} {...refreshProps} />
        }
        scrollEventThrottle={32}
        onScroll={({nativeEvent}) =>
          setIsHeroHidden(
            nativeEvent.contentOffset.y > heroHeight - TOOLBAR_HEIGHT,
          )
        }>
        <PlaceHero place={place} />
        <View style={styles.sections}>
          <View style={styles.overview}>
            <PlaceHeading place={place} savedPlace={savedPlace} />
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
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: {gap: 20, padding: spacing.gutter},
  overview: {gap: spacing.md},
});
