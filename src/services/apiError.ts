import {isAxiosError} from 'axios';

import {i18n} from '../i18n';
import {zErrorResponse} from '../types/api/zod.gen';

/** The failure of any API call. `message` is fit to show to the user. */
export class ApiError extends Error {
  /** The server's error code, or `offline`, `timeout` or `unexpected_response`. */
  readonly code: string;
  /** The HTTP status; null unless the response had the API's error body. */
  readonly status: number | null;

  constructor(code: string, message: string, status: number | null = null) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
  }

  get isConnectionError(): boolean {
    return this.code === 'offline' || this.code === 'timeout';
  }

  /** True if the API refused the request, so that repeating it cannot succeed. */
  get isRefusal(): boolean {
    return (
      this.status !== null &&
      this.status < 500 &&
      ![401, 408, 429].includes(this.status)
    );
  }
}

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (isAxiosError(error)) {
    if (!error.response) {
      return error.code === 'ECONNABORTED'
        ? new ApiError('timeout', i18n.t('sync.errors.timeout'))
        : new ApiError('offline', i18n.t('sync.errors.offline'));
    }
    // A response without this body comes from a proxy or a captive portal.
    const body = zErrorResponse.safeParse(error.response.data).data;
    if (body) {
      return new ApiError(body.code, body.message, error.response.status);
    }
  }
  return new ApiError('unexpected_response', i18n.t('sync.errors.unexpected'));
}

/** A `catch` handler for removals, for which a missing row means success. */
export function ignoreNotFound(error: unknown): undefined {
  if (toApiError(error).status !== 404) {
    throw error;
  }
}
