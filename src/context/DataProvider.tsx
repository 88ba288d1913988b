import NetInfo from '@react-native-community/netinfo';
import {
  QueryClientProvider,
  focusManager,
  onlineManager,
} from '@tanstack/react-query';
import {useEffect, useState, type PropsWithChildren} from 'react';
import {AppState} from 'react-native';

import {UpdateGate} from '../components/UpdateRequired/UpdateGate';
import {createQueryClient} from '../services/queryClient';
import {deviceStorage} from '../sync/deviceStorage';
import {SERVER_CONFIG_QUERY_KEY, readServerConfig} from '../sync/serverConfig';
import {clearEtagsAfterUpdate} from '../sync/snapshotStorage';
import {AuthProvider} from './AuthProvider';
import {usePlatform} from './PlatformProvider';

/** Reports reconnection and foregrounding to TanStack Query and the sync engine. */
function observeDeviceState(): () => void {
  // By default NetInfo polls a Google server on iOS. Only `isConnected` is used here.
  NetInfo.configure({reachabilityShouldRun: () => false});
  const unsubscribeNetwork = NetInfo.addEventListener(({isConnected}) =>
    onlineManager.setOnline(isConnected !== false),
  );
  const appStateSubscription = AppState.addEventListener('change', state =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    unsubscribeNetwork();
    appStateSubscription.remove();
  };
}

/** Provides everything that the data hooks need, unless an update is required. */
export function DataProvider({children}: PropsWithChildren) {
  const {appVersion} = usePlatform();
  const [queryClient] = useState(createQueryClient);
  const [isStorageReady, setIsStorageReady] = useState(false);

  useEffect(observeDeviceState, []);
  useEffect(() => {
    void Promise.all([
      readServerConfig(deviceStorage),
      // After a failure, the next start tries again.
      clearEtagsAfterUpdate(deviceStorage, appVersion).catch(() => {}),
    ]).then(([config]) => {
      queryClient.setQueryData(SERVER_CONFIG_QUERY_KEY, config ?? undefined);
      setIsStorageReady(true);
    });
    return () => queryClient.clear();
  }, [appVersion, queryClient]);

  return (
    <QueryClientProvider client={queryClient}>
      {isStorageReady && (
        <UpdateGate>
          <AuthProvider>{children}</AuthProvider>
        </UpdateGate>
      )}
    </QueryClientProvider>
  );
}
