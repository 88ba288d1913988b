import type {DatePickerProps} from '../../../src/platform';

export function BrowserDatePicker(props: DatePickerProps) {
  return (
    <input
      type="date"
      aria-label={props.accessibilityLabel}
      defaultValue={props.value}
      max={props.maximumDate}
      onChange={({target}) => {
        if (target.value !== '' && target.validity.valid) {
          props.onChange(target.value);
        }
      }}
      style={{
        accentColor: props.accentColor,
        colorScheme: props.colorScheme,
        border: `1px solid ${props.accentColor}`,
        borderRadius: 12,
        font: '15px system-ui',
        padding: 12,
      }}
    />
  );
}
