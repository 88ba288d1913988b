import {useEffect, useState} from 'react';

import {usePlatform} from '../context/PlatformProvider';
import {i18n} from '../i18n';
import type {
  LocationProvider,
  Position,
  PositionUpdate,
  Unsubscribe,
} from '../platform';
import {useUserPositionStore} from './userPositionStore';

export interface UserPosition {
  /** The current position, or else the last known one, which survives restarts and denials. */
  position: Position | null;
  status: 'locating' | PositionUpdate['status'];
}

async function requestPermissionOnce(
  location: LocationProvider,
): Promise<void> {
  const {hasShownRationale, hasPromptedSinceLaunch} =
    useUserPositionStore.getState();
  if (hasPromptedSinceLaunch) {
    return;
  }
  useUserPositionStore.setState({
    hasShownRationale: true,
    hasPromptedSinceLaunch: true,
  });
  const rationale = {
    title: i18n.t('location.rationale.title'),
    message: i18n.t('location.rationale.message'),
    continueLabel: i18n.t('location.rationale.continue'),
  };
  await location.requestPermission(hasShownRationale ? undefined : rationale);
}

/** Follows the user's position. Set `prompt` only on a screen whose main job needs the position. */
export function useUserPosition({prompt = false} = {}): UserPosition {
  const {location} = usePlatform();
  const position = useUserPositionStore(state => state.position);
  const [status, setStatus] = useState<UserPosition['status']>('locating');

  useEffect(() => {
    let isMounted = true;
    let stopWatching: Unsubscribe | undefined;

    function handleUpdate(update: PositionUpdate): void {
      setStatus(update.status);
      if (update.status === 'located') {
        useUserPositionStore.setState({position: update.position});
      }
    }

    function startWatching(): void {
      if (isMounted) {
        stopWatching = location.watchPosition(handleUpdate);
      }
    }

    if (prompt) {
      // Watching before the answer would report "denied" behind the dialog.
      void requestPermissionOnce(location).finally(startWatching);
    } else {
      startWatching();
    }

    return () => {
      isMounted = false;
      stopWatching?.();
    };
  }, [location, prompt]);

  return {position, status};
}
