import type {Category} from '../types/models';
import type {Position} from './common';

export type MapPinKind = 'wishlist' | 'visited' | 'friend' | 'unsaved';

export interface MapPin {
  id: string;
  name: string;
  position: Position;
  kind: MapPinKind;
  category: Category;
}

export interface MapCamera {
  center: Position;
  /** The Web Mercator zoom level: the world is 512 × 2^zoom points wide. */
  zoom: number;
}

/** Pins closer than this many points form a cluster, up to `MAX_CLUSTER_ZOOM`. */
export const CLUSTER_RADIUS = 30;
export const MAX_CLUSTER_ZOOM = 16;

/** A north-up map that fills its parent, in the active theme. */
export interface MapViewProps {
  /** Memoize the array: each new one is sent to the map in full. */
  pins: readonly MapPin[];
  /** The map moves when this prop is a new object, and follows gestures in between. */
  camera: MapCamera;
  userPosition?: Position | null;
  /** False disables panning and zooming. Defaults to true. */
  isInteractive?: boolean;
  accessibilityLabel: string;
  /** Receives several ids when pins overlap. A press on a cluster zooms in instead. */
  onPinsPress?(pinIds: string[]): void;
  /** Called when the camera stops moving. */
  onCameraChange?(camera: MapCamera): void;
  /** Called when the style or a tile fails to load. Pins stay visible. Remount to retry. */
  onLoadError?(): void;
}
