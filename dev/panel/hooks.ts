import {useMutation, useQuery} from '@tanstack/react-query';

import {USER_STORAGE_KEY} from '../../src/sync/storedAccount';
import {deviceStorage} from '../../src/sync/deviceStorage';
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
    mutationFn: async (email: string) => {
      const tokens = await devApi.signIn(email);
      // The app would otherwise start as the cached user, with the new user's tokens.
      await deviceStorage.removeItem(USER_STORAGE_KEY);
      await platform.tokenStorage.saveTokens(tokens);
    },
    onSuccess: reloadApp,
  });
}
