import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

import type {Position} from '../platform';
import type {CityResponse} from '../types/api';

interface UserPositionState {
  position: Position | null;
  /** The city that the user was last in, or last chose in Search. */
  lastCity: CityResponse | null;
  hasShownRationale: boolean;
  /** Not persisted, because a one-time permission expires when the app closes. */
  hasPromptedSinceLaunch: boolean;
}

export const useUserPositionStore = create<UserPositionState>()(
  persist(
    (): UserPositionState => ({
      position: null,
      lastCity: null,
      hasShownRationale: false,
      hasPromptedSinceLaunch: false,
    }),
    {
      name: 'userPosition',
      storage: createJSONStorage(() => createAsyncStorage('location')),
      partialize: ({position, lastCity, hasShownRationale}) => ({
        position,
        lastCity,
        hasShownRationale,
      }),
      // A position that arrived while storage was being read is the newer one.
      merge: (stored, current) => ({
        ...current,
        ...(stored as Partial<UserPositionState>),
        ...(current.position && {position: current.position}),
      }),
    },
  ),
);

/** Clears the last known position and city, in memory and in storage. */
export function clearUserPosition(): void {
  useUserPositionStore.setState(useUserPositionStore.getInitialState());
}
