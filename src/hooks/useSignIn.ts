import {useMutation} from '@tanstack/react-query';
import {useRef} from 'react';

import type {AuthTokens} from '../platform';
import {toApiError} from '../services/apiError';
import {requestSignInCode, verifySignInCode} from '../services/auth';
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
