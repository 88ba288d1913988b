import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {usePlatform} from '../../context/PlatformProvider';
import {useSavedPlaces} from '../../hooks/useSavedPlaces';
import type {Place} from '../../types/models';
import {createPins} from '../../utils/mapPins';
import {fitCamera} from '../../utils/mapProjection';
import {Banner} from '../shared';
import {useMapReload} from './useMapReload';
import {useOpenPlaces} from './useOpenPlaces';

interface PlacesMapProps {
  /** Memoize the array: each new one resets the camera. */
  places: readonly Place[];
  /** Must give the map a size. */
  style: StyleProp<ViewStyle>;
}

/** A map that fits `places`, with the user's own status on each pin. Empty without a position. */
export function PlacesMap({places, style}: PlacesMapProps) {
  const {t} = useTranslation();
  const {MapView} = usePlatform();
  const {savedPlaces} = useSavedPlaces();
  const openPlaces = useOpenPlaces(places);
  const [{width, height}, setSize] = useState({width: 0, height: 0});
  const {isOffline, reloadCount, reloadFailedMap, handleLoadError} =
    useMapReload();

  const pins = useMemo(() => {
    const statuses = new Map(
      savedPlaces.map(({place, status}) => [place.id, status]),
    );
    return createPins(places, ({id}) => statuses.get(id) ?? 'unsaved');
  }, [places, savedPlaces]);

  const camera = useMemo(() => {
    const positions = createPins(places, () => 'unsaved').map(
      pin => pin.position,
    );
    return positions.length > 0 ? fitCamera(positions, {width, height}) : null;
  }, [places, width, height]);

  return (
    <View
      style={[styles.frame, style]}
      onLayout={({nativeEvent}) => setSize(nativeEvent.layout)}>
      {camera && (
        <MapView
          // The first measurement replaces the map, so the camera does not animate from zoom 0.
          key={`${width > 0} ${reloadCount}`}
          pins={pins}
          camera={camera}
          accessibilityLabel={t('map.label')}
          onPinsPress={openPlaces}
          onLoadError={handleLoadError}
        />
      )}
      {isOffline && (
        <Banner
          icon="cloud-off-outline"
          message={t('map.offline')}
          action={{label: t('common.retry'), onPress: reloadFailedMap}}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {overflow: 'hidden'},
});
