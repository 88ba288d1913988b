import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import {useMemo} from 'react';
import {LaunchScreen} from '../components/SignIn/LaunchScreen';
import {RestoreFailedScreen} from '../components/SignIn/RestoreFailedScreen';
import {useAuth} from '../hooks/useAuth';
import {DeviceNotifications} from '../reminders/DeviceNotifications';
import {useTheme, type Theme} from '../theme';
import {navigationRef} from './navigationRef';
import {fullScreens, publicScreens} from './screens';
import {SignInNavigator} from './SignInNavigator';
import {renderScreens, Stack, STACK_OPTIONS} from './stack';
import {TabNavigator} from './TabNavigator';
import {useLinking} from './useLinking';

function createNavigationTheme({scheme, colors}: Theme): NavigationTheme {
  return {
    ...(scheme === 'dark' ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.badge,
    },
  };
}

export function RootNavigator() {
  const {status} = useAuth();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const isSignedIn = status === 'signedIn';
  const linking = useLinking(isSignedIn);

  if (status === 'loading') {
    return <LaunchScreen />;
  }
  if (status === 'restoreFailed') {
    return <RestoreFailedScreen />;
  }
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      linking={linking}
      fallback={<LaunchScreen />}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        {isSignedIn ? (
          <Stack.Group>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {renderScreens(fullScreens)}
          </Stack.Group>
        ) : (
          <Stack.Screen name="SignIn" component={SignInNavigator} />
        )}
        <Stack.Group navigationKey={isSignedIn ? 'signedIn' : 'signedOut'}>
          {renderScreens(publicScreens)}
        </Stack.Group>
      </Stack.Navigator>
      <DeviceNotifications />
    </NavigationContainer>
  );
}
