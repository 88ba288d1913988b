import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentType, ReactElement} from 'react';

export const Stack = createNativeStackNavigator();

/** Each screen draws its own TabHeader or StackHeader. */
export const STACK_OPTIONS = {headerShown: false};

/** Returns a Stack.Screen for each entry of `screens`, a map from route name to component. */
export function renderScreens(screens: object): ReactElement[] {
  return Object.entries(screens).map(
    ([name, component]: [string, ComponentType]) => (
      <Stack.Screen key={name} name={name} component={component} />
    ),
  );
}
