import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {render} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {NativeDatePicker} from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const PROPS = {
  value: '2026-06-15',
  maximumDate: '2026-06-20',
  accessibilityLabel: 'Date',
  accentColor: 'green',
  colorScheme: 'dark' as const,
  onChange: jest.fn(),
  onDismiss: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

describe.each([
  ['ios', DateTimePicker],
  ['android', DateTimePickerAndroid.open],
])('on %s', (os, libraryCall) => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', os));

  test('passes the dates in local time', () => {
    render(<NativeDatePicker {...PROPS} />);

    expect(libraryCall.mock.lastCall[0]).toMatchObject({
      value: new Date(2026, 5, 15),
      maximumDate: new Date(2026, 5, 20, 23, 59, 59, 999),
    });
  });

  test('reports the local calendar date', () => {
    render(<NativeDatePicker {...PROPS} />);

    libraryCall.mock.lastCall[0].onValueChange(
      {},
      new Date(2026, 5, 1, 23, 30),
    );

    expect(PROPS.onChange).toHaveBeenCalledWith('2026-06-01');
  });
});

test("shows an inline calendar in the app's theme on iOS", () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  render(<NativeDatePicker {...PROPS} />);

  expect(DateTimePicker.mock.lastCall[0]).toMatchObject({
    display: 'inline',
    themeVariant: 'dark',
    accentColor: 'green',
  });
});

describe("Android's dialog", () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test('is not reopened by a render', () => {
    const {rerender} = render(<NativeDatePicker {...PROPS} />);

    rerender(<NativeDatePicker {...PROPS} onChange={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('reports a dismissal', () => {
    render(<NativeDatePicker {...PROPS} />);

    DateTimePickerAndroid.open.mock.lastCall[0].onDismiss();

    expect(PROPS.onDismiss).toHaveBeenCalled();
  });

  test('closes on unmount', () => {
    render(<NativeDatePicker {...PROPS} />).unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
