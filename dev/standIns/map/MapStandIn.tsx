import {useEffect, useEffectEvent, useState} from 'react';
import {Pressable, StyleSheet, View, type ViewStyle} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';

import {AppText} from '../../../src/components/shared';
import {useIsOnline} from '../../../src/hooks/useIsOnline';
import type {MapCamera, MapViewProps} from '../../../src/platform';
import {MAX_CLUSTER_ZOOM} from '../../../src/platform/map';
import {
  ClusterMarker,
  MARKER_SIZE,
  PinMarker,
  UserMarker,
} from '../../../src/platform/mapMarkers';
import {useTheme} from '../../../src/theme';
import {
  projectPosition,
  unprojectPoint,
  type Point,
} from '../../../src/utils/mapProjection';
import {groupPins, type PinGroup} from './groupPins';
import {STREET_MAP_CREDIT, StreetMap} from './StreetMap';

function panCamera({center, zoom}: MapCamera, offset: Point): MapCamera {
  const {x, y} = projectPosition(center, zoom);
  return {
    center: unprojectPoint({x: x - offset.x, y: y - offset.y}, zoom),
    zoom,
  };
}

function getMarkerStyle({x, y}: Point): ViewStyle {
  return {
    position: 'absolute',
    left: x - MARKER_SIZE / 2,
    top: y - MARKER_SIZE / 2,
  };
}

/** Replaces Mapbox where there is no token. Its "tiles" fail while the device is offline. */
export function MapStandIn(props: MapViewProps) {
  const {colors} = useTheme();
  const isOnline = useIsOnline();
  const [size, setSize] = useState({width: 0, height: 0});
  const [idleCamera, setIdleCamera] = useState(props.camera);
  const [dragOffset, setDragOffset] = useState({x: 0, y: 0});
  const camera = panCamera(idleCamera, dragOffset);

  const reportCamera = useEffectEvent(() => props.onCameraChange?.(idleCamera));
  const reportLoadError = useEffectEvent(() => props.onLoadError?.());
  useEffect(() => setIdleCamera(props.camera), [props.camera]);
  useEffect(() => reportCamera(), [idleCamera]);
  useEffect(() => (isOnline ? undefined : reportLoadError()), [isOnline]);

  const pan = usePanGesture({
    enabled: props.isInteractive ?? true,
    runOnJS: true,
    onUpdate: ({translationX: x, translationY: y}) => setDragOffset({x, y}),
    onDeactivate({translationX: x, translationY: y}) {
      setDragOffset({x: 0, y: 0});
      setIdleCamera(previous => panCamera(previous, {x, y}));
    },
  });

  function pressGroup({pins}: PinGroup): void {
    if (pins.length > 1 && camera.zoom < MAX_CLUSTER_ZOOM + 1) {
      setIdleCamera({center: pins[0].position, zoom: camera.zoom + 1});
    } else {
      props.onPinsPress?.(pins.map(pin => pin.id));
    }
  }

  const center = projectPosition(camera.center, camera.zoom);
  const user =
    props.userPosition && projectPosition(props.userPosition, camera.zoom);

  return (
    <GestureDetector gesture={pan}>
      <View
        role="group"
        accessibilityLabel={props.accessibilityLabel}
        style={[styles.map, {backgroundColor: colors.input}]}
        onLayout={({nativeEvent: {layout}}) =>
          setSize({width: layout.width, height: layout.height})
        }>
        {isOnline && <StreetMap camera={camera} size={size} />}
        {user && (
          <View
            style={getMarkerStyle({
              x: user.x - center.x + size.width / 2,
              y: user.y - center.y + size.height / 2,
            })}>
            <UserMarker />
          </View>
        )}
        {groupPins(props.pins, camera, size).map(group => {
          const [pin, ...otherPins] = group.pins;
          const isCluster = otherPins.length > 0;
          return (
            <Pressable
              key={pin.id}
              role="button"
              accessibilityLabel={
                isCluster
                  ? `Cluster of ${group.pins.length}`
                  : `${pin.name}, ${pin.kind}`
              }
              style={getMarkerStyle(group.point)}
              onPress={() => pressGroup(group)}>
              {isCluster ? (
                <ClusterMarker pinCount={group.pins.length} />
              ) : (
                <PinMarker kind={pin.kind} category={pin.category} />
              )}
            </Pressable>
          );
        })}
        <AppText
          color="textSecondary"
          allowFontScaling={false}
          style={styles.credit}>
          {STREET_MAP_CREDIT}
        </AppText>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  map: {position: 'absolute', inset: 0, overflow: 'hidden'},
  credit: {position: 'absolute', left: 8, bottom: 4, fontSize: 9},
});
