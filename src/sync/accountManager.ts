import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import type {QueryClient} from '@tanstack/react-query';
import {createStore} from 'zustand/vanilla';

import type {AuthTokens, TokenStorage} from '../platform';
import {ApiClient} from '../services/apiClient';
import {revokeRefreshToken} from '../services/auth';
import {AuthSession} from '../services/authSession';
import {fetchCurrentUser} from '../services/users';
import type {CurrentUser} from '../types/models';
import {
  SERVER_CONFIG_QUERY_KEY,
  getServerTime,
  type ServerConfig,
} from './serverConfig';
import {findUnsentDisplayName} from './social/socialOperations';
import {
  USER_STORAGE_KEY,
  eraseStoredAccount,
  readStoredUser,
} from './storedAccount';
import {SyncEngine} from './syncEngine';

export interface Account {
  user: CurrentUser;
  api: ApiClient;
  engine: SyncEngine;
}

export interface AccountState {
  phase:
    | 'loading'
    | 'restoreFailed'
    | 'active'
    | 'signedOut'
    | 'expired'
    | 'deleted';
  /** Outlives the `active` phase, for sheets that are still animating out. */
  account: Account | null;
}

interface AccountManagerOptions {
  apiUrl: string;
  queryClient: QueryClient;
  storage: AsyncStorage;
  tokenStorage: TokenStorage;
  /** Deletes the private data that is kept outside `storage`. */
  clearDeviceData(): Promise<void>;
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
  /** The user of `session`, once known. Until then `store` may hold the previous user. */
  private userId: string | null = null;
  private restoreController: AbortController | null = null;

  constructor(options: AccountManagerOptions) {
    this.options = options;
    this.publicApi = new ApiClient(options.apiUrl);
  }

  /** Resumes the stored sign-in. Waits for the server only if the cached user is unreadable. */
  async restore(): Promise<void> {
    this.restoreController = new AbortController();
    const {signal} = this.restoreController;
    this.store.setState({phase: 'loading'});
    try {
      await this.resumeStoredSession(signal);
    } catch {
      // Continuing without the stored outbox would send later writes out of order.
      if (!signal.aborted) {
        this.store.setState({phase: 'restoreFailed'});
      }
    }
  }

  /** Leads from a failed `restore` to Sign-in. The stored data waits for its user. */
  skipRestore(): void {
    this.store.setState({phase: 'signedOut'});
  }

  async signIn(tokens: AuthTokens): Promise<void> {
    const {queryClient, storage, tokenStorage, clearDeviceData} = this.options;
    await this.stop();
    // An expired sign-in leaves this data behind, and `tokens` may be another user's.
    await clearDeviceData().catch(() => {});
    // Removed first, so that a crash cannot pair these tokens with another user's outbox.
    await storage.removeItem(USER_STORAGE_KEY);
    await tokenStorage.saveTokens(tokens);
    const api = this.startSession(tokens);
    void queryClient.invalidateQueries({queryKey: SERVER_CONFIG_QUERY_KEY});
    await this.activateAccount(await fetchCurrentUser(api), api);
  }

  /** Deletes the user's data from the device, unsent changes included. */
  async signOut(): Promise<void> {
    const {session} = this;
    await this.stop();
    try {
      await this.options.tokenStorage.clearTokens();
      await this.eraseUserData();
    } catch (error) {
      // The screens must not stay open on the stopped engine, which sends nothing.
      await this.restore();
      throw error;
    }
    this.deactivateAccount('signedOut');
    if (session) {
      // Without a connection the token stays unused until it expires.
      const {refreshToken} = session.tokens;
      revokeRefreshToken(this.publicApi, refreshToken).catch(() => {});
    }
    await this.options.clearDeviceData();
  }

  /** Replaces the signed-in user's record, except for an unsent name. Ignores another user's. */
  updateUser(record: CurrentUser): void {
    const {phase, account} = this.store.getState();
    if (
      phase === 'active' &&
      account?.user.id === record.id &&
      !this.session?.isEnded
    ) {
      const unsentName = findUnsentDisplayName(
        account.engine.outbox.operations,
      );
      const user = {...record, display_name: unsentName ?? record.display_name};
      this.store.setState({account: {...account, user}});
      // The next start refetches a user that could not be cached.
      this.options.storage
        .setItem(USER_STORAGE_KEY, JSON.stringify(user))
        .catch(() => {});
    }
  }

  /** Ends all background work, and leaves the storage as it is. */
  async stop(): Promise<void> {
    this.restoreController?.abort();
    this.session?.end();
    await this.store.getState().account?.engine.stop();
  }

  private async resumeStoredSession(signal: AbortSignal): Promise<void> {
    const {storage, tokenStorage} = this.options;
    const tokens = await tokenStorage.loadTokens();
    if (signal.aborted) {
      return;
    }
    if (tokens === null) {
      return this.store.setState({phase: 'signedOut'});
    }
    const api = this.startSession(tokens);
    const user =
      (await readStoredUser(storage)) ?? (await fetchCurrentUser(api));
    await this.activateAccount(user, api);
  }

  private startSession(tokens: AuthTokens): ApiClient {
    const session = new AuthSession({
      tokens,
      tokenStorage: this.options.tokenStorage,
      publicApi: this.publicApi,
      onRefused: () => {
        // After a failure the tokens are still stored, so the next start repeats this.
        this.endRefusedSession(session).catch(() => {});
      },
    });
    this.session = session;
    this.userId = null;
    return new ApiClient(this.options.apiUrl, session);
  }

  private async activateAccount(
    user: CurrentUser,
    api: ApiClient,
  ): Promise<void> {
    const {queryClient, storage} = this.options;
    this.userId = user.id;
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

  private deactivateAccount(phase: 'signedOut' | 'expired' | 'deleted'): void {
    this.store.setState({phase});
    this.removeUserQueries();
  }

  /** Unless the account was deleted, its data stays until the same user returns. */
  private async endRefusedSession({
    isAccountDeleted,
  }: AuthSession): Promise<void> {
    await this.stop();
    this.deactivateAccount(isAccountDeleted ? 'deleted' : 'expired');
    if (isAccountDeleted) {
      await this.eraseUserData();
      await this.options.clearDeviceData();
    }
    await this.options.tokenStorage.clearTokens();
  }

  private async eraseUserData(): Promise<void> {
    if (this.userId !== null) {
      await eraseStoredAccount(this.options.storage, this.userId);
    }
  }

  private removeUserQueries(): void {
    this.options.queryClient.removeQueries({
      predicate: ({queryKey}) => queryKey[0] !== SERVER_CONFIG_QUERY_KEY[0],
    });
  }
}
