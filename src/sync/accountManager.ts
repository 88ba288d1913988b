import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import type {QueryClient} from '@tanstack/react-query';
import {createStore} from 'zustand/vanilla';

import type {AuthTokens, TokenStorage} from '../platform';
import {ApiClient} from '../services/apiClient';
import {revokeRefreshToken} from '../services/auth';
import {AuthSession} from '../services/authSession';
import {fetchCurrentUser} from '../services/users';
import {zCurrentUserResponse} from '../types/api/zod.gen';
import type {CurrentUser} from '../types/models';
import {createStoredSchema} from './migrations';
import {
  SERVER_CONFIG_QUERY_KEY,
  getServerTime,
  type ServerConfig,
} from './serverConfig';
import {readCachedValue} from './storage';
import {SyncEngine} from './syncEngine';

export const USER_STORAGE_KEY = 'currentUser';

/** Returns the cached record of the signed-in user, or null if it is missing or unreadable. */
export function readStoredUser(
  storage: AsyncStorage,
): Promise<CurrentUser | null> {
  const schema = createStoredSchema(USER_STORAGE_KEY, zCurrentUserResponse);
  return readCachedValue(storage, USER_STORAGE_KEY, schema);
}

export interface Account {
  user: CurrentUser;
  api: ApiClient;
  engine: SyncEngine;
}

export interface AccountState {
  phase: 'loading' | 'active' | 'signedOut' | 'expired';
  /** Outlives the `active` phase, for sheets that are still animating out. */
  account: Account | null;
}

export interface AccountManagerOptions {
  apiUrl: string;
  queryClient: QueryClient;
  storage: AsyncStorage;
  tokenStorage: TokenStorage;
}

/** Signs users in and out, and runs the sync engine of the signed-in one. */
export class AccountManager {
  readonly publicApi: ApiClient;
  readonly store = createStore<AccountState>(() => ({
    phase: 'loading',
    account: null,
  }));
  private readonly options: AccountManagerOptions;
  private session: AuthSession | null = null;

  constructor(options: AccountManagerOptions) {
    this.options = options;
    this.publicApi = new ApiClient(options.apiUrl);
  }

  /** Resumes the stored sign-in. Waits for the server only if the cached user is unreadable. */
  async restore(signal?: AbortSignal): Promise<void> {
    const {storage, tokenStorage} = this.options;
    const tokens = await tokenStorage.loadTokens().catch(() => null);
    if (signal?.aborted) {
      return;
    }
    if (tokens) {
      const api = this.startSession(tokens);
      const user =
        (await readStoredUser(storage)) ??
        (await fetchCurrentUser(api).catch(() => null));
      if (user) {
        return this.activate(user, api);
      }
    }
    this.store.setState({phase: 'signedOut'});
  }

  async signIn(tokens: AuthTokens): Promise<void> {
    const {queryClient, storage, tokenStorage} = this.options;
    await this.stop();
    // Removed first, so that a crash cannot pair these tokens with another user's outbox.
    await storage.removeItem(USER_STORAGE_KEY);
    await tokenStorage.saveTokens(tokens);
    const api = this.startSession(tokens);
    void queryClient.invalidateQueries({queryKey: SERVER_CONFIG_QUERY_KEY});
    await this.activate(await fetchCurrentUser(api), api);
  }

  /** Deletes the user's data from the device, unsent changes included. */
  async signOut(): Promise<void> {
    const {storage, tokenStorage} = this.options;
    const {session} = this;
    await this.stop();
    await tokenStorage.clearTokens();
    await storage.removeItem(USER_STORAGE_KEY);
    await this.store.getState().account?.engine.erase();
    this.store.setState({phase: 'signedOut'});
    this.removeUserQueries();
    if (session) {
      // Without a connection the token stays unused until it expires.
      const {refreshToken} = session.tokens;
      revokeRefreshToken(this.publicApi, refreshToken).catch(() => {});
    }
  }

  /** Replaces the signed-in user's record. A late record of another user is ignored. */
  updateUser(user: CurrentUser): void {
    const {phase, account} = this.store.getState();
    if (
      phase === 'active' &&
      account?.user.id === user.id &&
      !this.session?.isEnded
    ) {
      this.store.setState({account: {...account, user}});
      // The next start refetches a user that could not be cached.
      this.options.storage
        .setItem(USER_STORAGE_KEY, JSON.stringify(user))
        .catch(() => {});
    }
  }

  /** Ends all background work, and leaves the storage as it is. */
  async stop(): Promise<void> {
    this.session?.end();
    await this.store.getState().account?.engine.stop();
  }

  private startSession(tokens: AuthTokens): ApiClient {
    this.session = new AuthSession({
      tokens,
      tokenStorage: this.options.tokenStorage,
      publicApi: this.publicApi,
      onExpired: () => {
        void this.expire();
      },
    });
    return new ApiClient(this.options.apiUrl, this.session);
  }

  private async activate(user: CurrentUser, api: ApiClient): Promise<void> {
    const {queryClient, storage} = this.options;
    this.removeUserQueries();
    const engine = new SyncEngine({
      userId: user.id,
      api,
      queryClient,
      storage,
      getServerTime: () =>
        getServerTime(
          queryClient.getQueryData<ServerConfig>(SERVER_CONFIG_QUERY_KEY),
        ),
    });
    await engine.load();
    if (!api.session?.isEnded) {
      engine.start();
      this.store.setState({phase: 'active', account: {user, api, engine}});
      this.updateUser(user);
    }
  }

  /** The user's outbox and snapshots stay in the storage until the same user returns. */
  private async expire(): Promise<void> {
    await this.stop();
    this.store.setState({phase: 'expired'});
    this.removeUserQueries();
    await this.options.tokenStorage.clearTokens();
  }

  private removeUserQueries(): void {
    this.options.queryClient.removeQueries({
      predicate: ({queryKey}) => queryKey[0] !== SERVER_CONFIG_QUERY_KEY[0],
    });
  }
}
