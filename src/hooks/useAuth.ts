import {useQueryClient} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useStore} from 'zustand';

import {
  CURRENT_USER_QUERY_KEY,
  useAccountManager,
} from '../context/AuthProvider';
import type {AuthTokens} from '../platform';
import type {ApiClient} from '../services/apiClient';
import type {Account, AccountState} from '../sync/accountManager';
import type {SyncEngine} from '../sync/syncEngine';
import type {CurrentUser} from '../types/models';

type AuthStatus =
  'loading' | 'restoreFailed' | 'signedOut' | 'needsHandle' | 'signedIn';

interface Auth {
  status: AuthStatus;
  /** True if the server ended the last sign-in. Unsent changes wait for that user. */
  isSessionExpired: boolean;
  /** True if the last sign-in ended because its account was deleted. */
  isAccountDeleted: boolean;
  /** After `restoreFailed`, reads the stored sign-in again. */
  retryRestore(): void;
  /** After `restoreFailed`, opens Sign-in. Unsent changes wait for their user. */
  skipRestore(): void;
  signIn(tokens: AuthTokens): Promise<void>;
  /** Deletes the user's data from the device without asking. */
  signOut(): Promise<void>;
  /** Replaces the signed-in user's whole record. No read that began earlier undoes it. */
  updateUser(user: CurrentUser): void;
}

function getAuthStatus({phase, account}: AccountState): AuthStatus {
  if (phase === 'active') {
    return account?.user.handle ? 'signedIn' : 'needsHandle';
  }
  return phase === 'loading' || phase === 'restoreFailed' ? phase : 'signedOut';
}

export function useAuth(): Auth {
  const manager = useAccountManager();
  const queryClient = useQueryClient();
  const status = useStore(manager.store, getAuthStatus);
  const phase = useStore(manager.store, state => state.phase);
  return useMemo(
    () => ({
      status,
      isSessionExpired: phase === 'expired',
      isAccountDeleted: phase === 'deleted',
      retryRestore: () => {
        void manager.restore();
      },
      skipRestore: () => manager.skipRestore(),
      signIn: tokens => manager.signIn(tokens),
      signOut: () => manager.signOut(),
      updateUser: user => {
        // Aborts the read's signal before it returns.
        void queryClient.cancelQueries({queryKey: CURRENT_USER_QUERY_KEY});
        manager.updateUser(user);
      },
    }),
    [manager, phase, queryClient, status],
  );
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
