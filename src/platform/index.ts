// This module exports interfaces only, so importing it loads no native library.
import type {ComponentType} from 'react';

import type {AppConfig} from '../config';
import type {AppleSignIn} from './appleSignIn';
import type {Billing} from './billing';
import type {Clipboard} from './clipboard';
import type {DatePickerProps} from './datePicker';
import type {Files} from './files';
import type {Geofencing} from './geofencing';
import type {Haptics} from './haptics';
import type {Links} from './links';
import type {LocationProvider} from './location';
import type {MapViewProps} from './map';
import type {PushService} from './push';
import type {Share} from './share';
import type {Socket} from './socket';
import type {TokenStorage} from './tokenStorage';

export type * from './appleSignIn';
export type * from './billing';
export type * from './clipboard';
export type * from './common';
export type * from './datePicker';
export type * from './files';
export type * from './geofencing';
export type * from './haptics';
export type * from './links';
export type * from './location';
export type * from './map';
export type * from './push';
export type * from './share';
export type * from './socket';
export type * from './tokenStorage';

/** The device capabilities that an entry point passes to `App`. */
export interface AppPlatform {
  /** The installed semantic version, such as `1.4.0`. */
  appVersion: string;
  config: AppConfig;
  appleSignIn: AppleSignIn;
  billing: Billing;
  clipboard: Clipboard;
  DatePicker: ComponentType<DatePickerProps>;
  files: Files;
  geofencing: Geofencing;
  haptics: Haptics;
  links: Links;
  location: LocationProvider;
  MapView: ComponentType<MapViewProps>;
  push: PushService;
  share: Share;
  socket: Socket;
  tokenStorage: TokenStorage;
}
