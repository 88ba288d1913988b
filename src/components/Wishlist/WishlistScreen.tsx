import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSavedPlaces} from '../../hooks/useSavedPlaces';
import {ListsButton} from '../Lists/ListsLinks';
import {SavedPlaceBrowser} from '../SavedPlaces/SavedPlaceBrowser';
import {SavedPlacesBoundary} from '../SavedPlaces/SavedPlacesBoundary';
import {FloatingButton, Screen, TabHeader} from '../shared';
import {EmptyWishlist} from './EmptyWishlist';

export function WishlistScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {savedPlaces, isLoading, error} = useSavedPlaces();
  const wishlist = useMemo(
    () => savedPlaces.filter(({status}) => status === 'wishlist'),
    [savedPlaces],
  );
  const hasSaves = savedPlaces.length > 0;
  const summary = hasSaves
    ? t('savedPlaces.wishlist.count', {count: wishlist.length})
    : t('savedPlaces.wishlist.nothingSaved');

  return (
    <Screen>
      <TabHeader
        title={t('tabs.wishlist')}
        subtitle={isLoading || error ? undefined : summary}
        actions={<ListsButton />}
      />
      <SavedPlacesBoundary>
        {wishlist.length === 0 ? (
          <EmptyWishlist hasSaves={hasSaves} />
        ) : (
          <>
            <SavedPlaceBrowser savedPlaces={wishlist} hasFloatingButton />
            <FloatingButton
              label={t('savedPlaces.searchPlaces')}
              onPress={() => navigation.navigate('Search')}
            />
          </>
        )}
      </SavedPlacesBoundary>
    </Screen>
  );
}
