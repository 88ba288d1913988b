/// <reference lib="dom" />
import {version} from '../../../package.json';
import type {AppPlatform} from '../../../src/platform';
import {createBillingStandIn} from '../billing';
import {createDevConfig} from '../config';
import {createGeofencingStandIn} from '../geofencing';
import {createLocationStandIn} from '../location';
import {MapStandIn} from '../map/MapStandIn';
import {createPushStandIn} from '../push';
import {BrowserDatePicker} from './DatePicker';
import {browserFiles, browserShare} from './files';
import {browserLinks} from './links';
import {browserSocket} from './socket';
import {browserTokenStorage} from './tokenStorage';

/** The browser preview's platform. The dev panel drives its stand-ins. */
export function createPreviewPlatform({apiUrl}: {apiUrl: string}) {
  const location = createLocationStandIn();
  const geofencing = createGeofencingStandIn();
  location.state.subscribe((current, previous) =>
    geofencing.simulateMove(previous.position, current.position),
  );

  return {
    appVersion: version,
    config: createDevConfig(apiUrl),
    appleSignIn: {isSupported: false, signIn: async () => null},
    billing: createBillingStandIn(),
    clipboard: {copyText: text => navigator.clipboard.writeText(text)},
    DatePicker: BrowserDatePicker,
    files: browserFiles,
    geofencing,
    haptics: {trigger: () => {}},
    links: browserLinks,
    location,
    MapView: MapStandIn,
    push: createPushStandIn(),
    share: browserShare,
    socket: browserSocket,
    tokenStorage: browserTokenStorage,
  } satisfies AppPlatform;
}
