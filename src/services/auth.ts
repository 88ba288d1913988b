import type {AppleCredential, AuthTokens} from '../platform';
import type {AppleSignInRequest, CodeVerificationRequest} from '../types/api';
import {zTokensResponse} from '../types/api/zod.gen';
import type {ApiClient} from './apiClient';

/** Posts credentials to a route that answers with tokens. */
async function fetchTokens(
  api: ApiClient,
  url: string,
  data: object,
): Promise<AuthTokens> {
  const body = await api.fetchJson(zTokensResponse, {
    method: 'POST',
    url,
    data,
  });
  return {accessToken: body.access_token, refreshToken: body.refresh_token};
}

export async function requestSignInCode(
  api: ApiClient,
  email: string,
): Promise<void> {
  await api.request({method: 'POST', url: '/auth/code/request', data: {email}});
}

export function verifySignInCode(
  api: ApiClient,
  credentials: CodeVerificationRequest,
): Promise<AuthTokens> {
  return fetchTokens(api, '/auth/code/verify', credentials);
}

export function verifyAppleCredential(
  api: ApiClient,
  credential: AppleCredential,
): Promise<AuthTokens> {
  return fetchTokens(api, '/auth/apple', {
    identity_token: credential.identityToken,
    authorization_code: credential.authorizationCode,
    nonce: credential.nonce,
    full_name: credential.fullName,
  } satisfies AppleSignInRequest);
}

export function exchangeRefreshToken(
  api: ApiClient,
  refreshToken: string,
): Promise<AuthTokens> {
  return fetchTokens(api, '/auth/refresh', {refresh_token: refreshToken});
}

export async function revokeRefreshToken(
  api: ApiClient,
  refreshToken: string,
): Promise<void> {
  await api.request({
    method: 'POST',
    url: '/auth/sign-out',
    data: {refresh_token: refreshToken},
  });
}
