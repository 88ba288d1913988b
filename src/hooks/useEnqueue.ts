import {useCallback} from 'react';

import type {Write} from '../sync/definitions';
import {useSyncEngine} from './useAuth';

/** Returns a function that stores the writes which `createWrites` makes of its arguments. */
export function useEnqueue<Arguments extends unknown[]>(
  createWrites: (...args: Arguments) => Write | Write[],
): (...args: Arguments) => Promise<void> {
  const engine = useSyncEngine();
  return useCallback(
    (...args) => engine.enqueue(...[createWrites(...args)].flat()),
    [engine, createWrites],
  );
}
