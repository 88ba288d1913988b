import {Keyboard} from 'react-native';
import {navigationRef} from './navigationRef';

/** The feature that the user tried to use. It selects the Paywall's subtitle. */
export type ProFeature =
  | 'saveLimit'
  | 'tags'
  | 'filters'
  | 'cities'
  | 'smartLists'
  | 'reminders'
  | 'export';

// Kept here because route params must be serializable.
let interruptedAction: (() => void) | undefined;

/** `onUpgrade` runs if the user becomes Pro while the Paywall is open. */
export function openPaywall(
  feature?: ProFeature,
  onUpgrade?: () => void,
): void {
  interruptedAction = onUpgrade;
  Keyboard.dismiss();
  navigationRef.navigate('Paywall', {feature});
}

/** Returns the last `onUpgrade` of `openPaywall`, at most once. */
export function takeInterruptedAction(): (() => void) | undefined {
  const action = interruptedAction;
  interruptedAction = undefined;
  return action;
}
