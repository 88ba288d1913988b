import {createHash} from 'node:crypto';

import type {ErrorResponse} from '../../src/types/api';

export interface FakeRequest<Body = unknown> {
  /** The method and the path, such as `POST /visits`. */
  route: string;
  /** Path and query parameters. */
  params: Record<string, string>;
  body: Body;
  /** By lower-case name. */
  headers: Record<string, string | undefined>;
}

/** Returns the JSON body, undefined for a 204, or a `FakeResponse`; or throws one. */
export type RouteHandler<Body> = (request: FakeRequest<Body>) => unknown;

export class FakeResponse {
  readonly status: number;
  readonly body: unknown;
  readonly headers: Record<string, string>;

  constructor(status: number, body?: unknown, headers = {}) {
    this.status = status;
    this.body = body;
    this.headers = headers;
  }
}

export function createErrorResponse(
  status: number,
  code: string,
  message: string,
): FakeResponse {
  return new FakeResponse(status, {code, message} satisfies ErrorResponse);
}

/** Answers a snapshot route, with a hash of the items as the ETag. */
export function createSnapshotResponse(
  request: FakeRequest,
  items: Iterable<unknown>,
): FakeResponse {
  const body = {items: [...items]};
  const etag = createHash('sha1').update(JSON.stringify(body)).digest('hex');
  return request.headers['if-none-match'] === etag
    ? new FakeResponse(304)
    : new FakeResponse(200, body, {etag});
}

const expressionsByPattern = new Map<string, RegExp>();

/** Returns the path parameters, or null if `route` does not match `pattern`. */
export function matchRoute(
  pattern: string,
  route: string,
): Record<string, string> | null {
  if (!expressionsByPattern.has(pattern)) {
    const source = pattern.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)');
    expressionsByPattern.set(pattern, new RegExp(`^${source}$`));
  }
  const match = expressionsByPattern.get(pattern).exec(route);
  return match && {...match.groups};
}
