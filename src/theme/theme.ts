import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {darkColors, lightColors, type Colors, type ColorScheme} from './colors';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

export const themes: Record<ColorScheme, Theme> = {
  light: {scheme: 'light', colors: lightColors},
  dark: {scheme: 'dark', colors: darkColors},
};

export const ActiveThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return useContext(ActiveThemeContext);
}

/** Builds one style sheet per theme, and returns a hook that selects the active one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(themes.light)),
    dark: StyleSheet.create(buildStyles(themes.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
