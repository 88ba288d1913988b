import {Image, Images, ShapeSource, SymbolLayer} from '@rnmapbox/maps';
import type {Feature, FeatureCollection, Point} from 'geojson';
import {
  memo,
  useMemo,
  useRef,
  type ComponentProps,
  type ReactElement,
} from 'react';

import type {Position} from '../common';
import {
  CLUSTER_RADIUS,
  MAX_CLUSTER_ZOOM,
  type MapCamera,
  type MapPin,
} from '../map';
import {
  CLUSTER_STEPS,
  ClusterMarker,
  PinMarker,
  UserMarker,
} from '../mapMarkers';

type LayerStyle = ComponentProps<typeof SymbolLayer>['style'];

// Cluster counts are images, not text: text needs Mapbox's font server, and fails offline.
const PIN_LAYER_STYLE: LayerStyle = {
  iconImage: [
    'case',
    ['has', 'point_count'],
    [
      'step',
      ['get', 'point_count'],
      `cluster-${CLUSTER_STEPS[0]}`,
      ...CLUSTER_STEPS.slice(1).flatMap(step => [step, `cluster-${step}`]),
    ],
    ['get', 'image'],
  ],
  iconAllowOverlap: true,
};
const USER_LAYER_STYLE: LayerStyle = {
  iconImage: 'user',
  iconAllowOverlap: true,
};

// Markers are already 44 points wide; the default 44-point hitbox would also select neighbors.
const HITBOX = {width: 4, height: 4};

function createPoint({lat, lng}: Position): Point {
  return {type: 'Point', coordinates: [lng, lat]};
}

function getImageName({kind, category}: MapPin): string {
  return `${kind}-${category}`;
}

/** Registers a snapshot of `children` as the style image `name`. */
function MarkerImage(props: {name: string; children: ReactElement}) {
  return (
    <Images>
      <Image {...props} />
    </Images>
  );
}

export function UserLayer({position}: {position?: Position | null}) {
  const shape: FeatureCollection = {
    type: 'FeatureCollection',
    features: position
      ? [{type: 'Feature', geometry: createPoint(position), properties: {}}]
      : [],
  };
  return (
    <>
      <MarkerImage name="user">
        <UserMarker />
      </MarkerImage>
      <ShapeSource id="user" shape={shape}>
        <SymbolLayer id="user-marker" style={USER_LAYER_STYLE} />
      </ShapeSource>
    </>
  );
}

interface PinLayerProps {
  pins: readonly MapPin[];
  onPinsPress?(pinIds: string[]): void;
  onClusterPress(expandedCamera: MapCamera): void;
}

/** All pins as one clustered source and one layer. Memoized: each render serializes the shape. */
export const PinLayer = memo(function PinLayerContent({
  pins,
  onPinsPress,
  onClusterPress,
}: PinLayerProps) {
  const sourceRef = useRef<ShapeSource>(null);
  const {shape, pinsByImageName} = useMemo(
    () => ({
      pinsByImageName: new Map(pins.map(pin => [getImageName(pin), pin])),
      shape: {
        type: 'FeatureCollection',
        features: pins.map(pin => ({
          type: 'Feature',
          geometry: createPoint(pin.position),
          properties: {pinId: pin.id, image: getImageName(pin)},
        })),
      } satisfies FeatureCollection,
    }),
    [pins],
  );

  async function handlePress({features}: {features: Feature[]}): Promise<void> {
    const cluster = features.find(({properties}) => properties?.cluster);
    if (cluster?.geometry.type === 'Point' && sourceRef.current) {
      const [lng, lat] = cluster.geometry.coordinates;
      const zoom = await sourceRef.current.getClusterExpansionZoom(cluster);
      onClusterPress({center: {lat, lng}, zoom});
    } else {
      // A feature near a tile's edge is reported once for each tile.
      onPinsPress?.([
        ...new Set(features.map(({properties}) => String(properties?.pinId))),
      ]);
    }
  }

  return (
    <>
      {[...pinsByImageName].map(([name, {kind, category}]) => (
        <MarkerImage key={name} name={name}>
          <PinMarker kind={kind} category={category} />
        </MarkerImage>
      ))}
      {CLUSTER_STEPS.filter(step => step <= pins.length).map(step => (
        <MarkerImage key={step} name={`cluster-${step}`}>
          <ClusterMarker pinCount={step} />
        </MarkerImage>
      ))}
      <ShapeSource
        ref={sourceRef}
        id="pins"
        shape={shape}
        cluster
        clusterRadius={CLUSTER_RADIUS}
        clusterMaxZoomLevel={MAX_CLUSTER_ZOOM}
        hitbox={HITBOX}
        onPress={handlePress}>
        <SymbolLayer id="pin-markers" style={PIN_LAYER_STYLE} />
      </ShapeSource>
    </>
  );
});
