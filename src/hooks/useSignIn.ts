import {useMutation} from '@tanstack/react-query';
import {useRef} from 'react';

import {usePlatform} from '../context/PlatformProvider';
import {i18n} from '../i18n';
import type {AuthTokens} from '../platform';
import {ApiError, toApiError} from '../services/apiError';
import {
  requestSignInCode,
  verifyAppleCredential,
  verifySignInCode,
} from '../services/auth';
import type {CodeVerificationRequest} from '../types/api';
import {useAuth, usePublicApi} from './useAuth';

export function useRequestSignInCode() {
  const api = usePublicApi();
  return useMutation({
    mutationFn: (email: string) => requestSignInCode(api, email),
  });
}

export function useVerifySignInCode() {
  const api = usePublicApi();
  const {signIn} = useAuth();
  // A code works once. If the connection drops after it, a retry reuses its tokens.
  const tokensByCredentials = useRef(new Map<string, AuthTokens>());
  return useMutation({
    mutationFn: async (credentials: CodeVerificationRequest) => {
      const key = JSON.stringify(credentials);
      const tokens =
        tokensByCredentials.current.get(key) ??
        (await verifySignInCode(api, credentials));
      tokensByCredentials.current.set(key, tokens);
      await signIn(tokens).catch(error => Promise.reject(toApiError(error)));
    },
  });
}

/** Succeeds without signing in if the user cancels Apple's sheet. */
export function useAppleSignIn() {
  const api = usePublicApi();
  const {signIn} = useAuth();
  const {appleSignIn} = usePlatform();
  // Apple supplies the name once, so a retry after a failed request reuses it.
  const fullName = useRef<string | null>(null);
  return useMutation({
    mutationFn: async () => {
      const credential = await appleSignIn.signIn().catch(() => {
        throw new ApiError('apple_failed', i18n.t('signIn.apple.failed'));
      });
      if (credential === null) {
        return;
      }
      fullName.current = credential.fullName ?? fullName.current;
      const tokens = await verifyAppleCredential(api, {
        ...credential,
        fullName: fullName.current,
      });
      await signIn(tokens).catch(error => Promise.reject(toApiError(error)));
    },
  });
}
