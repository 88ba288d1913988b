import {act, renderHook} from '@testing-library/react-native';
import {useColorScheme} from 'react-native';
import {useTheme} from '../theme';
import {AppThemeProvider, useAppearance} from './AppThemeProvider';

it.each([
  ['system', 'dark', 'dark'],
  ['system', 'light', 'light'],
  ['light', 'dark', 'light'],
  ['dark', 'light', 'dark'],
] as const)(
  'with appearance %s on a %s system, uses the %s theme',
  async (appearance, systemScheme, expectedScheme) => {
    jest.mocked(useColorScheme).mockReturnValue(systemScheme);
    const {result} = renderHook(useTheme, {wrapper: AppThemeProvider});
    await act(async () => useAppearance.getState().setAppearance(appearance));

    expect(result.current.scheme).toBe(expectedScheme);
  },
);

it('stores the chosen appearance', async () => {
  const {storage} = useAppearance.persist.getOptions();
  await act(async () => useAppearance.getState().setAppearance('dark'));

  expect(await storage?.getItem('appearance')).toMatchObject({
    state: {appearance: 'dark'},
  });
});
