import App from '../App';
import {
  renderOnDevice,
  type RenderAppOptions,
  type RenderedApp,
} from './renderOnDevice';

/** Starts the whole app, signed in unless `isSignedIn` is false. */
export function renderApp(options?: RenderAppOptions): Promise<RenderedApp> {
  return renderOnDevice(platform => <App platform={platform} />, options);
}
