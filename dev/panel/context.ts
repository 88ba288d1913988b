import {createContext, useContext} from 'react';

import type {AppPlatform} from '../../src/platform';
import type {BillingStandIn} from '../standIns/billing';
import type {DevApi} from './devApi';

export interface DevTools {
  platform: AppPlatform & {billing: BillingStandIn};
  devApi: DevApi;
  /** Restarts the app, so that it reads its tokens and its account again. */
  reloadApp(): void;
}

export const DevToolsContext = createContext<DevTools | null>(null);

export function useDevTools(): DevTools {
  const devTools = useContext(DevToolsContext);
  if (!devTools) {
    throw new Error('useDevTools must be called inside DevPanel');
  }
  return devTools;
}
