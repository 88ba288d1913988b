// The entry point that debug builds load. Release builds load /index.js.
import '../src/polyfills';

import {AppRegistry, DevSettings} from 'react-native';
import Config from 'react-native-config';

import {name as appName} from '../app.json';
import {setBackgroundHandlers} from '../src/reminders/backgroundHandlers';
import {DevApp} from './DevApp';
import {createDevApi} from './panel/devApi';
import {createPhoneDevPlatform} from './standIns/createPhoneDevPlatform';

const apiUrl = Config.DEV_API_URL || 'http://localhost:8000';
const devTools = {
  platform: createPhoneDevPlatform({apiUrl}),
  devApi: createDevApi(apiUrl),
  reloadApp: () => DevSettings.reload(),
};
setBackgroundHandlers(devTools.platform);

function PhoneDevApp() {
  return <DevApp devTools={devTools} />;
}

AppRegistry.registerComponent(appName, () => PhoneDevApp);
