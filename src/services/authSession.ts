import type {AuthTokens, TokenStorage} from '../platform';
import type {ApiClient} from './apiClient';
import {toApiError} from './apiError';
import {exchangeRefreshToken} from './auth';

interface AuthSessionOptions {
  tokens: AuthTokens;
  tokenStorage: TokenStorage;
  /** A client with no session, for the refresh call. */
  publicApi: ApiClient;
  /** Called once, when the server refuses the refresh token. */
  onRefused(): void;
}

/** The tokens of one sign-in, and their rotation. */
export class AuthSession {
  tokens: AuthTokens;
  isEnded = false;
  /** True only after the error code `account_deleted`. Any other refusal is an expired sign-in. */
  isAccountDeleted = false;
  private readonly options: AuthSessionOptions;
  private activeRefresh: Promise<void> | null = null;

  constructor(options: AuthSessionOptions) {
    this.tokens = options.tokens;
    this.options = options;
  }

  /** Replaces `refusedAccessToken`. Concurrent and late callers share one refresh. */
  async refreshTokens(refusedAccessToken: string): Promise<void> {
    if (refusedAccessToken === this.tokens.accessToken) {
      this.activeRefresh ??= this.rotateTokens().finally(() => {
        this.activeRefresh = null;
      });
      await this.activeRefresh;
    }
  }

  end(): void {
    this.isEnded = true;
  }

  /** Only the API's refusal of the refresh token ends the session; a timeout or 5xx does not. */
  private async rotateTokens(): Promise<void> {
    const {publicApi, tokenStorage, onRefused} = this.options;
    try {
      const tokens = await exchangeRefreshToken(
        publicApi,
        this.tokens.refreshToken,
      );
      if (!this.isEnded) {
        // Stored before use: using the new refresh token invalidates the stored one.
        await tokenStorage.saveTokens(tokens);
        this.tokens = tokens;
      }
    } catch (cause) {
      const error = toApiError(cause);
      if (error.status === 401 && !this.isEnded) {
        this.end();
        this.isAccountDeleted = error.code === 'account_deleted';
        onRefused();
      }
      throw error;
    }
  }
}
