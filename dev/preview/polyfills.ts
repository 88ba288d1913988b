// Parts of React Native's API that react-native-web lacks.
import {AccessibilityInfo, BackHandler, TextInput} from 'react-native';

// A browser has no hardware back button, and react-native-web logs an error for each listener.
BackHandler.addEventListener = () => ({remove: () => {}});

// SheetContent calls this, and react-native-web has only its older name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: TextInput.State.currentlyFocusedField,
});

// SheetHeader moves a phone's screen reader focus with this.
AccessibilityInfo.sendAccessibilityEvent = () => {};
