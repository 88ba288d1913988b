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
import {AuthProvider} from './AuthProvider';

/** Reports reconnection and foregrounding to TanStack Query and the sync engine. */
function observeDeviceState(): () => void {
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
  const [queryClient] = useState(createQueryClient);
  const [isConfigRead, setIsConfigRead] = useState(false);

  useEffect(observeDeviceState, []);
  useEffect(() => {
    void readServerConfig(deviceStorage).then(config => {
      queryClient.setQueryData(SERVER_CONFIG_QUERY_KEY, config ?? undefined);
      setIsConfigRead(true);
    });
    return () => queryClient.clear();
  }, [queryClient]);

  return (
    <QueryClientProvider client={queryClient}>
      {isConfigRead && (
        <UpdateGate>
          <AuthProvider>{children}</AuthProvider>
        </UpdateGate>
      )}
    </QueryClientProvider>
  );
}
