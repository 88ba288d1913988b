import {TextInput} from 'react-native';

import type {DatePickerProps} from '../../src/platform';

/** Choose a date with `fireEvent.changeText(screen.getByTestId('date-picker'), '2026-06-15')`. */
export function FakeDatePicker(props: DatePickerProps) {
  return (
    <TextInput
      testID="date-picker"
      accessibilityLabel={props.accessibilityLabel}
      value={props.value}
      onChangeText={props.onChange}
      onBlur={props.onDismiss}
    />
  );
}
