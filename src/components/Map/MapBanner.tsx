import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {usePlatform} from '../../context/PlatformProvider';
import type {SearchArea} from '../../hooks/useSearchArea';
import {radii, shadows, spacing} from '../../theme';
import {Banner} from '../shared';
import type {MapContent, MapLayer} from './useMapContent';

type BannerProps = ComponentProps<typeof Banner>;

interface MapBannerProps {
  area: SearchArea;
  content: MapContent;
  selectedLayers: MapLayer[];
  isOffline: boolean;
  onRetry(): void;
  onAddPlace(): void;
}

/** Returns the most urgent notice, or null if there is none. */
function useBannerProps({
  area,
  content: {error, isLoading, pins, results},
  selectedLayers,
  isOffline,
  onRetry,
  onAddPlace,
}: MapBannerProps): BannerProps | null {
  const {t} = useTranslation();
  const {links} = usePlatform();
  const retryAction = {label: t('common.retry'), onPress: onRetry};

  if (isOffline || error?.isConnectionError) {
    const icon = 'cloud-off-outline';
    return {icon, message: t('map.offline'), action: retryAction};
  }
  if (error) {
    return {message: error.message, action: retryAction};
  }
  const noPlacesProps: BannerProps = {
    tone: 'neutral',
    icon: 'map-marker-off-outline',
    message: t('map.nothingHere'),
    action: {label: t('customPlace.addTitle'), onPress: onAddPlace},
  };
  if (results?.length === 0) {
    return noPlacesProps;
  }
  if (area.locationStatus === 'denied') {
    const city = area.cityName;
    return {
      icon: 'crosshairs-off',
      message: city ? t('map.deniedInCity', {city}) : t('map.denied'),
      action: {label: t('map.settings'), onPress: links.openSettings},
    };
  }
  const isEmpty = !isLoading && pins.length === 0;
  if (isEmpty && area.isUncovered) {
    return noPlacesProps;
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

export function MapBanner(props: MapBannerProps) {
  const bannerProps = useBannerProps(props);
  return (
    bannerProps && (
      <View style={styles.banner}>
        <Banner isRounded {...bannerProps} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: spacing.gutter,
    borderRadius: radii.input,
    boxShadow: shadows.raised,
  },
});
