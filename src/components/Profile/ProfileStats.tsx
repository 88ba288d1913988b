import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSavedPlaces} from '../../hooks/useSavedPlaces';
import type {SavedPlaceStatus} from '../../types/models';
import {useFriendsStat} from '../Friends/useFriendsStat';
import {StatsCard} from '../shared';

export function ProfileStats() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {savedPlaces, isLoading, error} = useSavedPlaces();
  const friendsStat = useFriendsStat();

  function countPlaces(status: SavedPlaceStatus) {
    return isLoading || error
      ? undefined
      : savedPlaces.filter(savedPlace => savedPlace.status === status).length;
  }

  return (
    <StatsCard
      stats={[
        {
          label: t('tabs.wishlist'),
          value: countPlaces('wishlist'),
          onPress: () =>
            navigation.navigate('WishlistTab', {screen: 'Wishlist', pop: true}),
        },
        {
          label: t('tabs.visited'),
          value: countPlaces('visited'),
          onPress: () =>
            navigation.navigate('VisitedTab', {screen: 'Visited', pop: true}),
        },
        friendsStat,
      ]}
    />
  );
}
