/**
 * Mount the picker while the user chooses, and unmount it in `onChange` and `onDismiss`.
 * It is an inline calendar on iOS and a dialog on Android. Dates are `YYYY-MM-DD` strings.
 */
export interface DatePickerProps {
  value: string;
  maximumDate: string;
  accessibilityLabel: string;
  accentColor: string;
  colorScheme: 'light' | 'dark';
  onChange(date: string): void;
  onDismiss(): void;
}
