import type {AuthTokens, TokenStorage} from '../platform';
import type {ApiClient} from './apiClient';
import {toApiError} from './apiError';
import {exchangeRefreshToken} from './auth';

interface AuthSessionOptions {
  tokens: AuthTokens;
  tokenStorage: TokenStorage;
  /** A client with no session, for the refresh call. */
  publicApi: ApiClient;
  /** Called once, when the server refuses the session's credentials. */
  onExpired(): void;
}

/** The tokens of one sign-in, and their rotation. */
export class AuthSession {
  tokens: AuthTokens;
  isEnded = false;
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

  /** Ends the session if `request` gets the API's 401. A timeout or 5xx never does. */
  async expireIfRefused<Result>(request: Promise<Result>): Promise<Result> {
    try {
      return await request;
    } catch (error) {
      if (toApiError(error).status === 401 && !this.isEnded) {
        this.end();
        this.options.onExpired();
      }
      throw toApiError(error);
    }
  }

  end(): void {
    this.isEnded = true;
  }

  private async rotateTokens(): Promise<void> {
    const {publicApi, tokenStorage} = this.options;
    const tokens = await this.expireIfRefused(
      exchangeRefreshToken(publicApi, this.tokens.refreshToken),
    );
    if (!this.isEnded) {
      // Stored before use: using the new refresh token invalidates the stored one.
      await tokenStorage.saveTokens(tokens);
      this.tokens = tokens;
    }
  }
}
