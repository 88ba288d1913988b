import {renderHook} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {getMaxFontScale, useIsLargeText} from './largeText';
import {typography} from './typography';

it.each([
  [320, 1, false],
  [390, 1.3, false],
  [320, 1.3, true],
  [390, 2, true],
])(
  'at width %d and font scale %d, isLargeText is %s',
  (width, fontScale, expected) => {
    jest.spyOn(Dimensions, 'get').mockReturnValue({width, fontScale});

    expect(renderHook(useIsLargeText).result.current).toBe(expected);
  },
);

it('lets body text double', () => {
  expect(getMaxFontScale(typography.body.fontSize)).toBe(2);
});

it('keeps a title larger than a row title at their largest', () => {
  const getMaxSize = ({fontSize}) => fontSize * getMaxFontScale(fontSize);

  expect(getMaxSize(typography.tabTitle)).toBeGreaterThan(
    getMaxSize(typography.rowTitle),
  );
});
