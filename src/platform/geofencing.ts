import type {PermissionRationale, Position} from './common';

/** Geofences need `always`. */
export type GeofencingPermission =
  'always' | 'whenInUse' | 'denied' | 'undetermined';

export interface Geofence extends Position {
  id: string;
  radiusMeters: number;
}

export type GeofencingEvent =
  | {type: 'enter'; geofenceId: string}
  /** The device has moved about 1 km, so the closest places may have changed. */
  | {type: 'move'; position: Position};

/** Background region monitoring. Positions never leave the device. */
export interface Geofencing {
  getPermission(): Promise<GeofencingPermission>;
  requestPermission(
    rationale: PermissionRationale,
  ): Promise<GeofencingPermission>;
  /**
   * Replaces the monitored set, which was selected at `position`.
   * Monitoring continues after the app closes or the device restarts.
   */
  startMonitoring(geofences: Geofence[], position: Position): Promise<void>;
  /** Stops monitoring and removes every geofence. */
  stopMonitoring(): Promise<void>;
  /** Call it from the entry point: no component is mounted when the app is closed. */
  setEventHandler(handler: (event: GeofencingEvent) => Promise<void>): void;
}
