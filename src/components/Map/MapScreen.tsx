import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {usePlatform} from '../../context/PlatformProvider';
import {useSearchArea} from '../../hooks/useSearchArea';
import type {NearbyQuery} from '../../services/places';
import {getDistanceMeters} from '../../utils/distance';
import {
  getVisibleBounds,
  getVisibleRadiusMeters,
} from '../../utils/mapProjection';
import {openAddPlaceSheet} from '../CustomPlace/CustomPlaceSheet';
import {showToast, StatusBarScrim} from '../shared';
import {MapBanner} from './MapBanner';
import {MapControls, MAX_AREA_RESULT_COUNT} from './MapControls';
import {MapHeader} from './MapHeader';
import {useMapCamera} from './useMapCamera';
import {useMapContent, type MapLayer} from './useMapContent';
import {useMapReload} from './useMapReload';
import {useOpenPlaces} from './useOpenPlaces';

/** True if the two differ by less than a twentieth of the radius. */
function isSameArea(a: NearbyQuery, b: NearbyQuery): boolean {
  const tolerance = a.radiusMeters / 20;
  return (
    getDistanceMeters(a.center, b.center) < tolerance &&
    Math.abs(a.radiusMeters - b.radiusMeters) < tolerance
  );
}

export function MapScreen() {
  const {t} = useTranslation();
  const {MapView} = usePlatform();
  const size = useWindowDimensions();
  const area = useSearchArea(null);
  const {targetCamera, visibleCamera, setVisibleCamera, moveCamera, recenter} =
    useMapCamera(area);
  const [selectedLayers, setSelectedLayers] = useState<MapLayer[]>([]);
  const [areaQuery, setAreaQuery] = useState<NearbyQuery | null>(null);
  const {isOffline, reloadCount, reloadFailedMap, handleLoadError} =
    useMapReload(() => moveCamera(visibleCamera));

  const bounds = getVisibleBounds(visibleCamera, size);
  const content = useMapContent(selectedLayers, bounds, areaQuery);
  const openPlaces = useOpenPlaces(content.places);
  const visibleArea = {
    center: visibleCamera.center,
    radiusMeters: getVisibleRadiusMeters(visibleCamera, size),
    limit: MAX_AREA_RESULT_COUNT,
  };
  const isAreaSearched =
    areaQuery !== null && isSameArea(areaQuery, visibleArea);

  function handleRecenter(): void {
    recenter();
    if (area.locationStatus === 'unavailable') {
      showToast({message: t('map.locationUnavailable')});
    }
  }

  return (
    <View style={styles.screen}>
      <MapView
        key={reloadCount}
        pins={content.pins}
        camera={targetCamera}
        userPosition={area.userPosition}
        accessibilityLabel={t('map.label')}
        onPinsPress={openPlaces}
        onCameraChange={setVisibleCamera}
        onLoadError={handleLoadError}
      />
      <StatusBarScrim />
      <SafeAreaView pointerEvents="box-none" edges={['top', 'left', 'right']}>
        <MapHeader
          selectedLayers={selectedLayers}
          onChangeLayers={setSelectedLayers}
        />
        <MapBanner
          area={area}
          content={content}
          selectedLayers={selectedLayers}
          isOffline={isOffline}
          onRetry={() => {
            reloadFailedMap();
            content.refetch();
          }}
          onAddPlace={() =>
            openAddPlaceSheet({mapCenter: visibleCamera.center})
          }
        />
      </SafeAreaView>
      <MapControls
        results={content.results}
        isAreaSearched={isAreaSearched}
        isSearching={content.isSearching}
        onSearchArea={() =>
          isAreaSearched ? content.refetch() : setAreaQuery(visibleArea)
        }
        onClearResults={() => setAreaQuery(null)}
        onRecenter={handleRecenter}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
});
