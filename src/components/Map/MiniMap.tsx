import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../context/PlatformProvider';
import type {MapPin} from '../../platform';
import {STREET_ZOOM} from '../../utils/mapProjection';
import {useMapReload} from './useMapReload';

/** A fixed map of one pin's surroundings, which fills its parent. */
export function MiniMap({id, name, kind, category, position}: MapPin) {
  const {t} = useTranslation();
  const {MapView} = usePlatform();
  const {reloadCount, handleLoadError} = useMapReload();
  const {lat, lng} = position;
  const camera = useMemo(
    () => ({center: {lat, lng}, zoom: STREET_ZOOM}),
    [lat, lng],
  );
  const pins = useMemo(
    () => [{id, name, kind, category, position: camera.center}],
    [id, name, kind, category, camera],
  );

  return (
    <MapView
      key={reloadCount}
      pins={pins}
      camera={camera}
      isInteractive={false}
      accessibilityLabel={t('map.miniMapLabel', {name})}
      onLoadError={handleLoadError}
    />
  );
}
