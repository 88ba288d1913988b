import './src/polyfills';

import {AppRegistry} from 'react-native';
import Config from 'react-native-config';

import App from './App';
import {name as appName} from './app.json';
import {parseReleaseSettings} from './src/config/releaseSettings';
import {createNativePlatform} from './src/platform/native';
import {setBackgroundHandlers} from './src/reminders/backgroundHandlers';

const platform = createNativePlatform(parseReleaseSettings(Config));
setBackgroundHandlers(platform);

function ReleaseApp() {
  return <App platform={platform} />;
}

AppRegistry.registerComponent(appName, () => ReleaseApp);
