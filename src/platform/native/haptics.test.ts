import {trigger} from 'react-native-haptic-feedback';

import {nativeHaptics} from './haptics';

jest.mock('react-native-haptic-feedback', () => ({
  trigger: jest.fn(),
}));

test.each([
  ['selection', 'selection'],
  ['impact', 'impactMedium'],
])('plays %s as %s', (effect, feedbackType) => {
  nativeHaptics.trigger(effect);

  expect(trigger).toHaveBeenLastCalledWith(feedbackType);
});
