import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {
  ConfirmationHost,
  ErrorBoundary,
  ToastHost,
} from './src/components/shared';
import {AppThemeProvider} from './src/context/AppThemeProvider';
import {DataProvider} from './src/context/DataProvider';
import {PlatformProvider} from './src/context/PlatformProvider';
import {RealtimeProvider} from './src/context/RealtimeProvider';
import './src/i18n';
import {RootNavigator} from './src/navigation/RootNavigator';
import type {AppPlatform} from './src/platform';

export default function App({platform}: {platform: AppPlatform}) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PlatformProvider platform={platform}>
            <AppThemeProvider>
              <ErrorBoundary>
                <DataProvider>
                  <RealtimeProvider>
                    <RootNavigator />
                  </RealtimeProvider>
                  <ToastHost />
                  <ConfirmationHost />
                </DataProvider>
              </ErrorBoundary>
            </AppThemeProvider>
          </PlatformProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
