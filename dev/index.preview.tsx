/// <reference lib="dom" />
import './preview/polyfills';

import {createRoot} from 'react-dom/client';

import App from '../App';
import {setBackgroundHandlers} from '../src/reminders/backgroundHandlers';
import {DevApp} from './DevApp';
import {createDevApi} from './panel/devApi';
import {setFontScale} from './preview/fontScale';
import {createPreviewPlatform} from './standIns/browser/createPreviewPlatform';

const {apiUrl, showDevPanel, appVersion} = window.previewSettings;
const platform = createPreviewPlatform({apiUrl});
platform.appVersion = appVersion ?? platform.appVersion;
setBackgroundHandlers(platform);
const devTools = {
  platform,
  standIns: platform,
  devApi: createDevApi(apiUrl),
  reloadApp: () => window.location.assign('/'),
};

// For end-to-end tests, which drive the stand-ins through `page.evaluate`.
Object.assign(window, {previewPlatform: platform, setFontScale});

createRoot(document.getElementById('root')!).render(
  showDevPanel ? <DevApp devTools={devTools} /> : <App platform={platform} />,
);
