import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {PropsWithChildren} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import {ActiveThemeContext, themes, type ColorScheme} from '../theme';

type Appearance = ColorScheme | 'system';

interface AppearanceState {
  appearance: Appearance;
  setAppearance: (appearance: Appearance) => void;
}

/** The appearance setting. It belongs to the device, so it outlasts a sign-out. */
export const useAppearance = create<AppearanceState>()(
  persist(
    set => ({
      appearance: 'system',
      setAppearance: appearance => set({appearance}),
    }),
    {
      name: 'appearance',
      storage: createJSONStorage(() => createAsyncStorage('preferences')),
    },
  ),
);

export function AppThemeProvider({children}: PropsWithChildren) {
  const {appearance} = useAppearance();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  return (
    <ActiveThemeContext value={themes[scheme]}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ActiveThemeContext>
  );
}
