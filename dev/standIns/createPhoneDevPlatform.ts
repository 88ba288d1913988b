import Config from 'react-native-config';

import type {AppPlatform, PushMessage, PushService} from '../../src/platform';
import {createEmitter} from '../../src/platform/emitter';
import {createNativePlatform} from '../../src/platform/native';
import {createBillingStandIn} from './billing';
import {createDevConfig} from './config';
import {MapStandIn} from './map/MapStandIn';

/** Keeps the device's local notifications, and lets the dev panel deliver the remote ones. */
function replaceRemotePush(nativePush: PushService) {
  const messages = createEmitter<PushMessage>();
  return {
    ...nativePush,
    onToken: () => () => {},
    onMessage: messages.subscribe,
    deliverMessage(message: PushMessage): void {
      void nativePush.showNotification({
        ...message,
        id: `remote-${Date.now()}`,
        channel: {id: 'dev', name: 'Dev panel'},
      });
      messages.emit(message);
    },
  };
}

/** The native adapters, with stand-ins for the capabilities that need an account. */
export function createPhoneDevPlatform({apiUrl}: {apiUrl: string}) {
  const nativePlatform = createNativePlatform({
    ...createDevConfig(apiUrl),
    mapboxToken: Config.MAPBOX_ACCESS_TOKEN || null,
  });
  return {
    ...nativePlatform,
    billing: createBillingStandIn(),
    MapView: nativePlatform.config.mapboxToken
      ? nativePlatform.MapView
      : MapStandIn,
    push: replaceRemotePush(nativePlatform.push),
  } satisfies AppPlatform;
}
