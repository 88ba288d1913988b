import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSavedPlaces} from '../../hooks/useSavedPlaces';
import {spacing} from '../../theme';
import {rankPlaces} from '../../utils/ranking';
import {SavedPlaceRow} from '../SavedPlaces/SavedPlaceRow';
import {AppText, Banner, Card, Section, SkeletonList} from '../shared';

const TOP_PLACE_COUNT = 3;

export function TopPlaces() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {savedPlaces, isLoading, error, refresh} = useSavedPlaces();
  const topPlaces = useMemo(
    () =>
      rankPlaces(savedPlaces)
        .slice(0, TOP_PLACE_COUNT)
        .filter(({rank}) => rank !== null),
    [savedPlaces],
  );
  const hasTopPlaces = topPlaces.length > 0;

  function openRanked() {
    navigation.navigate('VisitedTab', {
      screen: 'Visited',
      params: {segment: 'ranked'},
      pop: true,
    });
  }

  function renderContent() {
    if (isLoading) {
      return (
        <SkeletonList rowCount={TOP_PLACE_COUNT} style={styles.skeleton} />
      );
    }
    if (error) {
      return (
        <Banner
          isRounded
          message={error.message}
          action={{label: t('common.retry'), onPress: refresh}}
        />
      );
    }
    if (!hasTopPlaces) {
      return (
        <Card>
          <AppText color="textSecondary" align="center">
            {t('profile.noTopPlaces')}
          </AppText>
        </Card>
      );
    }
    return topPlaces.map(({savedPlace, rank}) => (
      <SavedPlaceRow
        key={savedPlace.place.id}
        savedPlace={savedPlace}
        rank={rank}
      />
    ));
  }

  return (
    <Section
      label={t('profile.topPlaces')}
      action={
        hasTopPlaces
          ? {label: t('profile.seeRanked'), onPress: openRanked}
          : undefined
      }
      style={styles.section}>
      {renderContent()}
    </Section>
  );
}

const styles = StyleSheet.create({
  section: {marginTop: spacing.md},
  skeleton: {paddingHorizontal: 0},
});
