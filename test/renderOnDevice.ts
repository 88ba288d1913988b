import {act, render, screen} from '@testing-library/react-native';
import type {ReactElement} from 'react';

import {deviceStorage} from '../src/sync/deviceStorage';
import {installDeviceEvents, setNetworkConnected} from './device';
import {
  createFakePlatform,
  createFakeTokenStorage,
  type FakePlatform,
} from './fakes';
import {InMemoryServer, type ServerData} from './server';

export interface RenderAppOptions extends ServerData {
  /** A server with routes or scripts of its own. Replaces the data options. */
  server?: InMemoryServer;
  /** Defaults to true. */
  isSignedIn?: boolean;
  platform?: Partial<FakePlatform>;
}

export interface RenderedApp {
  server: InMemoryServer;
  platform: FakePlatform;
  /** Changes both the device's network state and the server's reachability. */
  setOnline(isOnline: boolean): Promise<void>;
  /** Simulates a cold start: only the storage, the tokens and the server remain. */
  restartApp(): Promise<void>;
}

/** Renders `createRoot`'s element on a fresh device, against an in-memory server. */
export async function renderOnDevice(
  createRoot: (platform: FakePlatform) => ReactElement,
  options: RenderAppOptions = {},
): Promise<RenderedApp> {
  const {server = new InMemoryServer(options), isSignedIn = true} = options;
  server.install();
  installDeviceEvents(true);
  await deviceStorage.clear();

  const tokens = isSignedIn ? server.issueTokens() : null;
  const platform = createFakePlatform({
    tokenStorage: createFakeTokenStorage(
      tokens && {
        accessToken: tokens.access_token,
        refreshToken: tokens.refresh_token,
      },
    ),
    ...options.platform,
  });

  async function startApp(): Promise<void> {
    render(createRoot(platform));
    // The storage and the server answer in microtasks, which this runs to the end.
    await act(async () => {});
  }

  await startApp();
  return {
    server,
    platform,
    async setOnline(isOnline) {
      server.isReachable = isOnline;
      await setNetworkConnected(isOnline);
    },
    async restartApp() {
      screen.unmount();
      await startApp();
    },
  };
}
