import {trigger} from 'react-native-haptic-feedback';

import type {Haptics} from '../haptics';

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactMedium',
} as const;

export const nativeHaptics: Haptics = {
  trigger: effect => trigger(FEEDBACK_TYPES[effect]),
};
