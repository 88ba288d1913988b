import Config from 'react-native-config';
import {getVersion} from 'react-native-device-info';

import type {AppPlatform} from '..';
import type {AppConfig} from '../../config';
import {nativeAppleSignIn} from './appleSignIn';
import {nativeBilling} from './billing';
import {nativeClipboard} from './clipboard';
import {NativeDatePicker} from './DatePicker';
import {nativeFiles} from './files';
import {createNativeGeofencing} from './geofencing';
import {nativeHaptics} from './haptics';
import {createNativeLinks} from './links';
import {createNativeLocation} from './location';
import {createMapboxView} from './MapboxView';
import {createNativePush} from './push';
import {nativeShare} from './share';
import {nativeSocket} from './socket';
import {nativeTokenStorage} from './tokenStorage';

/** Call it once, from an entry point: some adapters register process-wide handlers. */
export function createNativePlatform(config: AppConfig): AppPlatform {
  return {
    appVersion: getVersion(),
    config,
    appleSignIn: nativeAppleSignIn,
    billing: nativeBilling,
    clipboard: nativeClipboard,
    DatePicker: NativeDatePicker,
    files: nativeFiles,
    geofencing: createNativeGeofencing(),
    haptics: nativeHaptics,
    links: createNativeLinks(Config.APP_STORE_ID),
    location: createNativeLocation(),
    MapView: createMapboxView(config.mapboxToken),
    push: createNativePush(),
    share: nativeShare,
    socket: nativeSocket,
    tokenStorage: nativeTokenStorage,
  };
}
