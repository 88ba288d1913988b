import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {endOfDay} from 'date-fns';
import {useEffect, useRef} from 'react';
import {Platform} from 'react-native';

import {parseCalendarDate, toCalendarDate} from '../../utils/calendarDate';
import type {DatePickerProps} from '../datePicker';

function getPickerOptions({value, maximumDate, onChange}: DatePickerProps) {
  return {
    mode: 'date' as const,
    value: parseCalendarDate(value),
    maximumDate: endOfDay(parseCalendarDate(maximumDate)),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(toCalendarDate(date)),
  };
}

/** Opens the dialog once. The library's component resets the selection on each render. */
function AndroidDateDialog(props: DatePickerProps) {
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getPickerOptions({
        ...latestProps.current,
        onChange: date => latestProps.current.onChange(date),
      }),
      onDismiss: () => latestProps.current.onDismiss(),
    });
    return () => {
      void DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}

export function NativeDatePicker(props: DatePickerProps) {
  if (Platform.OS === 'android') {
    return <AndroidDateDialog {...props} />;
  }
  return (
    <DateTimePicker
      {...getPickerOptions(props)}
      display="inline"
      accentColor={props.accentColor}
      themeVariant={props.colorScheme}
      accessibilityLabel={props.accessibilityLabel}
    />
  );
}
