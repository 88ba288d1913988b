import {createStore, type StoreApi} from 'zustand';

import type {
  Geofence,
  Geofencing,
  GeofencingEvent,
  GeofencingPermission,
} from '../../src/platform';

export interface GeofencingState {
  permission: GeofencingPermission;
  geofences: Geofence[];
}

export interface GeofencingStandIn extends Geofencing {
  state: StoreApi<GeofencingState>;
  /** `requestPermission` grants `always` unless another answer was set here. */
  setPermission(permission: GeofencingPermission): void;
  emitEvent(event: GeofencingEvent): Promise<void>;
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
