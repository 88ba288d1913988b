import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {usePlatform} from '../../context/PlatformProvider';
import type {SearchArea} from '../../hooks/useSearchArea';
import {radii, shadows, spacing} from '../../theme';
import {Banner} from '../shared';
import type {MapContent, MapLayer} from './useMapContent';

type BannerProps = ComponentProps<typeof Banner>;

interface MapBannersProps {
  area: SearchArea;
  content: MapContent;
  selectedLayers: MapLayer[];
  hasLoadFailed: boolean;
  onRetry(): void;
  onAddPlace(): void;
}

/** Returns the most urgent notice about the map's content, or null if there is none. */
function useContentBanner({
  area,
  content: {error, isLoading, pins, results},
  selectedLayers,
  hasLoadFailed,
  onRetry,
  onAddPlace,
}: MapBannersProps): BannerProps | null {
  const {t} = useTranslation();
  const retryAction = {label: t('common.retry'), onPress: onRetry};

  if (hasLoadFailed || error?.isConnectionError) {
    const icon = 'cloud-off-outline';
    return {icon, message: t('map.offline'), action: retryAction};
  }
  if (error) {
    return {message: error.message, action: retryAction};
  }
  const isEmpty = !isLoading && pins.length === 0;
  if (results?.length === 0 || (isEmpty && area.isUncovered)) {
    return {
      tone: 'neutral',
      icon: 'map-marker-off-outline',
      message: t('map.nothingHere'),
      action: {label: t('customPlace.addTitle'), onPress: onAddPlace},
    };
  }
  if (isEmpty) {
    return {
      tone: 'neutral',
      icon: 'map-marker-outline',
      message:
        selectedLayers.length === 1
          ? t(`map.noPinsOfKind.${selectedLayers[0]}`)
          : t('map.noPins'),
    };
  }
  return null;
}

export function MapBanners(props: MapBannersProps) {
  const {t} = useTranslation();
  const {links} = usePlatform();
  const contentBanner = useContentBanner(props);
  const {locationStatus, cityName} = props.area;

  return (
    <>
      {locationStatus === 'denied' && (
        <FloatingBanner
          icon="crosshairs-off"
          message={
            cityName ? t('map.deniedInCity', {city: cityName}) : t('map.denied')
          }
          action={{label: t('map.settings'), onPress: links.openSettings}}
        />
      )}
      {contentBanner && <FloatingBanner {...contentBanner} />}
    </>
  );
}

function FloatingBanner(props: BannerProps) {
  return (
    <View style={styles.banner}>
      <Banner isRounded {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.sm,
    borderRadius: radii.input,
    boxShadow: shadows.raised,
  },
});
