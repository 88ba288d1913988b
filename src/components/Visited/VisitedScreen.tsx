import {useNavigation} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSavedPlaces} from '../../hooks/useSavedPlaces';
import type {TabStackParamList} from '../../navigation/types';
import {spacing} from '../../theme';
import {listCities} from '../../utils/placeGroups';
import {SavedPlaceBrowser} from '../SavedPlaces/SavedPlaceBrowser';
import {SavedPlacesBoundary} from '../SavedPlaces/SavedPlacesBoundary';
import {
  EmptyState,
  IconButton,
  joinDetails,
  Screen,
  SegmentedControl,
  TabHeader,
} from '../shared';
import {RankedList} from './RankedList';

export function VisitedScreen({
  route,
  navigation,
}: NativeStackScreenProps<TabStackParamList, 'Visited'>) {
  const {t} = useTranslation();
  const {savedPlaces, isLoading, error} = useSavedPlaces();
  const visitedPlaces = useMemo(
    () => savedPlaces.filter(({status}) => status === 'visited'),
    [savedPlaces],
  );
  const segment = route.params?.segment ?? 'all';
  const cityCount = useMemo(
    () => listCities(visitedPlaces).length,
    [visitedPlaces],
  );
  const summary = joinDetails(
    t('savedPlaces.visited.count', {count: visitedPlaces.length}),
    cityCount > 1
      ? t('savedPlaces.visited.cityCount', {count: cityCount})
      : null,
  );

  return (
    <Screen>
      <TabHeader
        title={t('tabs.visited')}
        subtitle={isLoading || error ? undefined : summary}
        actions={
          <IconButton
            icon="magnify"
            label={t('savedPlaces.searchPlaces')}
            onPress={() => navigation.navigate('Search')}
          />
        }
      />
      <SegmentedControl
        options={[
          {value: 'all', label: t('savedPlaces.visited.all')},
          {
            value: 'ranked',
            label: t('savedPlaces.visited.ranked'),
            icon: 'trophy-outline',
          },
        ]}
        value={segment}
        onChange={value => navigation.setParams({segment: value})}
        style={styles.segments}
      />
      <SavedPlacesBoundary>
        {visitedPlaces.length === 0 ? (
          <EmptyVisited />
        ) : segment === 'ranked' ? (
          <RankedList savedPlaces={visitedPlaces} />
        ) : (
          <SavedPlaceBrowser savedPlaces={visitedPlaces} />
        )}
      </SavedPlacesBoundary>
    </Screen>
  );
}

function EmptyVisited() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="silverware-fork-knife"
      title={t('savedPlaces.visited.emptyTitle')}
      message={t('savedPlaces.visited.emptyMessage')}
      action={{
        label: t('savedPlaces.search'),
        icon: 'magnify',
        onPress: () => navigation.navigate('Search'),
      }}
    />
  );
}

const styles = StyleSheet.create({
  segments: {marginHorizontal: spacing.gutter, marginBottom: 10},
});
