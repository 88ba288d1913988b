import {trigger} from 'react-native-haptic-feedback';

import {nativeHaptics} from './haptics';

jest.mock('react-native-haptic-feedback', () => ({
  trigger: jest.fn(),
}));

test.each([
  ['selection', 'selection'],
  ['impact', 'impactMedium'],
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
])('plays %s as %s', (effect, feedbackType) => {
  nativeHaptics.trigger(effect);

  expect(trigger).toHaveBeenLastCalledWith(feedbackType);
});
