import axios, {
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import type {TokensResponse} from '../../src/types/api';
import type {CurrentUser, Place, SavedPlace} from '../../src/types/models';
import {createUser} from '../factories';
import {
  FakeResponse,
  createErrorResponse,
  matchRoute,
  type FakeRequest,
  type RouteHandler,
} from './http';
import {routeRegistrars} from './routes';

/** Handles one request. `respond` runs the route and returns its response. */
type Interceptor = (
  request: FakeRequest,
  respond: () => Promise<FakeResponse>,
) => Promise<FakeResponse | 'disconnect'> | FakeResponse | 'disconnect';

export interface ServerData {
  user?: CurrentUser;
  /** Places that are not saved. Those of `savedPlaces` are added to them. */
  places?: Place[];
  savedPlaces?: SavedPlace[];
}

const PUBLIC_ROUTE = /^(POST \/auth\/|GET \/config$)/;

/**
 * Answers the app's axios calls. It stores rows and follows scripts; the real
 * server's rules are tested against the real server.
 */
export class InMemoryServer {
  user: CurrentUser;
  readonly places = new Map<string, Place>();
  /** By place id. */
  readonly savedPlaces = new Map<string, SavedPlace>();
  minSupportedVersion = '0.0.0';
  /** While false, no request arrives. */
  isReachable = true;
  /** Every request that arrived, in order. */
  readonly requests: FakeRequest[] = [];
  readonly validAccessTokens = new Set<string>();
  /** The keys of the writes that were applied. */
  readonly idempotencyKeys = new Set<string>();
  private readonly routes: [string, RouteHandler<never>][] = [];
  private readonly interceptors: [string, Interceptor][] = [];
  private tokenCount = 0;

  constructor({user, places = [], savedPlaces = []}: ServerData = {}) {
    this.user = user ?? createUser();
    for (const savedPlace of savedPlaces) {
      this.savedPlaces.set(savedPlace.place.id, savedPlace);
      this.places.set(savedPlace.place.id, savedPlace.place);
    }
    places.forEach(place => this.places.set(place.id, place));
    routeRegistrars.forEach(registerRoutes => registerRoutes(this));
  }

  /** Makes this server answer every API client that is created from now on. */
  install(): void {
    axios.defaults.adapter = config => this.handleAxiosRequest(config);
  }

  /** Adds or replaces a route, such as `PATCH /visits/{visit_id}`. The latest match wins. */
  on<Body = unknown>(pattern: string, handler: RouteHandler<Body>): void {
    this.routes.unshift([pattern, handler]);
  }

  /** Hands the next request that matches `pattern` to `interceptor`. */
  interceptNext(pattern: string, interceptor: Interceptor): void {
    this.interceptors.push([pattern, interceptor]);
  }

  refuseNext(
    pattern: string,
    status: number,
    code: string,
    message: string,
  ): void {
    this.interceptNext(pattern, () =>
      createErrorResponse(status, code, message),
    );
  }

  /** Runs the next matching request, and disconnects before the response. */
  dropNextResponse(pattern: string): void {
    this.interceptNext(pattern, async (_, respond) => {
      await respond();
      return 'disconnect' as const;
    });
  }

  /** Runs the next matching request, and responds when the returned function is called. */
  delayNextResponse(pattern: string): () => void {
    let release!: () => void;
    const released = new Promise<void>(resolve => {
      release = resolve;
    });
    this.interceptNext(pattern, async (_, respond) => {
      const response = await respond();
      await released;
      return response;
    });
    return release;
  }

  /** Refuses the current access tokens, and then the next refresh with `code`. */
  endSignIn(code: 'invalid_refresh_token' | 'account_deleted'): void {
    this.validAccessTokens.clear();
    this.refuseNext('POST /auth/refresh', 401, code, 'Please sign in again.');
  }

  getRequests(pattern: string): FakeRequest[] {
    return this.requests.filter(({route}) => matchRoute(pattern, route));
  }

  issueTokens(): TokensResponse {
    this.tokenCount += 1;
    const accessToken = `access-${this.tokenCount}`;
    this.validAccessTokens.add(accessToken);
    return {
      access_token: accessToken,
      refresh_token: `refresh-${this.tokenCount}`,
    };
  }

  private async handleAxiosRequest(
    config: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> {
    const result = this.isReachable
      ? await this.receive(toFakeRequest(config))
      : 'disconnect';
    if (result === 'disconnect') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const {status, headers, body} = result;
    const response = {status, statusText: '', headers, data: body, config};
    if (!config.validateStatus?.(status)) {
      throw new AxiosError(`HTTP ${status}`, undefined, config, null, response);
    }
    return response;
  }

  private receive(request: FakeRequest): ReturnType<Interceptor> {
    this.requests.push(request);
    const respond = async () => {
      const {status, body, headers} = await this.respond(request);
      return new FakeResponse(status, JSON.stringify(body), headers);
    };
    const index = this.interceptors.findIndex(([pattern]) =>
      matchRoute(pattern, request.route),
    );
    if (index === -1) {
      return respond();
    }
    const [[, interceptor]] = this.interceptors.splice(index, 1);
    return interceptor(request, respond);
  }

  private async respond(request: FakeRequest): Promise<FakeResponse> {
    const token = request.headers.authorization?.replace('Bearer ', '') ?? '';
    const key = request.headers['idempotency-key'];
    if (
      !PUBLIC_ROUTE.test(request.route) &&
      !this.validAccessTokens.has(token)
    ) {
      return createErrorResponse(401, 'invalid_token', 'Please sign in again.');
    }
    if (key && this.idempotencyKeys.has(key)) {
      return new FakeResponse(204);
    }
    const response = await this.runRoute(request);
    if (key && response.status < 300) {
      this.idempotencyKeys.add(key);
    }
    return response;
  }

  private async runRoute(request: FakeRequest): Promise<FakeResponse> {
    const route = this.routes.find(([pattern]) =>
      matchRoute(pattern, request.route),
    );
    if (!route) {
      return createErrorResponse(404, 'not_found', `No ${request.route}.`);
    }
    const [pattern, handler] = route;
    const params = {...request.params, ...matchRoute(pattern, request.route)};
    try {
      const result = await handler({...request, params} as FakeRequest<never>);
      return result instanceof FakeResponse
        ? result
        : new FakeResponse(result === undefined ? 204 : 200, result);
    } catch (error) {
      if (error instanceof FakeResponse) {
        return error;
      }
      // The app would show this as a failed request; the log fails the test.
      console.error(error);
      throw error;
    }
  }
}

function toFakeRequest(config: InternalAxiosRequestConfig): FakeRequest {
  const {data} = config;
  return {
    route: `${config.method?.toUpperCase()} ${config.url}`,
    params: config.params ?? {},
    body: typeof data === 'string' ? JSON.parse(data) : data,
    headers: Object.fromEntries(
      Object.entries(config.headers.toJSON(true)).map(([name, value]) => [
        name.toLowerCase(),
        String(value),
      ]),
    ),
  };
}
