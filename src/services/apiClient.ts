import axios, {
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import type {ZodType} from 'zod';

import {toApiError} from './apiError';
import type {AuthSession} from './authSession';

const REQUEST_TIMEOUT_MS = 15_000;

/** The result of a write whose idempotency key the server had already recorded. */
export const ALREADY_APPLIED = 'already_applied';

export type WriteResult<Body> = Body | typeof ALREADY_APPLIED;

export interface WriteContext {
  idempotencyKey: string;
  /** When the user made the change, by the server's clock. */
  updatedAt: string;
}

export function parseResponse<Body>(
  schema: ZodType<Body>,
  response: AxiosResponse<unknown>,
): Body {
  const result = schema.safeParse(response.data);
  if (!result.success) {
    throw toApiError(result.error);
  }
  return result.data;
}

/**
 * Every method rejects with an `ApiError`. A client is bound to one `session`
 * permanently, so a late retry can never carry another user's token.
 */
export class ApiClient {
  readonly session: AuthSession | null;
  private readonly http: AxiosInstance;

  constructor(baseUrl: string, session: AuthSession | null = null) {
    this.session = session;
    this.http = axios.create({
      baseURL: baseUrl,
      timeout: REQUEST_TIMEOUT_MS,
      // Serializes an array as a repeated parameter, as FastAPI expects.
      paramsSerializer: {indexes: null},
    });
  }

  /** Sends a request. After a 401 it refreshes the access token and repeats once. */
  async request(config: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
    const {session} = this;
    if (session === null) {
      return this.sendRequest(config);
    }
    const {accessToken} = session.tokens;
    try {
      return await this.sendRequest(config, accessToken);
    } catch (error) {
      if (toApiError(error).status !== 401 || session.isEnded) {
        throw error;
      }
    }
    await session.refreshTokens(accessToken);
    // A second 401 signs nobody out: the new token can expire while the app is suspended.
    return this.sendRequest(config, session.tokens.accessToken);
  }

  /** Sends a request and validates the response body against `schema`. */
  async fetchJson<Body>(
    schema: ZodType<Body>,
    config: AxiosRequestConfig,
  ): Promise<Body> {
    return parseResponse(schema, await this.request(config));
  }

  /**
   * Sends an outbox write, with its idempotency key and `updated_at`. For a
   * route that always answers 204, use `requestWrite`.
   */
  async writeJson<Body>(
    schema: ZodType<Body>,
    config: AxiosRequestConfig<object>,
    context: WriteContext,
  ): Promise<WriteResult<Body>> {
    const response = await this.requestWrite(config, context);
    return response.status === 204
      ? ALREADY_APPLIED
      : parseResponse(schema, response);
  }

  requestWrite(
    config: AxiosRequestConfig<object>,
    {idempotencyKey, updatedAt}: WriteContext,
  ): Promise<AxiosResponse<unknown>> {
    const fieldsKey = config.method === 'DELETE' ? 'params' : 'data';
    return this.request({
      ...config,
      [fieldsKey]: {...config[fieldsKey], updated_at: updatedAt},
      headers: {'Idempotency-Key': idempotencyKey},
    });
  }

  private async sendRequest(
    config: AxiosRequestConfig,
    accessToken?: string,
  ): Promise<AxiosResponse<unknown>> {
    const authorization = accessToken && `Bearer ${accessToken}`;
    try {
      return await this.http.request({
        ...config,
        headers: {...config.headers, Authorization: authorization},
      });
    } catch (error) {
      throw toApiError(error);
    }
  }
}
