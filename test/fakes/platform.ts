import {createBillingStandIn} from '../../dev/standIns/billing';
import {createDevConfig} from '../../dev/standIns/config';
import {createGeofencingStandIn} from '../../dev/standIns/geofencing';
import {createLocationStandIn} from '../../dev/standIns/location';
import {createPushStandIn} from '../../dev/standIns/push';
import type {
  AppleCredential,
  AppPlatform,
  PickedDocument,
} from '../../src/platform';
import {FakeDatePicker} from './FakeDatePicker';
import {FakeMapView} from './FakeMapView';
import {createFakeSocket} from './socket';
import {createFakeTokenStorage} from './tokenStorage';

function createDefaultFakes() {
  return {
    appVersion: '1.0.0',
    config: createDevConfig('https://forkmark.test'),
    appleSignIn: {
      isSupported: true as boolean,
      signIn: jest.fn(async (): Promise<AppleCredential | null> => null),
    },
    billing: createBillingStandIn(),
    clipboard: {copyText: jest.fn()},
    DatePicker: FakeDatePicker,
    files: {
      writeCacheFile: jest.fn(
        async (fileName: string, _text: string) => `file:///cache/${fileName}`,
      ),
      clearCacheFiles: jest.fn(async () => {}),
      pickDocument: jest.fn(async (): Promise<PickedDocument | null> => null),
    },
    geofencing: createGeofencingStandIn(),
    haptics: {trigger: jest.fn()},
    links: {
      openUrl: jest.fn(async (_url: string) => {}),
      canOpenUrl: jest.fn(async (_url: string): Promise<boolean> => true),
      openSettings: jest.fn(async () => {}),
      openStorePage: jest.fn(async () => {}),
      openStoreSubscriptions: jest.fn(async () => {}),
    },
    location: createLocationStandIn(),
    MapView: FakeMapView,
    push: createPushStandIn(),
    share: {
      shareLink: jest.fn().mockResolvedValue(undefined),
      shareFiles: jest.fn().mockResolvedValue(undefined),
    },
    socket: createFakeSocket(),
    tokenStorage: createFakeTokenStorage(),
  } satisfies AppPlatform;
}

export type FakePlatform = ReturnType<typeof createDefaultFakes>;

/** Stateless capabilities are Jest mocks; stateful ones are the scriptable dev stand-ins. */
export function createFakePlatform(
  overrides: Partial<FakePlatform> = {},
): FakePlatform {
  return {...createDefaultFakes(), ...overrides};
}
