import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSavedPlaces} from '../../hooks/useSavedPlaces';
import {spacing} from '../../theme';
import {rankPlaces} from '../../utils/ranking';
import {SavedPlaceRow} from '../SavedPlaces/SavedPlaceRow';
import {AppText, Card, Section} from '../shared';

const TOP_PLACE_COUNT = 3;

export function TopPlaces() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {savedPlaces, isLoading, error} = useSavedPlaces();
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

  if (isLoading || error) {
    return null;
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
      {topPlaces.map(({savedPlace, rank}) => (
        <SavedPlaceRow
          key={savedPlace.place.id}
          savedPlace={savedPlace}
          rank={rank}
        />
      ))}
      {!hasTopPlaces && (
        <Card>
          <AppText color="textSecondary" align="center">
            {t('profile.noTopPlaces')}
          </AppText>
        </Card>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({section: {marginTop: spacing.md}});
