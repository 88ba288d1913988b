import {useWindowDimensions} from 'react-native';

// In units of the text size: 150% on a 390-wide phone, and 125% on a 320-wide one.
const MAX_LARGE_TEXT_WIDTH = 260;
const MAX_FONT_SIZE = 38;

/** True when text is so large that rows must drop their tiles and stack their parts. */
export function useIsLargeText(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale <= MAX_LARGE_TEXT_WIDTH;
}

/** Body text grows to 200%. Titles grow less, so that their words still fit on a line. */
export function getMaxFontScale(fontSize: number): number {
  return Math.min(2, Math.max(1.2, MAX_FONT_SIZE / fontSize));
}
