import {createNavigationContainerRef} from '@react-navigation/native';

/**
 * Navigates from the focused screen. For sheets and notification handlers, which
 * are outside the tabs' stacks; screens call `useNavigation()`.
 */
export const navigationRef =
  createNavigationContainerRef<ReactNavigation.RootParamList>();
