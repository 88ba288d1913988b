import {DataProvider} from '../src/context/DataProvider';
import {PlatformProvider} from '../src/context/PlatformProvider';
import {useAuth} from '../src/hooks/useAuth';
import {
  renderOnDevice,
  type RenderAppOptions,
  type RenderedApp,
} from './renderOnDevice';

/** Renders `useSubject` for a signed-in user, with the data layer and no screen. */
export async function renderDataHook<Result>(
  useSubject: () => Result,
  options?: RenderAppOptions,
): Promise<RenderedApp & {result: {current: Result}}> {
  const result = {} as {current: Result};

  function Subject() {
    result.current = useSubject();
    return null;
  }

  function SignedInSubject() {
    return useAuth().status === 'signedIn' && <Subject />;
  }

  const app = await renderOnDevice(
    platform => (
      <PlatformProvider platform={platform}>
        <DataProvider>
          <SignedInSubject />
        </DataProvider>
      </PlatformProvider>
    ),
    options,
  );
  return {...app, result};
}
