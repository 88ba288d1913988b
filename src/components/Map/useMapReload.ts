import {useEffect, useEffectEvent, useState} from 'react';
import {useIsOnline} from '../../hooks/useIsOnline';

/**
 * Reloads a map whose tiles failed, on request and on reconnection. `reloadCount` is the
 * MapView's key, and `onReload` runs before each reload.
 */
export function useMapReload(onReload?: () => void) {
  const isOnline = useIsOnline();
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const [reloadCount, setReloadCount] = useState(0);

  function reloadFailedMap(): void {
    if (hasLoadFailed) {
      setHasLoadFailed(false);
      onReload?.();
      setReloadCount(count => count + 1);
    }
  }

  const handleReconnect = useEffectEvent(reloadFailedMap);
  useEffect(() => (isOnline ? handleReconnect() : undefined), [isOnline]);

  return {
    isOffline: hasLoadFailed || !isOnline,
    reloadCount,
    reloadFailedMap,
    handleLoadError: () => setHasLoadFailed(true),
  };
}
