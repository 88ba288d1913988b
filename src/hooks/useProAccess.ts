import {useCallback} from 'react';

import {openPaywall, type ProFeature} from '../navigation/paywall';
import {useCurrentUser} from './useAuth';
import {useSavedPlaces} from './useSavedPlaces';

interface ProAccess {
  isPro: boolean;
  /** Runs `action` now for a Pro user. Otherwise opens the Paywall, and runs it after an upgrade. */
  requirePro(feature: ProFeature, action?: () => void): void;
}

export function useProAccess(): ProAccess {
  const isPro = useCurrentUser().tier === 'pro';
  const requirePro = useCallback<ProAccess['requirePro']>(
    (feature, action) => (isPro ? action?.() : openPaywall(feature, action)),
    [isPro],
  );
  return {isPro, requirePro};
}

interface SaveLimit {
  /** Includes the saves that wait in the outbox. */
  savedCount: number;
  /** Null for a Pro user. */
  limit: number | null;
  isFull: boolean;
  /** Runs `save` now if a new place fits. Otherwise opens the Paywall, and runs it after an upgrade. */
  requireCapacity(save: () => void): void;
}

export function useSaveLimit(): SaveLimit {
  const limit = useCurrentUser().saved_place_limit;
  const savedCount = useSavedPlaces().savedPlaces.length;
  const isFull = limit !== null && savedCount >= limit;
  return {
    savedCount,
    limit,
    isFull,
    requireCapacity: save => (isFull ? openPaywall('saveLimit', save) : save()),
  };
}
