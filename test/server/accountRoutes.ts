import type {
  AppConfigResponse,
  CodeVerificationRequest,
  HandleAvailabilityResponse,
  HandleRequest,
} from '../../src/types/api';
import {createErrorResponse} from './http';
import type {InMemoryServer} from './InMemoryServer';

export const SIGN_IN_CODE = '123456';
export const TAKEN_HANDLE = 'taken';

export function registerAccountRoutes(server: InMemoryServer): void {
  server.on('GET /config', (): AppConfigResponse => ({
    min_supported_version: server.minSupportedVersion,
    server_time: new Date().toISOString(),
  }));
  server.on('POST /auth/code/request', () => undefined);
  server.on<CodeVerificationRequest>('POST /auth/code/verify', ({body}) =>
    body.code === SIGN_IN_CODE
      ? server.issueTokens()
      : createErrorResponse(400, 'invalid_code', 'That code isn’t right.'),
  );
  server.on('POST /auth/refresh', () => server.issueTokens());
  server.on('POST /auth/sign-out', () => undefined);
  server.on('GET /me', () => server.user);
  server.on(
    'GET /handle/availability',
    ({params}): HandleAvailabilityResponse => ({
      is_available: params.handle !== TAKEN_HANDLE,
    }),
  );
  server.on<HandleRequest>('PUT /handle', ({body}) => {
    server.user = {...server.user, handle: body.handle};
    return server.user;
  });
}
