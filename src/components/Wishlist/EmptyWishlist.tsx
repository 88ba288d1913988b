import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState} from '../shared';

export function EmptyWishlist({hasSaves}: {hasSaves: boolean}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const variant = hasSaves ? 'finished' : 'first';

  return (
    <EmptyState
      icon="bookmark-plus-outline"
      title={t(`savedPlaces.wishlist.${variant}Title`)}
      message={t(`savedPlaces.wishlist.${variant}Message`)}
      action={{
        label: t('savedPlaces.search'),
        icon: 'magnify',
        onPress: () => navigation.navigate('Search'),
      }}>
      <Button
        label={t('imports.fromGoogleMaps')}
        icon="tray-arrow-down"
        variant="text"
        size="medium"
        onPress={() => navigation.navigate('Import')}
      />
    </EmptyState>
  );
}
