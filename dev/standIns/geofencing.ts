import {createStore, type StoreApi} from 'zustand';

import type {
  Geofence,
  Geofencing,
  GeofencingEvent,
  GeofencingPermission,
  Position,
} from '../../src/platform';
import {getDistanceMeters} from '../../src/utils/distance';

export interface GeofencingState {
  permission: GeofencingPermission;
  geofences: Geofence[];
}

export interface GeofencingStandIn extends Geofencing {
  state: StoreApi<GeofencingState>;
  /** `requestPermission` grants `always` unless another answer was set here. */
  setPermission(permission: GeofencingPermission): void;
  emitEvent(event: GeofencingEvent): Promise<void>;
  /** Reports a move, then each geofence that contains `to` but not `from`. */
  simulateMove(from: Position, to: Position): Promise<void>;
}

function containsPosition(geofence: Geofence, position: Position): boolean {
  return getDistanceMeters(geofence, position) <= geofence.radiusMeters;
}

export function createGeofencingStandIn(): GeofencingStandIn {
  const state = createStore<GeofencingState>(() => ({
    permission: 'undetermined',
    geofences: [],
  }));
  let eventHandler = async (_event: GeofencingEvent) => {};

  return {
    state,
    setPermission: permission => state.setState({permission}),
    emitEvent: event => eventHandler(event),
    async simulateMove(from, to) {
      if (state.getState().permission !== 'always') {
        return;
      }
      await eventHandler({type: 'move', position: to});
      for (const geofence of state.getState().geofences) {
        if (
          containsPosition(geofence, to) &&
          !containsPosition(geofence, from)
        ) {
          await eventHandler({type: 'enter', geofenceId: geofence.id});
        }
      }
    },

    getPermission: async () => state.getState().permission,
    async requestPermission() {
      if (state.getState().permission === 'undetermined') {
        state.setState({permission: 'always'});
      }
      return state.getState().permission;
    },
    startMonitoring: async geofences => state.setState({geofences}),
    stopMonitoring: async () => state.setState({geofences: []}),
    setEventHandler(handler) {
      eventHandler = handler;
    },
  };
}
