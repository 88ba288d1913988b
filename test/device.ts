// Sends the events of the mocked NetInfo and AppState modules.
import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {act} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';

const networkListeners = new Set<(state: NetInfoState) => void>();
const appStateListeners = new Set<(state: AppStateStatus) => void>();
let isConnected = true;

export function installDeviceEvents(isInitiallyConnected: boolean): void {
  isConnected = isInitiallyConnected;
  jest.mocked(NetInfo.addEventListener).mockImplementation(listener => {
    networkListeners.add(listener);
    listener({isConnected} as NetInfoState);
    return () => networkListeners.delete(listener);
  });
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return {remove: () => appStateListeners.delete(listener)};
  });
}

export async function setNetworkConnected(value: boolean): Promise<void> {
  isConnected = value;
  await act(async () =>
    networkListeners.forEach(listener =>
      listener({isConnected} as NetInfoState),
    ),
  );
}

export async function setAppState(state: AppStateStatus): Promise<void> {
  await act(async () => appStateListeners.forEach(listener => listener(state)));
}

/** Sends the app to the background and brings it back. */
export async function reopenApp(): Promise<void> {
  await setAppState('background');
  await setAppState('active');
}
