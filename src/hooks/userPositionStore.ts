import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

import type {Position} from '../platform';

interface UserPositionState {
  position: Position | null;
  hasShownRationale: boolean;
  /** Not persisted, because a one-time permission expires when the app closes. */
  hasPromptedSinceLaunch: boolean;
}

export const useUserPositionStore = create<UserPositionState>()(
  persist(
    (): UserPositionState => ({
      position: null,
      hasShownRationale: false,
      hasPromptedSinceLaunch: false,
    }),
    {
      name: 'userPosition',
      storage: createJSONStorage(() => createAsyncStorage('location')),
      partialize: ({position, hasShownRationale}) => ({
        position,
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

/** Forgets the last known position, in memory and in storage. */
export function clearUserPosition(): void {
  useUserPositionStore.setState(useUserPositionStore.getInitialState());
}
