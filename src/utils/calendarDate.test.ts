// Jest cannot change its time zone; test/e2e/timeZones.spec.ts covers other zones.
import {formatCalendarDate, getToday, isFutureDate} from './calendarDate';

test.each([0, 23])('today at hour %i is the local date', hour => {
  jest.useFakeTimers({now: new Date(2025, 5, 15, hour, 30)});

  expect(getToday()).toBe('2025-06-15');
});

test('tomorrow is in the future and today is not', () => {
  jest.useFakeTimers({now: new Date(2025, 5, 15, 23, 30)});

  expect(['2025-06-15', '2025-06-16'].map(isFutureDate)).toEqual([false, true]);
});

test('a date is formatted for the locale', () => {
  expect(formatCalendarDate('2025-06-15', 'en-GB')).toBe('15 Jun 2025');
});
