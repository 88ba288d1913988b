import {createContext, useContext, type PropsWithChildren} from 'react';

import type {AppPlatform} from '../platform';

const PlatformContext = createContext<AppPlatform | null>(null);

export function PlatformProvider({
  platform,
  children,
}: PropsWithChildren<{platform: AppPlatform}>) {
  return <PlatformContext value={platform}>{children}</PlatformContext>;
}

export function usePlatform(): AppPlatform {
  const platform = useContext(PlatformContext);
  if (platform === null) {
    throw new Error('usePlatform must be called inside PlatformProvider.');
  }
  return platform;
}
