import {createStore, type StoreApi} from 'zustand';

import type {LocationProvider, Position} from '../../src/platform';

/** Central Helsinki, which the bundled places cover. */
export const DEMO_POSITION: Position = {lat: 60.1699, lng: 24.9384};

export interface LocationState {
  position: Position;
  isDenied: boolean;
}

export interface LocationStandIn extends LocationProvider {
  state: StoreApi<LocationState>;
  moveTo(position: Position): void;
  setDenied(isDenied: boolean): void;
}

export function createLocationStandIn(): LocationStandIn {
  const state = createStore<LocationState>(() => ({
    position: DEMO_POSITION,
    isDenied: false,
  }));

  return {
    state,
    moveTo: position => state.setState({position}),
    setDenied: isDenied => state.setState({isDenied}),
    requestPermission: async () => {},
    watchPosition(listener) {
      function reportState({position, isDenied}: LocationState): void {
        listener(isDenied ? {status: 'denied'} : {status: 'located', position});
      }
      reportState(state.getState());
      return state.subscribe(reportState);
    },
  };
}
