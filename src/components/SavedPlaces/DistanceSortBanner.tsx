import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {usePlatform} from '../../context/PlatformProvider';
import {spacing} from '../../theme';
import {Banner} from '../shared';

/** Explains why the list cannot be sorted by distance. */
export function DistanceSortBanner({isDenied}: {isDenied: boolean}) {
  const {t} = useTranslation();
  const {links} = usePlatform();

  return (
    <View style={styles.container}>
      <Banner
        isRounded
        icon="map-marker-off-outline"
        message={
          isDenied
            ? t('savedPlaces.sort.locationDenied')
            : t('savedPlaces.sort.locationUnavailable')
        }
        action={
          isDenied
            ? {
                label: t('savedPlaces.sort.openSettings'),
                onPress: () => links.openSettings(),
              }
            : undefined
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm},
});
