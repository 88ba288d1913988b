import {onlineManager} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';

/** False while the device reports that it has no network. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () =>
    onlineManager.isOnline(),
  );
}
