import SystemClipboard from '@react-native-clipboard/clipboard';

import {nativeClipboard} from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({setString: jest.fn()}));

test('copies the text', () => {
  nativeClipboard.copyText('https://forkmark.test/l/token');

  expect(SystemClipboard.setString).toHaveBeenCalledWith(
    'https://forkmark.test/l/token',
  );
});
