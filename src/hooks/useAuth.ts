import {useMemo} from 'react';
import {useStore} from 'zustand';

import {useAccountManager} from '../context/AuthProvider';
import {usePlatform} from '../context/PlatformProvider';
import type {AuthTokens} from '../platform';
import type {ApiClient} from '../services/apiClient';
import type {Account, AccountState} from '../sync/accountManager';
import type {SyncEngine} from '../sync/syncEngine';
import type {CurrentUser} from '../types/models';
import {clearUserPosition} from './userPositionStore';

export type AuthStatus = 'loading' | 'signedOut' | 'needsHandle' | 'signedIn';

export interface Auth {
  status: AuthStatus;
  /** True if the server ended the last sign-in. Unsent changes wait for that user. */
  isSessionExpired: boolean;
  signIn(tokens: AuthTokens): Promise<void>;
  /** Deletes the user's data from the device without asking. */
  signOut(): Promise<void>;
  /** Takes a response that holds the signed-in user's whole record. */
  updateUser(user: CurrentUser): void;
}

function getAuthStatus({phase, account}: AccountState): AuthStatus {
  if (phase === 'active') {
    return account?.user.handle ? 'signedIn' : 'needsHandle';
  }
  return phase === 'loading' ? 'loading' : 'signedOut';
}

export function useAuth(): Auth {
  const manager = useAccountManager();
  const {files} = usePlatform();
  const status = useStore(manager.store, getAuthStatus);
  const phase = useStore(manager.store, state => state.phase);
  return useMemo(() => {
    // Exported files hold private notes.
    function clearDeviceData(): Promise<void> {
      clearUserPosition();
      return files.clearCacheFiles();
    }
    return {
      status,
      isSessionExpired: phase === 'expired',
      signIn: async tokens => {
        // An expired sign-in leaves these behind, and `tokens` may be another user's.
        await clearDeviceData().catch(() => {});
        await manager.signIn(tokens);
      },
      signOut: async () => {
        await manager.signOut();
        await clearDeviceData();
      },
      updateUser: user => manager.updateUser(user),
    };
  }, [files, manager, phase, status]);
}

function useAccountField<Name extends keyof Account>(
  name: Name,
): Account[Name] {
  return useStore(useAccountManager().store, ({account}) => {
    if (account === null) {
      throw new Error(`The account's ${name} is unavailable before sign-in.`);
    }
    return account[name];
  });
}

export function useCurrentUser(): CurrentUser {
  return useAccountField('user');
}

/** Returns the signed-in user's API client, to pass to a service function. */
export function useApi(): ApiClient {
  return useAccountField('api');
}

export function useSyncEngine(): SyncEngine {
  return useAccountField('engine');
}

/** Returns the API client for routes that need no sign-in. */
export function usePublicApi(): ApiClient {
  return useAccountManager().publicApi;
}
