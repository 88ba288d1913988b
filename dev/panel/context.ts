import {createContext, useContext} from 'react';

import type {AppPlatform} from '../../src/platform';
import type {BillingStandIn} from '../standIns/billing';
import type {GeofencingStandIn} from '../standIns/geofencing';
import type {LocationStandIn} from '../standIns/location';
import type {PushStandIn} from '../standIns/push';
import type {DevApi} from './devApi';

export interface StandIns {
  geofencing: GeofencingStandIn;
  location: LocationStandIn;
  push: PushStandIn;
}

export interface DevTools {
  platform: AppPlatform & {
    billing: BillingStandIn;
    push: Pick<PushStandIn, 'deliverMessage'>;
  };
  /** Only the preview has these. A phone uses its real position and notification centre. */
  standIns?: StandIns;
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
