export const lightColors = {
  background: '#F6F8FA',
  surface: '#FFFFFF',
  input: '#EEF1F4',
  text: '#1B1F23',
  textSecondary: '#5C6670',
  border: '#DFE3E8',
  primary: '#0F7B45',
  onPrimary: '#FFFFFF',
  primaryTint: '#E3F2EA',
  wishlist: '#1D63D8',
  wishlistTint: '#E6EEFB',
  warning: '#9A5B00',
  warningTint: '#FCF0DA',
  error: '#C62B3A',
  errorTint: '#FBE9EB',
  star: '#C77700',
  badge: '#C62B3A',
  onBadge: '#FFFFFF',
  thumb: '#FFFFFF',
  track: '#C4CBD3',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  inverseSurface: '#1B1F23',
  onInverseSurface: '#FFFFFF',
  inversePrimary: '#5BE397',
  transparent: 'transparent',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#121212',
  surface: '#1E1E1E',
  input: '#262829',
  text: '#E8E8E8',
  textSecondary: '#A3A8AD',
  border: '#323436',
  primary: '#34D27B',
  onPrimary: '#06210F',
  primaryTint: '#16301F',
  wishlist: '#6AA5FF',
  wishlistTint: '#172741',
  warning: '#F5B544',
  warningTint: '#33290F',
  error: '#FF7A83',
  errorTint: '#3A1A1D',
  star: '#F5B544',
  badge: '#D92D3F',
  onBadge: '#FFFFFF',
  thumb: '#FFFFFF',
  track: '#4A4E52',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  inverseSurface: '#E8E8E8',
  onInverseSurface: '#121212',
  inversePrimary: '#0B6337',
  transparent: 'transparent',
};

/** Foreground and background color names of each semantic tone. */
export const tones = {
  primary: {foreground: 'primary', background: 'primaryTint'},
  wishlist: {foreground: 'wishlist', background: 'wishlistTint'},
  warning: {foreground: 'warning', background: 'warningTint'},
  error: {foreground: 'error', background: 'errorTint'},
  neutral: {foreground: 'textSecondary', background: 'input'},
} as const satisfies Record<
  string,
  {foreground: ColorName; background: ColorName}
>;

export type Tone = keyof typeof tones;
export type ColorScheme = 'light' | 'dark';

export interface ColorPair {
  foreground: string;
  background: string;
}

/** Returns tile colors for `hue` (0-359), with 4.5:1 contrast at any hue. */
export function getHueColors(hue: number, scheme: ColorScheme): ColorPair {
  return scheme === 'light'
    ? {
        foreground: `hsl(${hue}, 65%, 26%)`,
        background: `hsl(${hue}, 72%, 93%)`,
      }
    : {
        foreground: `hsl(${hue}, 78%, 75%)`,
        background: `hsl(${hue}, 32%, 18%)`,
      };
}
