import {getStateFromPath, type LinkingOptions} from '@react-navigation/native';
import {useEffect, useMemo, useRef} from 'react';
import {usePlatform} from '../context/PlatformProvider';
import {createLinking} from './linking';
import {navigationRef} from './navigationRef';

/** Returns the linking options. A link that arrives while signed out opens after sign-in. */
export function useLinking(
  isSignedIn: boolean,
): LinkingOptions<ReactNavigation.RootParamList> {
  const {publicUrl} = usePlatform().config;
  const pendingStateRef =
    useRef<ReturnType<typeof getStateFromPath>>(undefined);

  useEffect(() => {
    if (isSignedIn && pendingStateRef.current) {
      navigationRef.resetRoot(pendingStateRef.current);
      pendingStateRef.current = undefined;
    }
  }, [isSignedIn]);

  return useMemo(
    () => ({
      ...createLinking(publicUrl),
      getStateFromPath(path, config) {
        const state = getStateFromPath(path, config);
        if (isSignedIn) {
          return state;
        }
        pendingStateRef.current = state ?? pendingStateRef.current;
        return undefined;
      },
    }),
    [isSignedIn, publicUrl],
  );
}
