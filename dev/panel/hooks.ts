import {useMutation, useQuery} from '@tanstack/react-query';

import {useDevTools} from './context';

const POLL_INTERVAL_MS = 1000;

/** The panel is outside the app's providers, so it polls the token storage. */
export function useStoredTokens() {
  const {platform} = useDevTools();
  return useQuery({
    queryKey: ['tokens'],
    queryFn: () => platform.tokenStorage.loadTokens(),
    refetchInterval: POLL_INTERVAL_MS,
  }).data;
}

export function useLatestSignInCode() {
  const {devApi} = useDevTools();
  return useQuery({
    queryKey: ['signInCodes'],
    queryFn: devApi.listSignInCodes,
    refetchInterval: POLL_INTERVAL_MS,
  }).data?.[0];
}

export function useDemoAccounts() {
  const {devApi} = useDevTools();
  return useQuery({queryKey: ['accounts'], queryFn: devApi.listAccounts}).data;
}

export function useDemoSignIn() {
  const {devApi, platform, reloadApp} = useDevTools();
  return useMutation({
    mutationFn: async (email: string) =>
      platform.tokenStorage.saveTokens(await devApi.signIn(email)),
    onSuccess: reloadApp,
  });
}
