import Mapbox, {Camera, MapView, type MapState} from '@rnmapbox/maps';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ComponentType,
} from 'react';
import {StyleSheet} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {useTheme} from '../../theme';
import {wrapLongitude} from '../../utils/mapProjection';
import type {MapCamera, MapViewProps} from '../map';
import {PinLayer, UserLayer} from './MapboxLayers';

const STYLE_URLS = {
  light: 'mapbox://styles/mapbox/light-v11',
  dark: 'mapbox://styles/mapbox/dark-v11',
};
const CAMERA_ANIMATION_MS = 450;
const IDLE_DELAY_MS = 120;
// Mapbox's terms require both ornaments. They share a corner to leave the others for controls.
const LOGO_POSITION = {bottom: 6, left: 8};
const ATTRIBUTION_POSITION = {bottom: 6, left: 96};

/** A style that needs no network. Mapbox draws no layer until some style has loaded. */
function createPlainStyle(color: string): string {
  return JSON.stringify({
    version: 8,
    sources: {},
    layers: [
      {id: 'plain', type: 'background', paint: {'background-color': color}},
    ],
  });
}

function createCameraStop({center, zoom}: MapCamera) {
  return {centerCoordinate: [center.lng, center.lat], zoomLevel: zoom};
}

function MapboxView({
  pins,
  camera,
  userPosition,
  isInteractive = true,
  accessibilityLabel,
  onPinsPress,
  onCameraChange,
  onLoadError,
}: MapViewProps) {
  const {scheme, colors} = useTheme();
  const isMotionReduced = useReducedMotion();
  const cameraRef = useRef<Camera>(null);
  const latestCamera = useRef(camera);
  const idleTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const loadedScheme = useRef<string | null>(null);
  const [failedScheme, setFailedScheme] = useState<string | null>(null);
  const isPlain = failedScheme === scheme;

  const moveCamera = useCallback(
    (target: MapCamera) => {
      latestCamera.current = target;
      cameraRef.current?.setCamera({
        ...createCameraStop(target),
        animationDuration: isMotionReduced ? 0 : CAMERA_ANIMATION_MS,
      });
    },
    [isMotionReduced],
  );

  useEffect(() => {
    if (camera !== latestCamera.current) {
      moveCamera(camera);
    }
  }, [camera, moveCamera]);

  useEffect(() => Mapbox.setTelemetryEnabled(false), []);
  useEffect(() => () => clearTimeout(idleTimer.current), []);

  // Mapbox's own idle event also waits for tiles, which takes seconds on a slow network.
  function handleCameraChange({properties: {center, zoom}}: MapState): void {
    const [lng, lat] = center;
    latestCamera.current = {center: {lat, lng: wrapLongitude(lng)}, zoom};
    clearTimeout(idleTimer.current);
    idleTimer.current = setTimeout(
      () => onCameraChange?.(latestCamera.current),
      IDLE_DELAY_MS,
    );
  }

  function handleLoadingError(): void {
    // After the style has loaded, an error concerns one tile, and cached tiles stay useful.
    if (loadedScheme.current !== scheme) {
      setFailedScheme(scheme);
    }
    onLoadError?.();
  }

  return (
    <MapView
      // A new style needs new marker snapshots, so it gets a new map.
      key={`${scheme}-${isPlain}`}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={accessibilityLabel}
      {...(isPlain
        ? {styleJSON: createPlainStyle(colors.input)}
        : {styleURL: STYLE_URLS[scheme]})}
      projection="mercator"
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      // On Android, keeps an enclosing scroll view from taking the drag.
      requestDisallowInterceptTouchEvent={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      // Android's SurfaceView ignores rounded corners and screen transitions.
      surfaceView={false}
      logoPosition={LOGO_POSITION}
      attributionPosition={ATTRIBUTION_POSITION}
      onDidFinishLoadingStyle={() => (loadedScheme.current = scheme)}
      onMapLoadingError={handleLoadingError}
      onCameraChanged={handleCameraChange}>
      <Camera
        ref={cameraRef}
        defaultSettings={createCameraStop(latestCamera.current)}
      />
      <UserLayer position={userPosition} />
      <PinLayer
        pins={pins}
        onPinsPress={onPinsPress}
        onClusterPress={moveCamera}
      />
    </MapView>
  );
}

/** `accessToken` is null only in development, where a stand-in replaces the result. */
export function createMapboxView(
  accessToken: string | null,
): ComponentType<MapViewProps> {
  if (accessToken !== null) {
    void Mapbox.setAccessToken(accessToken);
  }
  return MapboxView;
}
