import {View} from 'react-native';

import App from '../App';
import type {DevTools} from './panel/context';
import {DevPanel} from './panel/DevPanel';

/** The app with the dev panel above it. */
export function DevApp({devTools}: {devTools: DevTools}) {
  return (
    <View style={{flex: 1}}>
      <App platform={devTools.platform} />
      <DevPanel devTools={devTools} />
    </View>
  );
}
