import type {TagColor} from '../types/filters';
import type {ColorScheme} from './colors';

/** Each shade has 4.5:1 contrast on its theme's background, surface and primary tint. */
export const tagColors: Record<TagColor, Record<ColorScheme, string>> = {
  red: {light: '#C62828', dark: '#FF8A80'},
  orange: {light: '#B04A00', dark: '#FFAB5E'},
  yellow: {light: '#846400', dark: '#F2D14B'},
  green: {light: '#2A7430', dark: '#7BD67F'},
  teal: {light: '#00737A', dark: '#4DD6D0'},
  blue: {light: '#1D5FD0', dark: '#7FB2FF'},
  purple: {light: '#7B3FC9', dark: '#C7A0FF'},
  pink: {light: '#C0267A', dark: '#FF8FC7'},
};
